import type { Draft } from '@/domain/draft';
import type { Detail } from './DetailSheet';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ActionRow, ListCard } from '@/components/molecules';
import { isSignedFor, listMovableSheets } from '@/domain/firingLine';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useSessionCompletion } from '@/hooks/session/useSessionCompletion';

interface Props {
  draft: Draft;
  onEditDetail(detail: Detail): void;
}

export function SessionActions({ draft, onEditDetail }: Props) {
  const { saveContent } = useDraftEditor();
  const { requestConfirmation } = useFeedback();
  const { discardSession } = useSessionCompletion();
  const { termination, correctedSessionId } = draft.content;

  async function clearSignatures(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the signatures?',
      message: 'They will be deleted and must be collected again.',
      confirmLabel: 'Clear signatures',
      isDestructive: true,
    });
    if (isConfirmed) await saveContent(draft, { signatures: [] });
  }

  return (
    <ListCard>
      {listMovableSheets(draft).length > 0 && (
        <ActionRow
          icon={ArrowLeftRight}
          onPress={() => onEditDetail('photoLane')}
          title="Move a photo to another lane"
        />
      )}
      {isSignedFor(draft) && (
        <ActionRow icon={Eraser} onPress={clearSignatures} title="Sign again" />
      )}
      {termination && (
        <ActionRow
          icon={Undo2}
          onPress={() => saveContent(draft, { termination: null })}
          title="Undo ending early"
        />
      )}
      <ActionRow
        icon={Ban}
        isDestructive
        onPress={() => onEditDetail('termination')}
        subtitle="Disqualification or withdrawal"
        title={termination ? 'Change how it ended' : 'End session'}
      />
      <ActionRow
        icon={Trash}
        isDestructive
        onPress={() => discardSession(draft)}
        title={correctedSessionId ? 'Discard correction' : 'Discard session'}
      />
    </ListCard>
  );
}
