import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { getToneColors, spacing } from '@/assets/theme';
import { Column, Icon, TargetIllustration, Text } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';

interface Props {
  title: string;
  message?: string;
  /** Replaces the target illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  /** The actions that lead on. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone = 'neutral', children }: Props) {
  const { container } = getToneColors(useColors(), tone);
  return (
    <Column align="center" gap={spacing.gutter} justify="center" style={styles.container}>
      {icon ? (
        <View style={[styles.badge, { backgroundColor: container }]}>
          <Icon color={tone === 'neutral' ? 'primary' : tone} icon={icon} size={36} />
        </View>
      ) : (
        <TargetIllustration />
      )}
      <Column gap={spacing.small} style={styles.text}>
        <Text align="center" variant="title">
          {title}
        </Text>
        {message ? (
          <Text align="center" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.section },
  badge: {
    alignItems: 'center',
    borderRadius: 44,
    height: 88,
    justifyContent: 'center',
    width: 88,
  },
  text: { maxWidth: 320, width: '100%' },
});
