import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Colors } from '@/assets/theme';
import type { PressHandler } from '@/hooks/ui/usePressGuard';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';
import { usePressGuard } from '@/hooks/ui/usePressGuard';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'link';

interface Palette {
  container?: keyof Colors;
  content: keyof Colors;
}

const PALETTES: Record<Variant, Palette> = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surfaceRaised', content: 'textPrimary' },
  destructive: { container: 'errorContainer', content: 'error' },
  link: { content: 'primary' },
};

const DISABLED_PALETTE: Palette = { container: 'surfaceRaised', content: 'textSecondary' };

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
  variant?: Variant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** 48 dp high, for actions inside a card. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isCompact = variant === 'link',
  accessibilityLabel = label,
  style,
}: Props) {
  const colors = useColors();
  const { handlePress, isRunning, isLocked } = usePressGuard(onPress);
  const { container, content } = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
  const isBusy = isLoading || isRunning;

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading || isLocked}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon color={content} icon={icon} size={20} />}
      <Text align="center" color={content} variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  fullHeight: { minHeight: sizes.primaryAction },
});
