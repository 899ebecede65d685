import type { RosterEntry } from '@/hooks/session/useRosterEntries';

import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Avatar, Icon, Pill, Row } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

interface Props {
  entry: RosterEntry;
  /** Undefined unless several guards are being selected. */
  isSelected?: boolean;
  onPress(): void;
}

export function GuardRow({ entry, isSelected, onPress }: Props) {
  const { guard, states, hasExpiredLicense } = entry;
  const isSelectable = isSelected !== undefined;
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
          <Avatar name={guard.fullName} />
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
