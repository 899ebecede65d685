import type { TextProps } from 'react-native';

import { Dimensions } from 'react-native';

const SYSTEM_FONT_SCALE = 2;
const UNSCALED_TEXT = ':is([dir], input, textarea):not([data-is-scaled])';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from React's tree, as its DevTools do. */
function findFontScale(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(SYSTEM_FONT_SCALE, maxFontSizeMultiplier);
  }
  return SYSTEM_FONT_SCALE;
}

function scaleElement(element: HTMLElement): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = findFontScale(element);
  if (scale === 1) return;
  element.dataset.isScaled = 'true';
  element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty(
    '--line-height',
    lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  );
}

/** react-native-web rebuilds its metrics, with a `fontScale` of 1, on each resize. */
function refreshDimensions(): void {
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/**
 * Imitates the system's 200% text size, which react-native-web ignores. Returns a function that
 * ends the imitation.
 */
export function watchLargeText(frame: HTMLElement | null): (() => void) | undefined {
  if (!frame) return undefined;
  const scaleAll = (): void =>
    frame.querySelectorAll<HTMLElement>(UNSCALED_TEXT).forEach(scaleElement);
  const observer = new MutationObserver(scaleAll);
  observer.observe(frame, { childList: true, subtree: true });
  scaleAll();
  const subscription = Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = SYSTEM_FONT_SCALE;
  });
  refreshDimensions();
  return () => {
    observer.disconnect();
    subscription.remove();
    refreshDimensions();
  };
}
