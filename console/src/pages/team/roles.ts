import type { User } from '~/data/services/users';

import { buildOptions } from '~/hooks/forms/options';

export const ROLE_LABELS: Record<User['role'], string> = {
  instructor: 'Instructor',
  admin: 'Admin',
};

export const ROLE_OPTIONS = buildOptions(ROLE_LABELS);
