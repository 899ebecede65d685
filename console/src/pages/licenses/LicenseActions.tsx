import type { ReactElement } from 'react';
import type { License } from '~/data/services/licenses';

import { Pencil, RefreshCw, Trash2 } from 'lucide-react';
import { useState } from 'react';

import { getStateName } from '@/domain/states';
import { ActionMenu } from '~/components/molecules';
import { ConfirmModal } from '~/components/organisms';
import { removeLicense } from '~/data/services/licenses';

import { LicenseModal } from './LicenseModal';
import { RenewalModal } from './RenewalModal';

export function LicenseActions({
  license,
  guardName,
}: {
  license: License;
  guardName: string;
}): ReactElement {
  const [modal, setModal] = useState<'renew' | 'edit' | 'remove' | null>(null);
  const closeModal = (): void => {
    setModal(null);
  };
  const licenseName = `${guardName}’s ${getStateName(license.state)} license`;

  return (
    <>
      <ActionMenu
        label={`Actions for ${licenseName}`}
        actions={[
          {
            label: license.status === 'pending' ? 'Enter number and expiry' : 'Renew',
            icon: RefreshCw,
            onClick: () => {
              setModal('renew');
            },
          },
          {
            label: 'Edit',
            icon: Pencil,
            onClick: () => {
              setModal('edit');
            },
          },
          !license.isPrimary && {
            label: 'Remove',
            icon: Trash2,
            isDestructive: true,
            onClick: () => {
              setModal('remove');
            },
          },
        ]}
      />
      {modal === 'renew' && (
        <RenewalModal license={license} licenseName={licenseName} onClose={closeModal} />
      )}
      {modal === 'edit' && (
        <LicenseModal guardId={license.guardId} license={license} onClose={closeModal} />
      )}
      {modal === 'remove' && (
        <ConfirmModal
          title={`Remove ${licenseName}?`}
          description="Its earlier terms go with it, and no report will list it, even for a past date. Sealed records stay."
          submitLabel="Remove license"
          isDestructive
          successMessage="License removed."
          onConfirm={() => removeLicense(license.id)}
          onClose={closeModal}
        />
      )}
    </>
  );
}
