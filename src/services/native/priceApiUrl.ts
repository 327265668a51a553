/**
 * Returns null when `value` is unset or blank. Any scheme but HTTPS throws, so
 * a misconfigured build fails at its first launch.
 */
export function parsePriceApiUrl(value: string | undefined): string | null {
  const url = value?.trim() ?? '';
  if (url === '') {
    return null;
  }
  if (!/^https:\/\/[^/\s]/i.test(url)) {
    throw new RangeError(
      `PRICE_API_URL must be an https:// URL, received "${url}"`,
    );
  }
  return url;
}
