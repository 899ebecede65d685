import type { ReactNode } from 'react';
import type { Interruption } from '@/domain/record';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { Column, Pill, Row, Text, Touchable } from '@/components/atoms';
import { ListCard } from '@/components/molecules';
import { formatTime, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { formatRefire } from '@/domain/interruptions';

import { EvidenceImage } from './EvidenceImage';

interface Props {
  interruptions: Interruption[];
  timeZone: string;
  onOpenPhoto?(hash: string): void;
  renderAction?(interruption: Interruption): ReactNode;
}

export function InterruptionList({ interruptions, timeZone, onOpenPhoto, renderAction }: Props) {
  function renderPhoto(hash: string) {
    const photo = <EvidenceImage hash={hash} style={styles.photo} />;
    return onOpenPhoto ? (
      <Touchable aria-label="Open the interruption photo" onPress={() => onOpenPhoto(hash)}>
        {photo}
      </Touchable>
    ) : (
      photo
    );
  }

  function renderInterruption(interruption: Interruption) {
    const { id, stageOrder, type, note, photoHash, at } = interruption;
    const refireLabel = formatRefire(interruption);
    return (
      <Row align="flex-start" key={id} style={styles.row}>
        <Column align="flex-start" fill gap={spacing.tight}>
          <Column gap={0} style={styles.text}>
            <Text variant="bodyStrong">{INTERRUPTION_TYPE_LABELS[type]}</Text>
            <Text color="textSecondary" variant="caption">
              {`Stage ${stageOrder} · ${formatTime(at, timeZone)}`}
            </Text>
          </Column>
          {note ? <Text style={styles.text}>{note}</Text> : null}
          {refireLabel && <Pill icon={RotateCcw} label={refireLabel} />}
        </Column>
        {photoHash && renderPhoto(photoHash)}
        {renderAction?.(interruption)}
      </Row>
    );
  }

  return <ListCard>{interruptions.map((entry) => renderInterruption(entry))}</ListCard>;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gap },
  text: { alignSelf: 'stretch' },
  photo: { height: sizes.touchTarget, width: sizes.touchTarget },
});
