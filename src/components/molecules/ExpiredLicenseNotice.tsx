import { formatDate } from '@/domain/formatting';
import { getStateName } from '@/domain/states';

import { Notice } from './Notice';

interface Props {
  guardName: string;
  state: string;
  expiresOn: string;
}

export function ExpiredLicenseNotice({ guardName, state, expiresOn }: Props) {
  return (
    <Notice
      message={`${guardName} can still qualify. A pass does not renew the license.`}
      title={`${getStateName(state)} license expired ${formatDate(expiresOn)}`}
    />
  );
}
