import type { LucideIcon } from 'lucide-react-native';
import type { Colors } from '@/assets/theme';
import type { Draft } from '@/domain/draft';

import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Flag from 'lucide-react-native/icons/flag';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { Card, Column, Icon, Row, Text } from '@/components/atoms';
import { LaneBadge } from '@/components/molecules';
import { formatShooter, listDueSheets } from '@/domain/firingLine';
import { formatCount, TERMINATION_LABELS } from '@/domain/formatting';
import { computeOutcome } from '@/domain/scoring';
import { isPhotoNeeded } from '@/domain/sessionProgress';

interface LaneStatus {
  label: string;
  icon: LucideIcon;
  color: keyof Colors;
}

function getLaneStatus(draft: Draft, stageOrder: number): LaneStatus {
  const { content } = draft;
  if (content.termination) {
    return { label: TERMINATION_LABELS[content.termination.type], icon: Ban, color: 'error' };
  }
  const dueSheets = listDueSheets([draft], stageOrder);
  if (dueSheets.some(({ sheet }) => isPhotoNeeded(draft, sheet))) {
    return { label: 'Needs photo', icon: Camera, color: 'warning' };
  }
  if (dueSheets.length > 0) return { label: 'Needs score', icon: Crosshair, color: 'primary' };
  if (content.targetImages.length === 0) {
    return { label: 'On the line', icon: Flag, color: 'textSecondary' };
  }
  const label = formatCount(computeOutcome(content).totalScore, 'point');
  return { label, icon: Check, color: 'success' };
}

interface Props {
  drafts: Draft[];
  stageOrder: number;
  onOpenLane(sessionId: string): void;
}

export function LaneStrip({ drafts, stageOrder, onOpenLane }: Props) {
  return (
    <ScrollView
      contentContainerStyle={styles.lanes}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {drafts.map((draft) => {
        const { content } = draft;
        const { label, icon, color } = getLaneStatus(draft, stageOrder);
        return (
          <Card
            aria-label={`${formatShooter(content)}: ${label}`}
            key={content.id}
            onPress={() => onOpenLane(content.id)}
            style={styles.lane}
          >
            <LaneBadge laneNumber={content.laneNumber} />
            <Column gap={0} style={styles.text}>
              <Text numberOfLines={1} variant="bodyStrong">
                {content.guard.fullName}
              </Text>
              <Row gap={spacing.tight}>
                <Icon color={color} icon={icon} size={sizes.smallIcon} />
                <Text color={color} numberOfLines={1} variant="label">
                  {label}
                </Text>
              </Row>
            </Column>
          </Card>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  lanes: { gap: spacing.small, paddingHorizontal: spacing.gutter },
  lane: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    maxWidth: 260,
    padding: spacing.small,
  },
  text: { flexShrink: 1, paddingRight: spacing.tight },
});
