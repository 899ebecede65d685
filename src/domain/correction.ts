import type { Draft } from './draft';
import type { SessionContent, SessionRecord } from './record';

import { createDraft, updateContent } from './draft';
import { sessionContentSchema } from './record';

interface Correction extends Pick<SessionContent, 'id' | 'instructor'> {
  reason: string;
}

/** Starts from the original's evidence and times, so that the qualification date stays, without its signatures. */
export function createCorrectionDraft(
  original: SessionRecord,
  { id, instructor, reason }: Correction,
): Draft {
  const content = sessionContentSchema.strip().parse(original);
  return updateContent(createDraft(content), {
    ...content,
    id,
    instructor,
    signatures: [],
    correctedSessionId: original.id,
    correctionReason: reason,
  });
}
