import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useRequalifications } from '@/hooks/requalification/useRequalifications';
import { useAppSelector } from '@/hooks/store';
import { selectCatalogStatus } from '@/store';

import { StatCard } from './StatCard';

export function RequalificationCard({ today, onPress }: { today: string; onPress(): void }) {
  const catalogStatus = useAppSelector(selectCatalogStatus);
  const due = useRequalifications(today).filter(({ status }) => status !== 'later');
  const overdueCount = due.filter(({ status }) => status === 'overdue').length;
  const details = {
    loading: 'Loading roster',
    unavailable: 'No roster yet',
    ready: overdueCount === 0 ? 'None overdue' : `${overdueCount} overdue`,
  };

  return (
    <StatCard
      count={catalogStatus === 'ready' ? due.length : null}
      detail={details[catalogStatus]}
      icon={CalendarClock}
      iconColor={due.length > 0 ? 'warning' : 'textSecondary'}
      label="Due to requalify"
      onPress={onPress}
    />
  );
}
