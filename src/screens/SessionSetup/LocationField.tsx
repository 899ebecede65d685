import type { UseFormReturn } from 'react-hook-form';
import type { Setup } from '@/domain/sessionSetup';

import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';

import { ChoiceGroup, FormField } from '@/components/molecules';

interface Props {
  form: UseFormReturn<Setup, unknown, Setup>;
  /** Offered while the field is empty. */
  suggestions: string[];
}

export function LocationField({ form, suggestions }: Props) {
  const location = useWatch({ control: form.control, name: 'location' });
  return (
    <>
      <FormField
        autoCapitalize="words"
        control={form.control}
        label="Range location"
        name="location"
        returnKeyType="done"
      />
      {location === '' && suggestions.length > 0 && (
        <ChoiceGroup
          choices={suggestions.map((value) => ({ value, label: value, icon: MapPin }))}
          label="Recent locations"
          onChange={(value) => form.setValue('location', value, { shouldValidate: true })}
          value={null}
        />
      )}
    </>
  );
}
