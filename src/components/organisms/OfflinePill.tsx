import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Pill } from '@/components/atoms';
import { useAppSelector } from '@/hooks/store';
import { selectIsOnline } from '@/store';

/** Shows nothing while the phone is online. */
export function OfflinePill() {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : <Pill icon={CloudOff} label="Offline" />;
}
