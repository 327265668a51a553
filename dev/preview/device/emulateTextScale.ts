import { Dimensions, type TextProps } from 'react-native';

/** react-native-web sets `dir` on each outermost Text and on each TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_ATTRIBUTE = 'data-text-scaled';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/**
 * Emulates the system text size, which react-native-web does not have. It
 * scales every Text and TextInput in `rootElement` as it renders.
 */
export function emulateTextScale(
  rootElement: HTMLElement,
  textScale: number,
): void {
  if (textScale === 1) {
    return;
  }
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => {
    scaleElements([...rootElement.querySelectorAll(TEXT_SELECTOR)], textScale);
    observer.takeRecords();
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}

/** Reads every unscaled size before it writes, to cause one style pass. */
function scaleElements(elements: Element[], textScale: number): void {
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element: element as HTMLElement, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(textScale, getMaxScale(element));
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--font-size', scaleLength(fontSize));
    element.style.setProperty('--line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** The props that limit scaling reach no DOM attribute, only React's tree. */
function getMaxScale(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber: ReactFiber | null | undefined = elementFiber;
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}
