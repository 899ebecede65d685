import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/hooks/theme/useColors';

import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const colors = useColors();
  return (
    <ListRow
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      subtitle={subtitle}
      title={title}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch color={colors.primary} focusable={false} value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
