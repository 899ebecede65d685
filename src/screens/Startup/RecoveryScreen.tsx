import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/atoms';
import { EmptyState, Notice } from '@/components/molecules';
import { ScreenFrame } from '@/components/templates';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  return (
    <ScreenFrame footer={<Button icon={RotateCw} label="Try again" onPress={onRetry} />}>
      <EmptyState
        icon={HardDrive}
        message="The phone’s storage did not answer. Nothing was changed or deleted. If trying again does not help, restart the phone."
        title="Your saved work could not be opened"
        tone="warning"
      />
      <Notice
        message="That would delete the records that have not synced."
        title="Do not reinstall the app"
      />
    </ScreenFrame>
  );
}
