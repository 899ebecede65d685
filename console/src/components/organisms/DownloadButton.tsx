import type { ButtonProps } from '@mantine/core';
import type { ReactElement } from 'react';

import { Button } from '@mantine/core';
import { Download } from 'lucide-react';

import { useDownload } from '~/hooks/files/useDownload';

interface DownloadButtonProps extends ButtonProps {
  getFile: () => Promise<File>;
}

export function DownloadButton({ getFile, ...buttonProps }: DownloadButtonProps): ReactElement {
  const download = useDownload(getFile);
  return (
    <Button
      variant="default"
      leftSection={<Download size={18} />}
      loading={download.isPending}
      onClick={() => {
        download.mutate();
      }}
      {...buttonProps}
    />
  );
}
