import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '@/assets/theme';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { getToneColors, getToneToken, radii, spacing } from '@/assets/theme';
import { Column, Icon, Text, Touchable } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Leads to where the user can resolve it. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  onPress,
  style,
}: Props) {
  const { container } = getToneColors(useColors(), tone);
  const color = getToneToken(tone);
  const noticeStyle = [styles.notice, { backgroundColor: container }, style];
  const content = (
    <>
      <Icon color={color} icon={icon} size={20} />
      <Column fill gap={2}>
        <Text color={color} variant="bodyStrong">
          {title}
        </Text>
        {message ? (
          <Text color={color} variant="caption">
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon color={color} icon={ChevronRight} size={20} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={noticeStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={noticeStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
  },
});
