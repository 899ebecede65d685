import type { ReactElement } from 'react';

import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';

import { MAX_LINE_LENGTH } from '@/domain/fields';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string | undefined;
  /** Called when typing pauses. */
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value = '',
  onChange,
}: SearchFieldProps): ReactElement {
  // While the field has focus it shows what is typed, which `value` follows with a delay.
  const [draft, setDraft] = useState<string | null>(null);
  const emitChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={placeholder}
      leftSection={<Search size={16} />}
      maxLength={MAX_LINE_LENGTH}
      flex="4 1 14rem"
      value={draft ?? value}
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        emitChange(currentTarget.value.trim());
      }}
      onBlur={() => {
        emitChange.flush();
        setDraft(null);
      }}
    />
  );
}
