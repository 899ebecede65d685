import type { Detection } from '@/domain/detection';
import type { RingDetector } from '@/platform/services';

/** Returns the queued results in order, then null. A queued `Error` is a rejection. */
export class ScriptedDetector implements RingDetector {
  readonly results: (Detection | Error | null)[] = [];

  detectRings(): Promise<Detection | null> {
    const result = this.results.shift() ?? null;
    return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
  }
}
