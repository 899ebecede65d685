import type { Draft } from '@/domain/draft';
import type { Interruption } from '@/domain/record';

import Trash from 'lucide-react-native/icons/trash';

import { IconButton, SectionLabel } from '@/components/atoms';
import { INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { isInterruptionRemovable, removeInterruption } from '@/domain/interruptions';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';

import { InterruptionList } from './InterruptionList';

/** An open session's interruptions, of which one that was logged by mistake can be removed. */
export function DraftInterruptions({ draft, title }: { draft: Draft; title: string }) {
  const { saveEach } = useDraftEditor();
  const { requestConfirmation } = useFeedback();
  const { interruptions, timeZone } = draft.content;
  if (interruptions.length === 0) return null;

  async function confirmRemoval({ id, supersededTargetIds }: Interruption): Promise<void> {
    const consequence = supersededTargetIds.length > 0 ? ' The earlier target counts again.' : '';
    const isConfirmed = await requestConfirmation({
      title: 'Remove this interruption?',
      message: `Its note and photo will be deleted.${consequence}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await saveEach([draft], (latest) => removeInterruption(latest, id));
  }

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <InterruptionList
        interruptions={interruptions}
        renderAction={(interruption) =>
          isInterruptionRemovable(draft, interruption) && (
            <IconButton
              color="textSecondary"
              icon={Trash}
              label={`Remove ${INTERRUPTION_TYPE_LABELS[interruption.type].toLowerCase()} in stage ${interruption.stageOrder}`}
              onPress={() => confirmRemoval(interruption)}
            />
          )
        }
        timeZone={timeZone}
      />
    </>
  );
}
