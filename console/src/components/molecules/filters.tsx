import type { ComboboxItem, SelectProps } from '@mantine/core';
import type { ReactElement } from 'react';

import { Select, TextInput } from '@mantine/core';
import { useState } from 'react';

import classes from './filters.module.css';

interface FilterProps {
  label: string;
  value: string | undefined;
  onChange: (value: string | null) => void;
}

interface FilterSelectProps
  extends FilterProps, Pick<SelectProps, 'searchable' | 'filter' | 'onSearchChange'> {
  /** Shown while nothing is selected, such as "All states". */
  placeholder: string;
  options: ComboboxItem[];
}

export function FilterSelect({
  label,
  value,
  options,
  ...selectProps
}: FilterSelectProps): ReactElement {
  return (
    <Select
      aria-label={label}
      data={options}
      value={value ?? null}
      clearable
      clearButtonProps={{ 'aria-label': `Clear ${label.toLowerCase()}` }}
      nothingFoundMessage="No match"
      className={classes.select}
      comboboxProps={{ shadow: 'md', width: 240, position: 'bottom-start' }}
      {...selectProps}
    />
  );
}

/** `label` is a short word shown inside the field, such as "From". */
export function FilterDate({ label, value = '', onChange }: FilterProps): ReactElement {
  // A year is typed digit by digit, so the field passes through dates such as 0002-01-31.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <TextInput
      type="date"
      aria-label={label}
      leftSection={<span aria-hidden>{label}</span>}
      leftSectionWidth={`calc(${label.length}ch + 1.25rem)`}
      leftSectionPointerEvents="none"
      styles={{ section: { fontSize: 'var(--mantine-font-size-sm)' } }}
      max="9999-12-31"
      className={classes.date}
      value={draft ?? value}
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        if (!currentTarget.value.startsWith('0')) onChange(currentTarget.value || null);
      }}
      onBlur={() => {
        setDraft(null);
      }}
    />
  );
}
