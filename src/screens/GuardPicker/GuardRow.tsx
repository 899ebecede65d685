import type { RosterEntry } from '@/hooks/session/useRosterEntries';

import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Avatar, Icon, Pill, Row } from '@/components/atoms';
import { LaneBadge, ListRow } from '@/components/molecules';

interface Props {
  entry: RosterEntry;
  /** The selected guards in lane order. Undefined unless several guards are being selected. */
  selectedIds?: string[];
  onPress(): void;
}

export function GuardRow({ entry, selectedIds, onPress }: Props) {
  const { guard, states, hasExpiredLicense } = entry;
  const isSelectable = selectedIds !== undefined;
  const isSelected = selectedIds?.includes(guard.id);
  return (
    <ListRow
      aria-checked={isSelected}
      leading={
        <Row>
          {isSelectable && (
            <Icon
              color={isSelected ? 'primary' : 'textSecondary'}
              icon={isSelected ? SquareCheck : Square}
            />
          )}
          {isSelectable && isSelected ? (
            <LaneBadge laneNumber={selectedIds.indexOf(guard.id) + 1} />
          ) : (
            <Avatar name={guard.fullName} />
          )}
        </Row>
      }
      onPress={onPress}
      role={isSelectable ? 'checkbox' : 'button'}
      subtitle={`No. ${guard.employeeNo} · ${states.join(', ')}`}
      title={guard.fullName}
      trailing={
        hasExpiredLicense && <Pill icon={TriangleAlert} label="License expired" tone="warning" />
      }
    />
  );
}
