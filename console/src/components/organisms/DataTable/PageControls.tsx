import type { ReactElement } from 'react';

import { Group, Pagination, Text } from '@mantine/core';
import { useEffect } from 'react';

import { PAGE_SIZE } from '~/hooks/lists/useListParams';

interface PageControlsProps {
  totalCount: number;
  page: number;
  onPageChange: (page: number) => void;
}

export function PageControls({ totalCount, page, onPageChange }: PageControlsProps): ReactElement {
  const pageCount = Math.max(Math.ceil(totalCount / PAGE_SIZE), 1);
  const [first, last, total] = [
    (Math.min(page, pageCount) - 1) * PAGE_SIZE + 1,
    Math.min(page * PAGE_SIZE, totalCount),
    totalCount,
  ].map((count) => count.toLocaleString('en-US'));

  // A bookmarked page can be past the end, and a list can shrink while it is open.
  useEffect(() => {
    if (page > pageCount) onPageChange(pageCount);
  }, [page, pageCount, onPageChange]);

  return (
    <Group justify="space-between" gap="xs">
      <Text size="sm" c="dimmed" aria-live="polite">
        {first}–{last} of {total}
      </Text>
      <Pagination
        total={pageCount}
        value={page}
        onChange={onPageChange}
        hideWithOnePage
        gap={2}
        getItemProps={(pageNumber) => ({ 'aria-label': `Page ${pageNumber}` })}
        getControlProps={(control) => ({
          'aria-label': control === 'next' ? 'Next page' : 'Previous page',
        })}
      />
    </Group>
  );
}
