import type { LucideIcon } from 'lucide-react-native';

import { StyleSheet, View } from 'react-native';

import { radii } from '@/assets/theme';
import { getInitials } from '@/domain/formatting';
import { useColors } from '@/hooks/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows the initials of `name`, or `icon` for a group. */
export function Avatar({ name, icon }: { name: string; icon?: LucideIcon }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.surfaceRaised }]}>
      {icon ? (
        <Icon color="primary" icon={icon} size={20} />
      ) : (
        <Text allowFontScaling={false} color="primary" numberOfLines={1} variant="bodyStrong">
          {getInitials(name)}
        </Text>
      )}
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
