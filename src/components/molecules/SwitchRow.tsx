import { StyleSheet, View } from 'react-native';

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
        <View
          style={[
            styles.track,
            {
              alignItems: value ? 'flex-end' : 'flex-start',
              backgroundColor: value ? colors.primary : colors.border,
            },
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : colors.textSecondary },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 16, padding: 4, width: 52 },
  thumb: { borderRadius: 12, height: 24, width: 24 },
});
