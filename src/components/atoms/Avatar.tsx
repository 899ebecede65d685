import { StyleSheet, View } from 'react-native';

import { radii } from '@/assets/theme';
import { getInitials } from '@/domain/formatting';
import { useColors } from '@/hooks/theme/useColors';

import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.surfaceRaised }]}>
      <Text
        allowFontScaling={false}
        color="primary"
        numberOfLines={1}
        testID="unscaled"
        variant="bodyStrong"
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.input,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
