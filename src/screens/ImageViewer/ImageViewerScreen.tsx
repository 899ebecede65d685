import type { SessionRecord } from '@/domain/record';
import type { ScreenProps } from '@/navigation/routes';

import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';

import { spacing } from '@/assets/theme';
import { Column, Skeleton, Text } from '@/components/atoms';
import { ChoiceGroup, EmptyState, HashText } from '@/components/molecules';
import { Screen } from '@/components/templates';
import { formatCount, formatDateTime } from '@/domain/formatting';
import { listRecordFiles } from '@/domain/recordFiles';
import { useStoredRecord } from '@/hooks/records/useStoredRecord';

import { ZoomableEvidence } from './ZoomableEvidence';

function ImageViewer({ record, initialHash }: { record: SessionRecord; initialHash: string }) {
  const [hash, setHash] = useState(initialHash);
  const label = listRecordFiles(record).find((file) => file.hash === hash)?.label ?? 'Image';
  const target = record.targetImages.find(({ annotatedHash }) => annotatedHash === initialHash);

  return (
    <Screen
      footer={
        <Column gap={spacing.small} style={{ paddingTop: spacing.tight }}>
          {target && (
            <Text variant="caption">
              {formatCount(target.score, 'point')} · {formatCount(target.hits.length, 'hit')} ·{' '}
              {formatDateTime(target.capturedAt, record.timeZone)}
            </Text>
          )}
          {target?.replacementReason ? (
            <Text color="textSecondary" numberOfLines={3} variant="caption">
              Replaced an earlier photo: {target.replacementReason}
            </Text>
          ) : null}
          <HashText color="textSecondary" hash={hash} />
          {target && (
            <ChoiceGroup
              choices={[
                { value: target.annotatedHash, label: 'Scored' },
                { value: target.rawHash, label: 'Raw photo' },
              ]}
              label="Image"
              onChange={(value) => setHash(value)}
              value={hash}
            />
          )}
        </Column>
      }
      layout="bleed"
      subtitle={record.guard.fullName}
      title={label}
    >
      <ZoomableEvidence hash={hash} key={hash} label={label} />
    </Screen>
  );
}

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const stored = useStoredRecord(route.params.recordId);
  if (stored.status === 'ready') {
    return <ImageViewer initialHash={route.params.fileHash} record={stored.sealed.record} />;
  }
  return (
    <Screen title="Image">
      {stored.status === 'loading' ? (
        <Skeleton height={420} />
      ) : (
        <EmptyState icon={ImageOff} title="This image can’t be opened" />
      )}
    </Screen>
  );
}
