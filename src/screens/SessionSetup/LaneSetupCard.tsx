import type { UseFormReturn } from 'react-hook-form';
import type { Guard } from '@/domain/roster';
import type { Setup } from '@/domain/sessionSetup';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Card, Column, Icon } from '@/components/atoms';
import { FormField, LaneBadge, ListRow } from '@/components/molecules';
import { FirearmFields } from '@/components/organisms';
import { formatFirearm } from '@/domain/formatting';

interface Props {
  form: UseFormReturn<Setup, unknown, Setup>;
  guard: Guard;
  index: number;
}

/** One guard's lane and firearm. It starts collapsed when the firearm is known. */
export function LaneSetupCard({ form, guard, index }: Props) {
  const { control } = form;
  const name = `lanes.${index}` as const;
  const { laneNumber, firearm } = useWatch({ control, name });
  const hasError = useFormState({ control, name }).errors.lanes?.[index] !== undefined;
  const [isExpanded, setIsExpanded] = useState(firearm.make === '');
  if (hasError && !isExpanded) setIsExpanded(true);

  function copyPreviousModel(): void {
    const previous = form.getValues(`lanes.${index - 1}.firearm`);
    for (const key of ['make', 'model', 'caliber'] as const) {
      form.setValue(`${name}.firearm.${key}`, previous[key], {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
    form.setFocus(`${name}.firearm.serial`);
  }

  return (
    <Card aria-label={guard.fullName} role="group" style={styles.card}>
      <ListRow
        aria-expanded={isExpanded}
        leading={<LaneBadge laneNumber={laneNumber} />}
        onPress={() => setIsExpanded(!isExpanded)}
        subtitle={
          [formatFirearm(firearm), firearm.serial].filter(Boolean).join(' · ') || 'No firearm yet'
        }
        title={guard.fullName}
        trailing={
          <Icon color="textSecondary" icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
        }
      />
      {/* Collapsed fields stay mounted, because the form resets and focuses only mounted ones. */}
      <Column style={isExpanded ? styles.fields : styles.collapsed}>
        <FormField
          control={control}
          keyboardType="number-pad"
          label="Lane"
          maxLength={2}
          name={`${name}.laneNumber`}
        />
        <FirearmFields
          control={control}
          getFieldName={(key) => `${name}.firearm.${key}` as const}
          setFocus={form.setFocus}
        />
        {index > 0 && (
          <Button
            label="Same model as the guard above"
            onPress={copyPreviousModel}
            variant="link"
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  fields: { paddingBottom: spacing.card },
  collapsed: { display: 'none' },
});
