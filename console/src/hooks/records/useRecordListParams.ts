import type { SessionFilters } from '~/data/services/sessions';
import type { ListParams } from '../lists/useListParams';

import { z } from 'zod';

import { dateSchema, idSchema, lineSchema } from '@/domain/fields';

import { useListParams } from '../lists/useListParams';

const PARAM_SCHEMAS = {
  search: lineSchema,
  guardId: idSchema,
  instructorId: idSchema,
  courseId: idSchema,
  result: z.enum(['pass', 'fail']),
  status: z.enum(['current', 'corrected', 'voided', 'modified', 'erased']),
  fromDate: dateSchema,
  toDate: dateSchema,
};

export type RecordListParams = ListParams<typeof PARAM_SCHEMAS>;

const FILTERS_BY_STATUS: Record<z.infer<typeof PARAM_SCHEMAS.status>, SessionFilters> = {
  current: { status: 'sealed', isCorrected: false },
  corrected: { isCorrected: true },
  voided: { status: 'voided' },
  modified: { isModified: true },
  erased: { status: 'erased' },
};

/** Returns the list's state in the URL, and the API filters that it stands for. */
export function useRecordListParams(): { list: RecordListParams; filters: SessionFilters } {
  const list = useListParams(PARAM_SCHEMAS);
  const { status, ...otherParams } = list.params;
  return { list, filters: { ...otherParams, ...(status && FILTERS_BY_STATUS[status]) } };
}
