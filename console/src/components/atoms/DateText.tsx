import type { ReactElement } from 'react';

import { Text } from '@mantine/core';

import { formatDate } from '@/domain/formatting';

/** A calendar date on one line, or a dash for none. */
export function DateText({ date }: { date: string | null }): ReactElement {
  return (
    <Text span inherit c={date ? undefined : 'dimmed'} textWrap="nowrap">
      {date ? formatDate(date) : '—'}
    </Text>
  );
}
