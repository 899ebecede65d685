import type { PendingPhoto } from '@/domain/pendingPhoto';
import type { SessionContent } from '@/domain/record';
import type { CourseSheet } from '@/domain/sheets';

import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Icon, Pill } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { formatCount, formatDistance, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { findStageRefire } from '@/domain/interruptions';
import { getSheetStatus } from '@/domain/sessionProgress';
import { findCountedTarget, formatSheetName, isSameSheet, listSheets } from '@/domain/sheets';
import { useColors } from '@/hooks/theme/useColors';

import { EvidenceImage } from './EvidenceImage';

const STATUS_PILLS = {
  needs_photo: <Pill label="No photo" />,
  needs_refire_photo: <Pill icon={RotateCcw} label="Re-fire" tone="warning" />,
  needs_score: <Pill icon={Crosshair} label="Not scored" tone="warning" />,
};

function describeSheet(session: SessionContent, sheet: CourseSheet, isScored: boolean): string {
  if (sheet.firstStageOrder !== sheet.stageOrder) {
    const target = findCountedTarget(session, sheet);
    return target
      ? `${target.hits.length} of ${formatCount(sheet.maxHitCount, 'hit')}`
      : `Up to ${formatCount(sheet.maxHitCount, 'hit')}`;
  }
  const distance = formatDistance(sheet.stage.distanceYards);
  const refire = findStageRefire(session, sheet.stageOrder);
  if (!refire) return distance;
  if (!isScored) {
    return `${distance} · ${INTERRUPTION_TYPE_LABELS[refire.type].toLowerCase()}`;
  }
  const cause = refire.type === 'other' ? 'an interruption' : INTERRUPTION_TYPE_LABELS[refire.type];
  return `${distance} · re-fired after ${cause.toLowerCase()}`;
}

interface Props {
  session: SessionContent;
  pendingPhotos?: PendingPhoto[];
  /** Every sheet of the course by default. */
  sheets?: CourseSheet[];
  onOpenSheet?(sheet: CourseSheet): void;
}

/** One row for each sheet, with the photo and the points that count, or what it still needs. */
export function SheetScoreList({
  session,
  pendingPhotos = [],
  sheets = listSheets(session.course),
  onOpenSheet,
}: Props) {
  const colors = useColors();

  function renderSheet(sheet: CourseSheet) {
    const status = getSheetStatus({ content: session, pendingPhotos }, sheet);
    const target = status === 'scored' ? findCountedTarget(session, sheet) : undefined;
    const imageHash =
      target?.annotatedHash ?? pendingPhotos.find((photo) => isSameSheet(photo, sheet))?.rawHash;
    return (
      <ListRow
        key={`${sheet.stageOrder}.${sheet.sheetIndex}`}
        figure={target?.score}
        leading={
          imageHash ? (
            <EvidenceImage hash={imageHash} style={styles.thumbnail} />
          ) : (
            <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
              <Icon color="textSecondary" icon={Camera} size={18} />
            </View>
          )
        }
        onPress={onOpenSheet && (() => onOpenSheet(sheet))}
        subtitle={describeSheet(session, sheet, status === 'scored')}
        title={formatSheetName(sheet)}
        trailing={status !== 'scored' && STATUS_PILLS[status]}
      />
    );
  }

  return <ListCard>{sheets.map((sheet) => renderSheet(sheet))}</ListCard>;
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    borderRadius: spacing.small,
    height: 40,
    justifyContent: 'center',
    width: 36,
  },
});
