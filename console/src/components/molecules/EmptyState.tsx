import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { Stack, Text } from '@mantine/core';

import { Avatar } from '../atoms';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  description: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" justify="center" gap="md" py={40} px="md" ta="center" flex={1}>
      <Avatar icon={icon} size={56} />
      <Stack gap={4} maw={420}>
        <Text size="lg" fw={600}>
          {title}
        </Text>
        <Text fz="0.875rem" c="dimmed" style={{ textWrap: 'balance' }}>
          {description}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}
