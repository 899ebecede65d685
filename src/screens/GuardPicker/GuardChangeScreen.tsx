import type { Guard } from '@/domain/roster';
import type { ScreenProps } from '@/navigation/routes';

import { createGuardSnapshot } from '@/domain/sessionSetup';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';
import { useLineDrafts } from '@/hooks/session/useLineDrafts';
import { useAppSelector } from '@/hooks/store';
import { selectDraft, selectLicenses } from '@/store';

import { RosterScreen } from './RosterScreen';

export function GuardChangeScreen({ navigation, route }: ScreenProps<'GuardChange'>) {
  const { sessionId } = route.params;
  const draft = useAppSelector((state) => selectDraft(state, sessionId));
  const licenses = useAppSelector(selectLicenses);
  const lineDrafts = useLineDrafts(draft?.lineId ?? null);
  const { saveContent } = useDraftEditor();
  const { showToast } = useFeedback();
  if (!draft) return null;
  const { state } = draft.content.course;

  const changeGuard = async (guard: Guard): Promise<void> => {
    const otherLane = lineDrafts.find(
      ({ content }) => content.guard.id === guard.id && content.id !== sessionId,
    );
    if (otherLane) {
      return showToast(`${guard.fullName} is in lane ${otherLane.content.laneNumber}.`, 'warning');
    }
    if (await saveContent(draft, { guard: createGuardSnapshot(guard, licenses, state) })) {
      navigation.popTo('Review', { sessionId });
    }
  };

  return <RosterScreen onPressGuard={changeGuard} requiredState={state} title="Change guard" />;
}
