import type { UseQueryResult } from '@tanstack/react-query';
import type { CompanySettings } from '~/data/services/settings';

import { useQuery } from '@tanstack/react-query';

import { fetchCompanySettings } from '~/data/services/settings';

export function useCompanySettings(): UseQueryResult<CompanySettings> {
  return useQuery({ queryKey: ['companySettings'], queryFn: fetchCompanySettings });
}
