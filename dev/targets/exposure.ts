import type { Random } from './random';

interface RgbImage {
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Lighting is constant over square cells of this size. */
const CELL_SIZE_PX = 2;
const NOISE_TABLE_LENGTH = 2 ** 14;

/** Returns the gain and the added glare at a position, in units of the long side. */
type Lighting = (x: number, y: number) => { gain: number; glare: number };

function createLighting(random: Random, isField: boolean): Lighting {
  const exposure = isField ? random.getUniform(0.62, 1.05) : 0.97;
  const slopeX = random.getNormal(isField ? 0.2 : 0.07);
  const slopeY = random.getNormal(isField ? 0.2 : 0.07);
  const shadowDepth = isField && random.getBoolean() ? random.getUniform(0.2, 0.55) : 0;
  const shadowAngle = random.getAngle();
  const [shadowX, shadowY] = [Math.cos(shadowAngle), Math.sin(shadowAngle)];
  const shadowOffset = random.getUniform(-0.1, 0.3);
  const penumbra = random.getUniform(0.004, 0.08);
  const glareLevel = isField && random.getBoolean() ? random.getUniform(25, 100) : 14;
  const [glareX, glareY] = [random.getUniform(-0.25, 0.25), random.getUniform(-0.25, 0.25)];
  const glareRadius = random.getUniform(0.07, 0.25);
  return (x, y) => {
    const shadowPosition = (x * shadowX + y * shadowY - shadowOffset) / penumbra;
    const shadow = 1 - shadowDepth * Math.min(1, Math.max(0, shadowPosition));
    const vignette = 1 - 0.3 * (x * x + y * y);
    const glareFalloff = 1 + ((x - glareX) ** 2 + (y - glareY) ** 2) / glareRadius ** 2;
    return {
      gain: exposure * (1 + slopeX * x + slopeY * y) * vignette * shadow,
      glare: (shadow * glareLevel) / (glareFalloff * glareFalloff),
    };
  };
}

/** Applies uneven light, a cast shadow, glare, a color cast and sensor noise in place. */
export function exposeImage(random: Random, image: RgbImage, isField: boolean): void {
  const { pixels, width, height } = image;
  const getLighting = createLighting(random, isField);
  const warmth = random.getUniform(-1, 1) * (isField ? 0.09 : 0.02);
  const noiseLevel = isField ? random.getUniform(1.5, 7) : 2;
  const noise = Float32Array.from({ length: NOISE_TABLE_LENGTH + width }, () =>
    random.getNormal(noiseLevel),
  );
  const longSide = Math.max(width, height);
  const gains = new Float32Array(width);
  const glares = new Float32Array(width);

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; y % CELL_SIZE_PX === 0 && x < width; x += CELL_SIZE_PX) {
      const { gain, glare } = getLighting((x - width / 2) / longSide, (y - height / 2) / longSide);
      for (let column = x; column < x + CELL_SIZE_PX; column += 1) {
        gains[column] = gain * (1 - glare / 255);
        glares[column] = glare;
      }
    }
    const noiseOffset = random.getInteger(0, NOISE_TABLE_LENGTH - 1);
    for (let x = 0; x < width; x += 1) {
      const index = (y * width + x) * 3;
      const gain = gains[x] ?? 1;
      const offset = (glares[x] ?? 0) + (noise[noiseOffset + x] ?? 0);
      pixels[index] = (pixels[index] ?? 0) * gain * (1 + warmth) + offset;
      pixels[index + 1] = (pixels[index + 1] ?? 0) * gain + offset;
      pixels[index + 2] = (pixels[index + 2] ?? 0) * gain * (1 - warmth) + offset;
    }
  }
}
