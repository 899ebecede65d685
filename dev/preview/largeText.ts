import { getMaxFontScale } from '@/assets/theme';

/** Text with the test id `unscaled` has `allowFontScaling={false}`, which leaves no trace in the DOM. */
const SCALABLE_TEXT = ':is([dir], input, textarea):not([data-is-scaled], [data-testid="unscaled"])';

function scaleElement(element: HTMLElement): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = getMaxFontScale(Number.parseFloat(fontSize));
  element.dataset.isScaled = 'true';
  element.style.setProperty('--font-size', `${Number.parseFloat(fontSize) * scale}px`);
  element.style.setProperty(
    '--line-height',
    lineHeight === 'normal' ? lineHeight : `${Number.parseFloat(lineHeight) * scale}px`,
  );
}

/**
 * Imitates the system's 200% text size, which react-native-web ignores. Returns a function that
 * stops watching `frame` for new text.
 */
export function watchLargeText(frame: HTMLElement | null): (() => void) | undefined {
  if (!frame) return undefined;
  const scaleAll = (): void => {
    for (const element of frame.querySelectorAll<HTMLElement>(SCALABLE_TEXT)) scaleElement(element);
  };
  const observer = new MutationObserver(scaleAll);
  observer.observe(frame, { childList: true, subtree: true });
  scaleAll();
  return () => observer.disconnect();
}
