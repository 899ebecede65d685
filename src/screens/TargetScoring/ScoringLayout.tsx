import type { ComponentProps } from 'react';
import type { SessionContent } from '@/domain/record';
import type { CourseSheet } from '@/domain/sheets';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { LaneHeading } from '@/components/molecules';
import { Screen } from '@/components/templates';
import { formatSheetName } from '@/domain/sheets';

interface Props extends Pick<
  ComponentProps<typeof Screen>,
  'actions' | 'footer' | 'children' | 'layout'
> {
  session: SessionContent;
  sheet: CourseSheet;
}

/** The header of every step: which sheet this is, and whose. */
export function ScoringLayout({ session, sheet, layout = 'bleed', children, ...props }: Props) {
  const hasLane = session.laneNumber !== null;
  const isPlainSheet =
    sheet.firstStageOrder === sheet.stageOrder && sheet.stage.targetSheets.length === 1;
  return (
    <Screen
      layout={layout}
      subtitle={hasLane ? undefined : session.guard.fullName}
      title={isPlainSheet ? `Score stage ${sheet.stageOrder}` : formatSheetName(sheet)}
      {...props}
    >
      {hasLane && (
        <View style={layout === 'bleed' && styles.lane}>
          <LaneHeading session={session} />
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lane: { paddingBottom: spacing.small, paddingHorizontal: spacing.gutter },
});
