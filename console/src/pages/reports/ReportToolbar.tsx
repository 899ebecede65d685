import type { ReactElement, ReactNode } from 'react';
import type { ExportFormat } from '~/data/services/reports';

import { Group } from '@mantine/core';

import { DownloadButton } from '~/components/organisms';

interface ReportToolbarProps {
  getFile: (format: ExportFormat) => Promise<File>;
  /** The report's filters. */
  children: ReactNode;
}

export function ReportToolbar({ getFile, children }: ReportToolbarProps): ReactElement {
  return (
    <Group gap="xs">
      {children}
      <Group gap="xs" ml="auto">
        <DownloadButton getFile={() => getFile('csv')}>CSV</DownloadButton>
        <DownloadButton getFile={() => getFile('pdf')} variant="filled">
          PDF
        </DownloadButton>
      </Group>
    </Group>
  );
}
