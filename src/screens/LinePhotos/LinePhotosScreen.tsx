import type { LaneSheet } from '@/domain/firingLine';
import type { CaptureFailure } from '@/hooks/capture/usePhotoCapture';
import type { ScreenProps } from '@/navigation/routes';

import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Card, ProgressSegments, Text } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { CaptureFailureSheet, OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { listDueSheets } from '@/domain/firingLine';
import { formatCount } from '@/domain/formatting';
import { isPhotoNeeded } from '@/domain/sessionProgress';
import { isCaptureFailure } from '@/hooks/capture/usePhotoCapture';
import { useSheetCapture } from '@/hooks/capture/useSheetCapture';
import { useDrafts } from '@/hooks/session/useDrafts';
import { useKeepAwake } from '@/hooks/session/useKeepAwake';

import { LastPhotoCard } from './LastPhotoCard';

function getSheetKey({ draft, sheet }: LaneSheet): string {
  return `${draft.content.id}.${sheet.sheetIndex}`;
}

function PhotosFinishedState({ skippedCount }: { skippedCount: number }) {
  return skippedCount > 0 ? (
    <EmptyState
      icon={Camera}
      message="A lane can’t be sealed without its photos. Take the rest from the stage screen."
      title={`${formatCount(skippedCount, 'target')} skipped`}
      tone="warning"
    />
  ) : (
    <EmptyState
      icon={Check}
      message="The photos are stored on this phone. Score them now or later, from each lane."
      title="Every lane is photographed"
      tone="success"
    />
  );
}

/** Stores one raw photo for each due sheet, in lane order. The photos are scored later. */
export function LinePhotosScreen({ navigation, route }: ScreenProps<'LinePhotos'>) {
  const { sessionIds, stageOrder } = route.params;
  const dueSheets = listDueSheets(useDrafts(sessionIds), stageOrder).filter(
    ({ sheet }) => sheet.stageOrder === stageOrder,
  );
  const captureSheet = useSheetCapture();
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const [lastPhotoKey, setLastPhotoKey] = useState<string | null>(null);
  const [failed, setFailed] = useState<{ due: LaneSheet; failure: CaptureFailure } | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  useKeepAwake();

  const missingSheets = dueSheets.filter(({ draft, sheet }) => isPhotoNeeded(draft, sheet));
  const current = missingSheets.find((due) => !skippedKeys.includes(getSheetKey(due)));
  const lastPhotographed = dueSheets.find((due) => getSheetKey(due) === lastPhotoKey);
  const photoCount = dueSheets.length - missingSheets.length;

  async function photographSheet(due: LaneSheet): Promise<void> {
    setFailed(null);
    setIsCapturing(true);
    const outcome = await captureSheet(due.draft.content.id, due.sheet);
    setIsCapturing(false);
    if (outcome.status === 'captured') setLastPhotoKey(getSheetKey(due));
    else if (isCaptureFailure(outcome)) setFailed({ due, failure: outcome });
  }

  return (
    <Screen
      footer={
        <>
          {current && (
            <Button
              isDisabled={isCapturing}
              label="Skip this target"
              onPress={() => setSkippedKeys([...skippedKeys, getSheetKey(current)])}
              variant="secondary"
            />
          )}
          <Button
            icon={current ? Camera : Check}
            isLoading={isCapturing}
            label={current ? `Photograph lane ${current.draft.content.laneNumber}` : 'Done'}
            onPress={current ? () => photographSheet(current) : navigation.goBack}
          />
        </>
      }
      status={<OfflinePill />}
      subtitle={`Stage ${stageOrder} · ${photoCount} of ${formatCount(dueSheets.length, 'photo')} stored`}
      title="Photograph all lanes"
    >
      <ProgressSegments filledCount={photoCount} totalCount={dueSheets.length} />
      {current ? (
        <Card accessible aria-live="polite" style={styles.shooter}>
          <Text align="center" color="primary" variant="timer">
            {`Lane ${current.draft.content.laneNumber}`}
          </Text>
          <Text align="center" variant="figure">
            {current.draft.content.guard.fullName}
          </Text>
          <Text align="center" color="textSecondary" variant="headline">
            {current.sheet.label}
          </Text>
        </Card>
      ) : (
        <PhotosFinishedState skippedCount={missingSheets.length} />
      )}
      {lastPhotographed && (
        <LastPhotoCard {...lastPhotographed} onRetake={() => photographSheet(lastPhotographed)} />
      )}
      {failed && (
        <CaptureFailureSheet
          failure={failed.failure}
          onDismiss={() => setFailed(null)}
          onRetry={() => photographSheet(failed.due)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shooter: { flexGrow: 1, gap: spacing.small, justifyContent: 'center' },
});
