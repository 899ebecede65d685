import type { SessionRecord } from '@/domain/record';
import type { TargetImage } from '@/domain/target';

import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/assets/theme';
import { SectionLabel, Text, Touchable } from '@/components/atoms';
import { EvidenceImage } from '@/components/organisms';
import { formatSheetName, getSheet } from '@/domain/sheets';

const THUMBNAIL_WIDTH = 110;

interface Props {
  title: string;
  record: SessionRecord;
  targets: TargetImage[];
  onOpenImage(fileHash: string): void;
}

export function TargetStrip({ title, record, targets, onOpenImage }: Props) {
  const { fontScale } = useWindowDimensions();
  if (targets.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ScrollView
        contentContainerStyle={styles.content}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        {targets.map((target) => {
          const sheetName = formatSheetName(getSheet(record.course, target));
          return (
            <Touchable
              aria-label={`${title}: ${sheetName}, ${target.score} points`}
              key={target.id}
              onPress={() => onOpenImage(target.annotatedHash)}
              style={[styles.target, { width: THUMBNAIL_WIDTH * fontScale }]}
            >
              <EvidenceImage hash={target.annotatedHash} style={styles.image} />
              <Text color="textSecondary" variant="caption">
                {sheetName} · {target.score}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: 10, paddingHorizontal: spacing.gutter },
  target: { gap: spacing.tight },
  image: { aspectRatio: 5 / 6 },
});
