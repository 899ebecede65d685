import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { SyncEntry } from '@/store';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { formatTime } from '@/domain/formatting';
import { MAX_ATTEMPT_COUNT } from '@/sync/retryPolicy';

interface EntryDescription {
  pill: { label: string; icon: LucideIcon; tone: Tone };
  error: string | null;
  /** What happens next. */
  note: string;
  actions: ('retry' | 'export' | 'remove')[];
}

function describeWait(note: string): EntryDescription {
  return {
    pill: { label: 'Waiting', icon: Clock, tone: 'neutral' },
    error: null,
    note,
    actions: [],
  };
}

function describeUpload({ summary, uploadedFileCount }: SyncEntry): EntryDescription {
  const fileCount = summary?.details?.fileHashes.length ?? 0;
  const lastStep = summary ? 'Sending the record' : 'Sending the request';
  return {
    pill: { label: 'Uploading', icon: CloudUpload, tone: 'neutral' },
    error: null,
    note:
      uploadedFileCount < fileCount ? `Image ${uploadedFileCount + 1} of ${fileCount}` : lastStep,
    actions: [],
  };
}

export function describeEntry(
  entry: SyncEntry,
  { isOnline, isUploading }: { isOnline: boolean; isUploading: boolean },
): EntryDescription {
  const { state, attemptCount, lastError, nextAttemptAtMs, isBlocked } = entry;
  if (isUploading) return describeUpload(entry);
  if (state === 'erased') {
    return {
      pill: { label: 'Refused', icon: CircleAlert, tone: 'error' },
      error: 'This guard’s data was erased on request, so the server cannot take the record.',
      note: 'Remove it to finish the erasure on this phone.',
      actions: ['remove'],
    };
  }
  if (state === 'refused' && entry.summary) {
    return {
      pill: { label: 'Refused', icon: CircleAlert, tone: 'error' },
      error: lastError,
      note: 'Tell your admin, and retry once the cause is fixed. If it cannot be fixed, export the PDF for your admin before you remove the record.',
      actions: ['retry', 'export', 'remove'],
    };
  }
  if (state !== 'pending') {
    const attempts = attemptCount > 1 ? `Stopped after ${attemptCount} attempts. ` : '';
    return {
      pill: { label: 'Failed', icon: CircleAlert, tone: 'error' },
      error: lastError,
      note: `${attempts}It stays on this phone until it syncs.`,
      actions: ['retry'],
    };
  }
  if (isBlocked) return describeWait('Uploads after the record that it corrects.');
  if (!isOnline) return describeWait('Uploads when you’re back online.');
  if (nextAttemptAtMs === null) return describeWait('Uploads in a moment.');
  const nextAttemptTime = formatTime(new Date(nextAttemptAtMs).toISOString());
  return {
    pill: { label: 'Will retry', icon: RotateCw, tone: 'warning' },
    error: lastError,
    note: `Attempt ${attemptCount + 1} of ${MAX_ATTEMPT_COUNT} at ${nextAttemptTime}.`,
    actions: ['retry'],
  };
}
