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

function describeDiscard({ content, pendingPhotos }: Draft): string {
  if (content.correctedSessionId) {
    return 'The changes in this correction will be lost. The original record stays as it is.';
  }
  const photos = formatCount(content.targetImages.length + pendingPhotos.length, 'target photo');
  const signatures = formatCount(content.signatures.length, 'signature');
  return `The session for ${content.guard.fullName} will be deleted, with ${photos} and ${signatures}. This cannot be undone.`;
}

interface SessionCompletion {
  sealSession(draft: Draft): Promise<void>;
  discardSession(draft: Draft): Promise<void>;
}

/** The two ways in which a draft stops being open. Each confirms first, then leaves its screens. */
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

  async function discardSession(draft: Draft): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: draft.content.correctedSessionId
        ? 'Discard this correction?'
        : 'Discard this session?',
      message: describeDiscard(draft),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dispatch(discardDraft(draft.content.id));
    } catch (error) {
      return showToast(getErrorMessage(error, 'It could not be discarded. Try again.'), 'error');
    }
    if (draft.lineId) showLineSummary(draft);
    else navigation.popToTop();
  }

  return { sealSession, discardSession };
}
