import type { Draft } from '@/domain/draft';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';

import { formatCount, formatPercent, RESULT_LABELS } from '@/domain/formatting';
import { computeOutcome } from '@/domain/scoring';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch } from '@/hooks/store';
import { discardDraft, getErrorMessage, sealDraft } from '@/store';

function describeSeal({ content, pendingPhotos }: Draft): string {
  const { percent, result } = computeOutcome(content);
  const sentences = [
    `${content.guard.fullName}: ${RESULT_LABELS[result]}, ${formatPercent(percent)}.`,
    'A sealed record cannot be edited.',
  ];
  if (pendingPhotos.length > 0) {
    sentences.push(`${formatCount(pendingPhotos.length, 'unscored photo')} will be deleted.`);
  }
  return sentences.join(' ');
}

function describeDiscard(drafts: Draft[], subject: string): string {
  const photos = drafts.flatMap(({ content, pendingPhotos }) => [
    ...content.targetImages,
    ...pendingPhotos,
  ]);
  const signatures = drafts.flatMap(({ content }) => content.signatures);
  return `${subject} will be deleted, with ${formatCount(photos.length, 'target photo')} and ${formatCount(signatures.length, 'signature')}. This cannot be undone.`;
}

interface SessionCompletion {
  sealSession(draft: Draft): Promise<void>;
  discardSession(draft: Draft): Promise<void>;
  discardLine(drafts: Draft[]): Promise<void>;
}

/** Sealing and discarding. Each confirms first, then leaves its screens. */
export function useSessionCompletion(): SessionCompletion {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { requestConfirmation, showToast } = useFeedback();

  function showLineSummary({ lineLanes }: Draft): void {
    navigation.reset({
      routes: [{ name: 'Home' }, { name: 'LineSummary', params: { lanes: lineLanes } }],
    });
  }

  async function sealSession(draft: Draft): Promise<void> {
    const recordId = draft.content.id;
    const isConfirmed = await requestConfirmation({
      title: 'Seal this record?',
      message: describeSeal(draft),
      confirmLabel: 'Seal',
    });
    if (!isConfirmed) return;
    try {
      await dispatch(sealDraft(recordId));
    } catch (error) {
      const fallback = 'The record was not sealed. Check the phone’s storage and try again.';
      return showToast(getErrorMessage(error, fallback), 'error');
    }
    if (draft.lineId) return showLineSummary(draft);
    navigation.reset({
      routes: [{ name: 'Home' }, { name: 'RecordDetail', params: { recordId } }],
    });
  }

  /** Resolves to whether all of `drafts` were discarded. */
  async function confirmAndDiscard(
    drafts: Draft[],
    title: string,
    message: string,
  ): Promise<boolean> {
    const confirmation = { title, message, confirmLabel: 'Discard', isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return false;
    try {
      for (const { content } of drafts) await dispatch(discardDraft(content.id));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error, 'It could not be discarded. Try again.'), 'error');
      return false;
    }
  }

  async function discardSession(draft: Draft): Promise<void> {
    const { correctedSessionId, guard } = draft.content;
    const isDiscarded = await (correctedSessionId
      ? confirmAndDiscard(
          [draft],
          'Discard this correction?',
          'Its changes will be lost. The original record stays as it is.',
        )
      : confirmAndDiscard(
          [draft],
          'Discard this session?',
          describeDiscard([draft], `The session for ${guard.fullName}`),
        ));
    if (!isDiscarded) return;
    if (draft.lineId) showLineSummary(draft);
    else navigation.popTo('Home');
  }

  async function discardLine(drafts: Draft[]): Promise<void> {
    const message = describeDiscard(drafts, formatCount(drafts.length, 'open session'));
    if (await confirmAndDiscard(drafts, 'Discard the line?', message)) navigation.popTo('Home');
  }

  return { sealSession, discardSession, discardLine };
}
