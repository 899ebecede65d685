import type { RingDetector } from '../services';

import NativeRingDetector from '@/specs/NativeRingDetector';

import { getAbsolutePath } from './paths';

export const detector: RingDetector = {
  detectRings: (path, options) => NativeRingDetector.detectRings(getAbsolutePath(path), options),
};
