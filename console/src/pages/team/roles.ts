import type { User } from '~/data/services/users';

export const ROLE_LABELS: Record<User['role'], string> = {
  instructor: 'Instructor',
  admin: 'Admin',
};

export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));
