import type { Draft } from '@/domain/draft';

import { useState } from 'react';

import { useDrafts } from './useDrafts';
import { useLineDrafts } from './useLineDrafts';

/**
 * Returns the session's draft, or all open drafts of its line. The line is kept when the session
 * that opened the screen leaves it.
 */
export function useRunnerDrafts(sessionId: string): Draft[] {
  const ownDrafts = useDrafts([sessionId]);
  const [lineId] = useState(ownDrafts[0]?.lineId ?? null);
  const lineDrafts = useLineDrafts(lineId);
  return lineId === null ? ownDrafts : lineDrafts;
}
