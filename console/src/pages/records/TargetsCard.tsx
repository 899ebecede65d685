import type { ReactElement } from 'react';
import type { SessionRecord } from '@/domain/record';
import type { TargetImage } from '@/domain/target';

import { Group, Text, Title } from '@mantine/core';

import { getAnnotatedImageSize } from '@/domain/annotatedImage';
import { findCountedTarget, formatSheetName, getSheet } from '@/domain/sheets';
import { describeScoring, describeTargetScore, listTargetsBySheet } from '@/domain/targetSummary';
import { Detail } from '~/components/atoms';
import { Card } from '~/components/molecules';

import { EvidencePhoto } from './EvidencePhoto';
import classes from './records.module.css';

function Target({ record, target }: { record: SessionRecord; target: TargetImage }): ReactElement {
  const sheetName = formatSheetName(getSheet(record.course, target));
  const isCounted = findCountedTarget(record, target) === target;
  const name = isCounted ? sheetName : `${sheetName} superseded`;
  const annotatedSize = getAnnotatedImageSize(target);
  return (
    <div className={classes.entry}>
      <Group justify="space-between" gap="xs">
        <Title order={3} size="md">
          {sheetName}
        </Title>
        <Text fz="inherit" fw={600} c={isCounted ? undefined : 'var(--color-warning)'}>
          {describeTargetScore(record, target)}
        </Text>
      </Group>
      <Detail>{describeScoring(target, record.timeZone)}</Detail>
      {target.replacementReason && (
        <span className={classes.userText}>
          Replaced an earlier photo: {target.replacementReason}
        </span>
      )}
      <div className={classes.photoPair}>
        <EvidencePhoto
          hash={target.rawHash}
          title={`${name} raw photo`}
          caption="Raw photo"
          aspectRatio={target.width / target.height}
        />
        <EvidencePhoto
          hash={target.annotatedHash}
          title={`${name} scored image`}
          caption="Scored image"
          aspectRatio={annotatedSize.width / annotatedSize.height}
        />
      </div>
    </div>
  );
}

export function TargetsCard({ record }: { record: SessionRecord }): ReactElement {
  const targets = listTargetsBySheet(record);
  return (
    <Card title="Targets">
      {targets.map((target) => (
        <Target key={target.id} record={record} target={target} />
      ))}
      {targets.length === 0 && <Detail>The session ended before any target was scored.</Detail>}
    </Card>
  );
}
