// Leading apostrophes are part of the pattern so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe where a spreadsheet would evaluate `text`. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
