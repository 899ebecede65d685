import type { PressHandler } from '@/hooks/ui/usePressGuard';

import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ErrorState } from '@/components/molecules';
import { useAppSelector } from '@/hooks/store';
import { selectIsOnline } from '@/store';

interface Props {
  title: string;
  onRetry: PressHandler;
}

/** For data that only the server has. Being offline is not shown as an error. */
export function DownloadErrorState(props: Props) {
  return useAppSelector(selectIsOnline) ? (
    <ErrorState message="The download did not finish." {...props} />
  ) : (
    <ErrorState
      icon={CloudOff}
      message="Connect to download it. After that it works offline."
      tone="neutral"
      {...props}
    />
  );
}
