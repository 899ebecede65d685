import type { PressHandler } from '@/hooks/ui/usePressGuard';

import { spacing } from '@/assets/theme';
import { Button, Column } from '@/components/atoms';

interface Props {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel(): void;
}

export function SheetActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Column gap={spacing.small} style={{ marginTop: spacing.small }}>
      <Button
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? 'destructive' : 'primary'}
      />
      <Button label={cancelLabel} onPress={onCancel} variant="secondary" />
    </Column>
  );
}
