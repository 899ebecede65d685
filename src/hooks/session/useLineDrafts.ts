import type { Draft } from '@/domain/draft';

import { listLineDrafts } from '@/domain/firingLine';
import { useAppSelector } from '@/hooks/store';
import { selectDrafts } from '@/store';

/** Returns the line's open drafts in lane order, and none for a null `lineId`. */
export function useLineDrafts(lineId: string | null): Draft[] {
  const drafts = useAppSelector(selectDrafts);
  return lineId === null ? [] : listLineDrafts(drafts, lineId);
}
