import type { PressHandler } from '@/hooks/ui/usePressGuard';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/atoms';

import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: PressHandler;
}

export function ErrorState({ title, message, onRetry }: Props) {
  return (
    <EmptyState icon={CircleAlert} message={message} title={title} tone="error">
      <Button icon={RotateCw} isCompact label="Try again" onPress={onRetry} variant="secondary" />
    </EmptyState>
  );
}
