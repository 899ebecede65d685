import type { LucideIcon } from 'lucide-react-native';

import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { Icon, Row, Text, Touchable } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  /** Read by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  gap?: number;
  onChange(value: Value): void;
}

/** A single choice among a few short options, as buttons that wrap. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  gap = spacing.small,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  return (
    <Row aria-label={label} gap={gap} role="radiogroup" wrap>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : 'textPrimary';
        return (
          <Touchable
            aria-checked={isSelected}
            key={choice.value}
            onPress={() => onChange(choice.value)}
            role="radio"
            style={[
              styles.choice,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
            ]}
          >
            {choice.icon && <Icon color={color} icon={choice.icon} size={18} />}
            <Text align="center" color={color} variant="bodyStrong">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.small,
    justifyContent: 'center',
    maxWidth: '100%',
    padding: spacing.small,
  },
});
