/** Bullet diameters in inches, by the number that starts a cartridge's name. */
const BULLET_DIAMETERS = new Map([
  ['22', 0.223],
  ['223', 0.223],
  ['5.56', 0.223],
  ['9', 0.355],
  ['38', 0.355],
  ['357', 0.355],
  ['380', 0.355],
  ['40', 0.4],
  ['10', 0.4],
  ['45', 0.452],
]);

const LEADING_NUMBER = /^0?\.?(\d+(?:\.\d+)?)/;
const GAUGE = /\d[\s-]*(?:ga|g\b|bore)/i;

/** Returns the bullet diameter of a typed caliber, or undefined for a gauge and any unknown text. */
export function parseCaliberInches(caliber: string): number | undefined {
  if (GAUGE.test(caliber)) return undefined;
  return BULLET_DIAMETERS.get(LEADING_NUMBER.exec(caliber.trim())?.[1] ?? '');
}
