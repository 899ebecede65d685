import type { ReactElement } from 'react';

import { Group, Text } from '@mantine/core';

import { logoGeometry } from '@/assets/logo';

const { viewBox, shieldPath, center, ringRadius, ringStrokeWidth, dotRadius } = logoGeometry;

/** The shield and the product name, for a navy background. */
export function Logo(): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <svg viewBox={viewBox} width={32} height={32} aria-hidden>
        <path d={shieldPath} fill="var(--brand-primary)" />
        <circle
          cx={center.x}
          cy={center.y}
          r={ringRadius}
          fill="none"
          stroke="var(--brand-background)"
          strokeWidth={ringStrokeWidth}
        />
        <circle cx={center.x} cy={center.y} r={dotRadius} fill="var(--evidence-hit-marker)" />
      </svg>
      <Text span size="lg" fw={600} c="var(--brand-text-primary)">
        RangeSeal
      </Text>
    </Group>
  );
}
