import type { ReactElement } from 'react';
import type { RecordListParams } from '~/hooks/records/useRecordListParams';

import { Group } from '@mantine/core';
import { useState } from 'react';

import { RESULT_LABELS } from '@/domain/formatting';
import { FilterDate, FilterSelect, SearchField } from '~/components/molecules';
import { buildOptions } from '~/hooks/forms/options';
import {
  useCourseOptions,
  useGuardOptions,
  useUserOptions,
} from '~/hooks/records/useFilterOptions';

const RESULT_OPTIONS = buildOptions(RESULT_LABELS);

const STATUS_OPTIONS = buildOptions({
  current: 'Current',
  corrected: 'Corrected',
  voided: 'Voided',
  modified: 'Modified',
  erased: 'Erased',
});

export function RecordFilters({ list }: { list: RecordListParams }): ReactElement {
  const [guardSearchText, setGuardSearchText] = useState('');
  const guardOptions = useGuardOptions(guardSearchText, list.params.guardId);
  const instructorOptions = useUserOptions();
  const courseOptions = useCourseOptions();

  return (
    <>
      <Group gap="xs" w="100%">
        <SearchField
          label="Search records"
          placeholder="Name, number, serial or seal hash"
          {...list.bindParam('search')}
        />
        <FilterDate label="From" {...list.bindParam('fromDate')} />
        <FilterDate label="To" {...list.bindParam('toDate')} />
      </Group>
      <FilterSelect
        label="Guard"
        placeholder="All guards"
        options={guardOptions}
        searchable
        filter={({ options: serverMatches }) => serverMatches}
        onSearchChange={setGuardSearchText}
        {...list.bindParam('guardId')}
      />
      <FilterSelect
        label="Instructor"
        placeholder="All instructors"
        options={instructorOptions}
        searchable
        {...list.bindParam('instructorId')}
      />
      <FilterSelect
        label="Course"
        placeholder="All courses"
        options={courseOptions}
        searchable
        {...list.bindParam('courseId')}
      />
      <FilterSelect
        label="Result"
        placeholder="All results"
        options={RESULT_OPTIONS}
        {...list.bindParam('result')}
      />
      <FilterSelect
        label="Status"
        placeholder="All statuses"
        options={STATUS_OPTIONS}
        {...list.bindParam('status')}
      />
    </>
  );
}
