/** `npm run detect:rings`: prints one JSON line for each photo. */
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { TARGET_TYPES } from '../../src/domain/course';
import { detectRingsInPhoto } from './detectRings';

const USAGE =
  'Usage: npm run -s detect:rings -- --target-type silhouette|bullseye ' +
  '[--ring-count N] [--caliber-inches C] [--max-hit-count N] PHOTO...';

const countSchema = z.coerce.number().int().positive().optional();
const argumentsSchema = z.object({
  'target-type': z.enum(TARGET_TYPES),
  'ring-count': countSchema,
  'caliber-inches': z.coerce.number().positive().optional(),
  'max-hit-count': countSchema,
  photos: z.array(z.string()).min(1),
});

function reportError(subject: string, error: unknown): void {
  const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  console.error(`${subject}\n${message}`);
  process.exitCode = 1;
}

async function printDetections(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'target-type': { type: 'string' },
      'ring-count': { type: 'string' },
      'caliber-inches': { type: 'string' },
      'max-hit-count': { type: 'string' },
    },
  });
  const parsed = argumentsSchema.parse({ ...values, photos: positionals });
  const options = {
    targetType: parsed['target-type'],
    ringCount: parsed['ring-count'],
    caliberInches: parsed['caliber-inches'],
    maxHitCount: parsed['max-hit-count'],
  };
  for (const file of parsed.photos) {
    try {
      console.log(JSON.stringify({ file, ...(await detectRingsInPhoto(file, options)) }));
    } catch (error) {
      reportError(`Cannot process ${file}`, error);
    }
  }
}

printDetections().catch((error: unknown) => {
  reportError(USAGE, error);
});
