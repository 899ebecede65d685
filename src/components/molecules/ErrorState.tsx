import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { PressHandler } from '@/hooks/ui/usePressGuard';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/atoms';

import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  onRetry: PressHandler;
}

export function ErrorState({ title, message, icon = CircleAlert, tone = 'error', onRetry }: Props) {
  return (
    <EmptyState icon={icon} message={message} title={title} tone={tone}>
      <Button icon={RotateCw} isCompact label="Try again" onPress={onRetry} variant="secondary" />
    </EmptyState>
  );
}
