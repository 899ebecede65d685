import type { CountdownStatus } from '@/hooks/session/useCountdown';

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

import { spacing } from '@/assets/theme';
import { Text, Touchable } from '@/components/atoms';
import { formatCountdown } from '@/domain/timedStrings';
import { useCountdown } from '@/hooks/session/useCountdown';
import { useColors } from '@/hooks/theme/useColors';
import { usePressGuard } from '@/hooks/ui/usePressGuard';
import { useServices } from '@/platform/ServicesContext';

const RING_WIDTH = 12;
const LARGE_DIGITS_MIN_DIAMETER = 180;
const FLASH_DURATION_MS = 350;

const STATUS_TEXTS: Record<CountdownStatus, { label: string; caption: string }> = {
  ready: { label: 'Start timer', caption: 'Tap to start' },
  running: { label: 'Stop timer', caption: 'Tap to stop' },
  stopped: { label: 'Reset timer', caption: 'Stopped\nTap to reset' },
  expired: { label: 'Reset timer', caption: 'Time is up\nTap to reset' },
};

interface Props {
  durationSec: number;
  diameter: number;
}

/** Holds the ticking state, so that only the dial re-renders. A new `key` resets it. */
export function CountdownDial({ durationSec, diameter }: Props) {
  const colors = useColors();
  const { rangeAids } = useServices();
  const [flash, setFlash] = useState<'start' | 'stop' | null>(null);
  const durationMs = durationSec * 1000;
  const { status, remainingMs, startCountdown, stopCountdown, resetCountdown } = useCountdown(
    durationMs,
    (signal) => {
      rangeAids.playSignal(signal);
      setFlash(signal);
    },
  );
  // The start tone is the command to fire, so a finished timer resets and never restarts directly.
  const { handlePress, isLocked } = usePressGuard(
    {
      ready: startCountdown,
      running: stopCountdown,
      stopped: resetCountdown,
      expired: resetCountdown,
    }[status],
  );

  useEffect(() => {
    if (!flash) return;
    const timer = setTimeout(() => setFlash(null), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  const isExpired = status === 'expired';
  const radius = (diameter - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth: RING_WIDTH };

  return (
    <Touchable
      aria-label={STATUS_TEXTS[status].label}
      disabled={isLocked}
      onPress={handlePress}
      style={[styles.dial, { height: diameter, width: diameter }]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg height={diameter} width={diameter}>
          <Circle {...ring} fill="none" stroke={isExpired ? colors.error : colors.border} />
          {!isExpired && (
            <Circle
              {...ring}
              fill="none"
              stroke={colors.primary}
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - remainingMs / durationMs)}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        color={isExpired ? 'error' : 'textPrimary'}
        variant={diameter < LARGE_DIGITS_MIN_DIAMETER ? 'figure' : 'timer'}
      >
        {formatCountdown(remainingMs)}
      </Text>
      <Text align="center" allowFontScaling={false} color="textSecondary" variant="caption">
        {STATUS_TEXTS[status].caption}
      </Text>
      {flash && (
        <Portal>
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.flash,
              { backgroundColor: flash === 'start' ? colors.success : colors.error },
            ]}
            testID={`${flash}-flash`}
          />
        </Portal>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.tight },
  ring: { transform: [{ rotate: '-90deg' }] },
  flash: { opacity: 0.75, pointerEvents: 'none' },
});
