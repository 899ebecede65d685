import type { Draft } from '@/domain/draft';
import type { ScreenProps } from '@/navigation/routes';

import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms';
import { FormField, LaneHeading, ListCard, SwitchRow } from '@/components/molecules';
import { CaptureFailureSheet, DraftInterruptions, OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatTime, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { INTERRUPTION_TYPES } from '@/domain/record';
import { listExclusiveSheets } from '@/domain/sheets';
import { findCurrentString } from '@/domain/timedStrings';
import { useDrafts } from '@/hooks/session/useDrafts';
import { ALL_LANES, useInterruptionForm } from '@/hooks/session/useInterruptionForm';

import { ChoiceField } from './ChoiceField';
import { PhotoField } from './PhotoField';

const TYPE_CHOICES = INTERRUPTION_TYPES.map((value) => ({
  value,
  label: INTERRUPTION_TYPE_LABELS[value],
}));

function describeRefire({ content }: Draft, stageOrder: number): string {
  return listExclusiveSheets(content.course, stageOrder).length > 0
    ? 'The stage needs a new target photo, and only that one counts.'
    : 'The target is shared with other stages, so its holes all stay.';
}

export function InterruptionLogScreen({ route }: ScreenProps<'InterruptionLog'>) {
  const { sessionIds, stageOrder, stringNumber } = route.params;
  const drafts = useDrafts(sessionIds);
  const { form, at, photoHash, captureFailure, isCapturing, ...actions } = useInterruptionForm(
    drafts,
    stageOrder,
    stringNumber,
  );
  const { control } = form;
  const [lane, refire] = useWatch({ control, name: ['lane', 'refire'] });
  const [firstDraft] = drafts;
  if (!firstDraft) return null;

  const isLaneChoice = drafts.length > 1;
  const selectedDraft = isLaneChoice
    ? drafts.find(({ content }) => content.id === lane)
    : firstDraft;
  const alibiString = stringNumber === undefined ? undefined : findCurrentString(firstDraft);
  const subtitle = [
    alibiString ? `Stage ${stageOrder}, string ${stringNumber}` : `Stage ${stageOrder}`,
    formatTime(at),
    firstDraft.content.laneNumber === null && firstDraft.content.guard.fullName,
  ];

  return (
    <Screen
      footer={
        <Button
          icon={Check}
          isLoading={isCapturing}
          label={alibiString ? 'Log alibi and reset timer' : 'Save interruption'}
          onPress={actions.submitInterruption}
        />
      }
      status={<OfflinePill />}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      title={alibiString ? 'Alibi' : 'Interruption log'}
    >
      {isLaneChoice && (
        <ChoiceField
          choices={[
            { value: ALL_LANES, label: 'All lanes' },
            ...drafts.map(({ content }) => ({
              value: content.id,
              label: `Lane ${content.laneNumber}`,
            })),
          ]}
          control={control}
          label="Applies to"
          name="lane"
        />
      )}
      {selectedDraft && <LaneHeading session={selectedDraft.content} />}
      {alibiString && (
        <ChoiceField
          choices={Array.from({ length: alibiString.roundCount }, (_round, index) => ({
            value: index + 1,
            label: String(index + 1),
          }))}
          control={control}
          label="Replacement rounds"
          name="roundCount"
        />
      )}
      <ChoiceField choices={TYPE_CHOICES} control={control} label="What happened" name="type" />
      <FormField control={control} label="Note" multiline name="note" />
      {!alibiString && (
        <ListCard>
          <SwitchRow
            onChange={(value) => form.setValue('refire', value, { shouldDirty: true })}
            subtitle={describeRefire(firstDraft, stageOrder)}
            title={`Re-fire stage ${stageOrder}`}
            value={refire}
          />
        </ListCard>
      )}
      <PhotoField
        onRemovePhoto={actions.removePhoto}
        onTakePhoto={actions.takePhoto}
        photoHash={photoHash}
      />
      {selectedDraft && <DraftInterruptions draft={selectedDraft} title="Logged so far" />}
      {captureFailure && (
        <CaptureFailureSheet
          failure={captureFailure}
          onDismiss={actions.dismissCaptureFailure}
          onRetry={actions.takePhoto}
        />
      )}
    </Screen>
  );
}
