import type { ReactElement } from 'react';
import type { User } from '~/data/services/users';

import { MailX, Pencil, Send, UserCheck, UserX } from 'lucide-react';

import { ActionMenu } from '~/components/molecules';
import { ConfirmModal, LastSyncNotice } from '~/components/organisms';
import {
  deactivateUser,
  reactivateUser,
  resendInvitation,
  withdrawInvitation,
} from '~/data/services/users';
import { useProfile } from '~/hooks/auth/useProfile';
import { useAction } from '~/hooks/useAction';

import { UserFormModal } from './UserFormModal';

export interface UserDialog {
  type: 'edit' | 'deactivate' | 'withdraw';
  user: User;
}

interface UserMenuProps {
  user: User;
  onOpenDialog: (dialog: UserDialog) => void;
}

export function UserMenu({ user, onOpenDialog }: UserMenuProps): ReactElement {
  const { id, displayName, status } = user;
  const resend = useAction(() => resendInvitation(id), 'A new invitation is on its way.');
  const reactivate = useAction(() => reactivateUser(id), `${displayName} can sign in again.`);
  const createOpener = (type: UserDialog['type']) => (): void => {
    onOpenDialog({ type, user });
  };

  return (
    <ActionMenu
      label={`Actions for ${displayName}`}
      actions={[
        { label: 'Edit', icon: Pencil, onClick: createOpener('edit') },
        status === 'invited' && { label: 'Resend invitation', icon: Send, onClick: resend.mutate },
        status === 'invited' && {
          label: 'Withdraw invitation',
          icon: MailX,
          isDestructive: true,
          onClick: createOpener('withdraw'),
        },
        status === 'active' && {
          label: 'Deactivate',
          icon: UserX,
          isDestructive: true,
          onClick: createOpener('deactivate'),
        },
        status === 'deactivated' && {
          label: 'Reactivate',
          icon: UserCheck,
          onClick: reactivate.mutate,
        },
      ]}
    />
  );
}

export function UserDialogModal({
  type,
  user,
  onClose,
}: UserDialog & { onClose: () => void }): ReactElement {
  const isSelf = useProfile().user.id === user.id;

  if (type === 'edit') return <UserFormModal user={user} onClose={onClose} />;
  if (type === 'withdraw') {
    return (
      <ConfirmModal
        title={`Withdraw the invitation to ${user.displayName}?`}
        description={`The link sent to ${user.email} stops working. You can invite them again later.`}
        submitLabel="Withdraw"
        isDestructive
        onConfirm={() => withdrawInvitation(user.id)}
        successMessage="Invitation withdrawn."
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmModal
      title={isSelf ? 'Deactivate your own account?' : `Deactivate ${user.displayName}?`}
      description={
        isSelf
          ? 'You are signed out everywhere, and only another admin can let you back in.'
          : 'They are signed out everywhere until you reactivate them. Their sealed records stay.'
      }
      submitLabel="Deactivate"
      isDestructive
      onConfirm={() => deactivateUser(user.id)}
      successMessage={`${user.displayName} is deactivated.`}
      onClose={onClose}
    >
      <LastSyncNotice lastSyncedAt={user.lastSyncedAt} />
    </ConfirmModal>
  );
}
