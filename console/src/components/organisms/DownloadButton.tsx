import type { ButtonProps } from '@mantine/core';
import type { ReactElement } from 'react';

import { Button } from '@mantine/core';
import { Download } from 'lucide-react';

import { saveFile } from '~/data/saveFile';
import { useAction } from '~/hooks/useAction';

interface DownloadButtonProps extends ButtonProps {
  getFile: () => Promise<File>;
}

export function DownloadButton({ getFile, ...buttonProps }: DownloadButtonProps): ReactElement {
  const download = useAction(() => getFile().then(saveFile));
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
