import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Text } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { FormSheet } from '@/components/organisms';
import { createRequiredTextSchema } from '@/domain/sessionSetup';
import { useAppDispatch } from '@/hooks/store';
import { getErrorMessage, startCorrection } from '@/store';

const correctionSchema = z.object({
  reason: createRequiredTextSchema('Say what needs correcting.'),
});

interface Props {
  recordId: string;
  onStarted(sessionId: string): void;
  onClose(): void;
}

export function CorrectionSheet({ recordId, onStarted, onClose }: Props) {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { reason: '' }, resolver: zodResolver(correctionSchema) });

  async function saveReason({ reason }: { reason: string }): Promise<boolean> {
    try {
      onStarted(await dispatch(startCorrection(recordId, reason)));
      return true;
    } catch (error) {
      form.setError('reason', {
        message: getErrorMessage(error, 'The correction could not be started. Try again.'),
      });
      return false;
    }
  }

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      onSave={saveReason}
      submitLabel="Start correction"
      title="Correct this record"
    >
      <Text color="textSecondary">
        A sealed record never changes. A correction is a new record that starts from the same
        photos, replaces this one, and needs fresh signatures.
      </Text>
      <FormField control={form.control} label="Reason for the correction" multiline name="reason" />
    </FormSheet>
  );
}
