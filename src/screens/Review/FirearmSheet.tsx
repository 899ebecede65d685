import type { Firearm } from '@/domain/record';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FirearmFields, FormSheet } from '@/components/organisms';
import { firearmInputSchema } from '@/domain/sessionSetup';

interface Props {
  firearm: Firearm;
  onSave(firearm: Firearm): Promise<boolean>;
  onClose(): void;
}

export function FirearmSheet({ firearm, onSave, onClose }: Props) {
  const form = useForm<Firearm, unknown, Firearm>({
    defaultValues: firearm,
    resolver: zodResolver(firearmInputSchema),
  });
  return (
    <FormSheet form={form} onClose={onClose} onSave={onSave} title="Firearm">
      <FirearmFields control={form.control} getFieldName={(key) => key} setFocus={form.setFocus} />
    </FormSheet>
  );
}
