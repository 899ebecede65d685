import type { Draft } from '@/domain/draft';
import type { Termination } from '@/domain/record';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Text } from '@/components/atoms';
import { ChoiceGroup, FormField } from '@/components/molecules';
import { formatShooter } from '@/domain/firingLine';
import { TERMINATION_LABELS } from '@/domain/formatting';
import { createRequiredTextSchema } from '@/domain/sessionSetup';
import { useDraftEditor } from '@/hooks/session/useDraftEditor';

import { FormSheet } from './FormSheet';

const TYPES = ['disqualified', 'withdrawn'] as const;
const CHOICES = TYPES.map((value) => ({ value, label: TERMINATION_LABELS[value] }));

const terminationInputSchema = z.object({
  type: z.enum(TYPES),
  reason: createRequiredTextSchema('Enter the reason. It becomes part of the record.'),
});

interface Props {
  draft: Draft;
  onEnded?(): void;
  onClose(): void;
}

export function EndSessionSheet({ draft, onEnded, onClose }: Props) {
  const { saveContent } = useDraftEditor();
  const form = useForm<Termination, unknown, Termination>({
    defaultValues: draft.content.termination ?? { type: 'disqualified', reason: '' },
    resolver: zodResolver(terminationInputSchema),
  });

  async function saveTermination(termination: Termination): Promise<boolean> {
    const isSaved = await saveContent(draft, { termination });
    if (isSaved) onEnded?.();
    return isSaved;
  }

  return (
    <FormSheet
      form={form}
      isDestructive
      onClose={onClose}
      onSave={saveTermination}
      submitLabel="End as a fail"
      title="End session"
    >
      <Text variant="bodyStrong">{formatShooter(draft.content)}</Text>
      <Text color="textSecondary">
        A session that ends early is a fail, whatever its points. You can undo this until it is
        sealed.
      </Text>
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <ChoiceGroup
            choices={CHOICES}
            label="How it ended"
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      <FormField control={form.control} label="Reason" multiline name="reason" />
    </FormSheet>
  );
}
