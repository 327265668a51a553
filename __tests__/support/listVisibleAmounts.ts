import { act, screen } from '@testing-library/react-native';

const TEXT_PROP_PATTERN =
  /^(aria-.*|accessibility.*|children|defaultValue|placeholder|text|value)$/;

/**
 * Matches pounds, a price in pence, a grouped number, a number of 5 or more
 * digits such as raw pence, and a fraction of 3 or more places.
 */
const AMOUNT_PATTERN = /£\s?\d|\d(p| pounds)\b|\d,\d{3}|\d{5}|\d\.\d{3}/;

/** The store's price for Pro and the number of simulations are public. */
const PUBLIC_NUMBER_PATTERN = /£14\.99|5,000 simulated/;

function listTexts(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number') {
    return [String(value)];
  }
  const isPlainData =
    typeof value === 'object' && value !== null && !('$$typeof' in value);
  return isPlainData ? Object.values(value).flatMap(listTexts) : [];
}

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Gives every view a size, without which a chart draws no labels. */
export async function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 342, height: 200 };
  await act(async () => {
    for (const { props } of listHostElements()) {
      props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    }
  });
}

/** Searches text, inputs and accessibility props, on covered screens too. */
export function listVisibleAmounts() {
  const texts = listHostElements().flatMap(({ props }) =>
    Object.entries(props)
      .filter(([name]) => TEXT_PROP_PATTERN.test(name))
      .flatMap(([name, value]) =>
        // `<Text>£{pounds}</Text>` has two children.
        name === 'children' ? listTexts(value).join('') : listTexts(value),
      ),
  );
  return [...new Set(texts)].filter(text =>
    AMOUNT_PATTERN.test(text.replace(PUBLIC_NUMBER_PATTERN, '')),
  );
}
