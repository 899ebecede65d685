import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '@/components/molecules';
import { formatCount } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { useThunkResult } from '@/hooks/useThunkResult';
import {
  countWaitingRecords,
  FIRST_SIGN_IN_MESSAGE,
  selectIsOnline,
  selectRefusalCode,
} from '@/store';

export function SubmitNotice({ submitError }: { submitError?: string }) {
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) return <Notice icon={WifiOff} title={FIRST_SIGN_IN_MESSAGE} />;
  return submitError ? <Notice title={submitError} tone="error" /> : null;
}

/** Says why the app returned to Sign-in. */
export function RefusalNotice() {
  const refusalCode = useAppSelector(selectRefusalCode);
  if (refusalCode === 'account_deactivated') {
    return (
      <Notice
        message="Ask your admin for access, so that your records can upload."
        title="Your account was deactivated"
      />
    );
  }
  return refusalCode === null ? null : (
    <Notice
      message="Your sessions and records are still on this phone."
      title="Sign in again to continue"
      tone="neutral"
    />
  );
}

export function WaitingRecordsNotice() {
  const result = useThunkResult(countWaitingRecords, null);
  if (result.status !== 'ready' || result.value === 0) return null;
  return (
    <Notice
      icon={CloudUpload}
      message="A record uploads when the instructor who sealed it signs in."
      title={`${formatCount(result.value, 'unsynced record')} on this phone`}
      tone="neutral"
    />
  );
}
