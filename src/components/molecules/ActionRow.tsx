import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/atoms';

import { ListRow } from './ListRow';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A menu entry, for a `ListCard`. */
export function ActionRow({ icon, isDestructive = false, ...rowProps }: Props) {
  return (
    <ListRow
      leading={<Icon color={isDestructive ? 'error' : 'primary'} icon={icon} />}
      {...rowProps}
    />
  );
}
