import type { Draft } from './draft';
import type { SessionContent, Signature, Signer } from './record';

import { updateContent } from './draft';
import { formatPercent, RESULT_LABELS } from './formatting';
import { computeOutcome } from './scoring';

const TERMINATION_PHRASES = {
  disqualified: 'ended early by disqualification',
  withdrawn: 'ended early by withdrawal',
};

export function findSignature(
  { signatures }: Pick<SessionContent, 'signatures'>,
  signer: Signer,
): Signature | undefined {
  return signatures.find((signature) => signature.signer === signer);
}

export function getSignerName({ guard, instructor }: SessionContent, signer: Signer): string {
  return signer === 'guard' ? guard.fullName : instructor.displayName;
}

export function createAttestationText(session: SessionContent, signer: Signer): string {
  const { totalScore, percent, result } = computeOutcome(session);
  const basis = session.termination
    ? TERMINATION_PHRASES[session.termination.type]
    : `${totalScore} of ${session.course.maxScore} points (${formatPercent(percent)})`;
  const opening =
    signer === 'guard'
      ? 'I fired this course myself and have seen my result'
      : 'I supervised this course and confirm the result';
  return `${opening}: ${RESULT_LABELS[result]}, ${basis}.`;
}

/** Replaces the same signer's earlier signature. */
export function addSignature(
  draft: Draft,
  signature: Omit<Signature, 'name' | 'attestationText'>,
): Draft {
  const { content } = draft;
  const { signer } = signature;
  return updateContent(draft, {
    signatures: [
      ...content.signatures.filter((earlier) => earlier.signer !== signer),
      {
        ...signature,
        name: getSignerName(content, signer),
        attestationText: createAttestationText(content, signer),
      },
    ],
  });
}
