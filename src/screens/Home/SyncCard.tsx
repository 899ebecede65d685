import type { LucideIcon } from 'lucide-react-native';
import type { Colors } from '@/assets/theme';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { getLocalDate } from '@/domain/calendar';
import { formatShortDate, formatTime } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { selectIsOnline, selectSyncSummary } from '@/store';

import { StatCard } from './StatCard';

export function SyncCard({ today, onPress }: { today: string; onPress(): void }) {
  const { localization } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const { pendingCount, failedCount, lastSyncedAt } = useAppSelector(selectSyncSummary);

  function getIcon(): { icon: LucideIcon; iconColor: keyof Colors } {
    if (failedCount > 0) return { icon: CloudAlert, iconColor: 'error' };
    if (!isOnline || lastSyncedAt === null) return { icon: CloudOff, iconColor: 'textSecondary' };
    return pendingCount > 0
      ? { icon: CloudUpload, iconColor: 'primary' }
      : { icon: CloudCheck, iconColor: 'success' };
  }

  function formatLastSync(): string {
    if (lastSyncedAt === null) return 'Not synced yet';
    const date = getLocalDate(lastSyncedAt, localization.getTimeZone());
    return `Last sync ${date === today ? formatTime(lastSyncedAt) : formatShortDate(date, today)}`;
  }

  return (
    <StatCard
      count={pendingCount}
      detail={formatLastSync()}
      label="Waiting to sync"
      onPress={onPress}
      {...getIcon()}
    />
  );
}
