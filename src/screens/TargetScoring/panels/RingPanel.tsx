import type { EditorState } from '@/domain/editorState';
import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Column, Text } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { formatRingName } from '@/domain/holeDescription';
import { areRingsUsable } from '@/domain/ringHandles';
import { shiftRings } from '@/domain/ringTemplates';

import { ChoiceStrip } from './ChoiceStrip';

const ALL_RINGS = -1;

const INSTRUCTIONS: Record<EditorState['ringStatus'], { title: string; message: string }> = {
  unplaced: {
    title: 'Place the rings by hand',
    message: 'Center the middle handle, then drag each edge onto the outer ring.',
  },
  uncertain: {
    title: 'Is each value on the right ring?',
    message: 'If they are one ring off, shift them.',
  },
  confirmed: {
    title: 'Line up the rings',
    message: 'Drag the handles, or pick a ring.',
  },
};

const SHIFTS = [
  { direction: 'inward', label: 'Shift in' },
  { direction: 'outward', label: 'Shift out' },
] as const;

interface Props {
  editor: ScoringEditor;
  selectedRingIndex: number | null;
  onSelectRing(ringIndex: number | null): void;
}

export function RingPanel({ editor, selectedRingIndex, onSelectRing }: Props) {
  const { rings, ringStatus } = editor.state;
  const { title, message } = INSTRUCTIONS[ringStatus];
  const choices = [
    { value: ALL_RINGS, label: 'All rings' },
    ...rings.radii.map((_, ringIndex) => ({ value: ringIndex, label: formatRingName(ringIndex) })),
  ];

  return (
    <Column gap={spacing.small} style={styles.panel}>
      <Column gap={0}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text color="textSecondary" variant="caption">
          {message}
        </Text>
      </Column>
      <ChoiceStrip
        choices={choices}
        gap={spacing.gap}
        label="Rings to adjust"
        onChange={(value) => onSelectRing(value === ALL_RINGS ? null : value)}
        value={selectedRingIndex ?? ALL_RINGS}
      />
      {ringStatus !== 'unplaced' && (
        <ButtonRow>
          {SHIFTS.map(({ direction, label }) => {
            const shiftedRings = shiftRings(rings, direction);
            return (
              <Button
                isCompact
                isDisabled={!areRingsUsable(shiftedRings)}
                key={direction}
                label={label}
                onPress={() => editor.setRings(shiftedRings)}
                variant="secondary"
              />
            );
          })}
        </ButtonRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.small },
});
