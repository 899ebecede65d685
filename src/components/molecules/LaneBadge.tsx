import { StyleSheet, View } from 'react-native';

import { radii } from '@/assets/theme';
import { Text } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

export function LaneBadge({ laneNumber }: { laneNumber: number | string | null }) {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={`Lane ${laneNumber}`}
      role="img"
      style={[styles.badge, { backgroundColor: colors.primary }]}
    >
      <Text allowFontScaling={false} color="onPrimary" variant="title">
        {laneNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.input,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
