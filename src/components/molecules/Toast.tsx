import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getToneToken, sizes, spacing } from '@/assets/theme';
import { FadeIn } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

import { Notice } from './Notice';

export interface ToastProps {
  message: string;
  tone: Tone;
}

/** Covers the whole screen header, and passes touches through to the header's buttons. */
export function Toast({ message, tone }: ToastProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const borderColor = colors[tone === 'neutral' ? 'primary' : getToneToken(tone)];
  return (
    <FadeIn style={[styles.position, { top: Math.max(insets.top, spacing.gap) }]}>
      <Notice style={[styles.notice, { borderColor }]} title={message} tone={tone} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  position: {
    alignSelf: 'center',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gap,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  notice: { borderWidth: 1, minHeight: sizes.header },
});
