import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { RecordSyncState } from '@/store';

import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Pill } from '@/components/atoms';

export const SYNC_STATES: Record<RecordSyncState, { label: string; icon: LucideIcon; tone: Tone }> =
  {
    local: { label: 'Waiting', icon: Clock, tone: 'neutral' },
    uploading: { label: 'Uploading', icon: CloudUpload, tone: 'neutral' },
    synced: { label: 'Synced', icon: CloudCheck, tone: 'success' },
    failed: { label: 'Not synced', icon: CloudAlert, tone: 'error' },
  };

export function SyncStatePill({ syncState }: { syncState: RecordSyncState }) {
  return <Pill {...SYNC_STATES[syncState]} />;
}
