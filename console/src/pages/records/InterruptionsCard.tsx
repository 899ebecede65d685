import type { ReactElement } from 'react';
import type { Interruption, SessionRecord } from '@/domain/record';

import { Group, Text } from '@mantine/core';
import { RotateCcw } from 'lucide-react';

import { formatTime, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { formatRefire } from '@/domain/interruptions';
import { Detail, StatusPill } from '~/components/atoms';
import { Card } from '~/components/molecules';

import { EvidencePhoto } from './EvidencePhoto';
import classes from './records.module.css';

function InterruptionEntry({
  interruption,
  timeZone,
}: {
  interruption: Interruption;
  timeZone: string;
}): ReactElement {
  const { type, stageOrder, note, photoHash, at } = interruption;
  const refire = formatRefire(interruption);
  return (
    <div className={classes.entry}>
      <Group justify="space-between" gap="xs">
        <div>
          <Text fz="inherit" fw={600}>
            {INTERRUPTION_TYPE_LABELS[type]}
          </Text>
          <Detail>
            Stage {stageOrder} · {formatTime(at, timeZone)}
          </Detail>
        </div>
        {refire && <StatusPill tone="warning" icon={RotateCcw} label={refire} />}
      </Group>
      {note && <span className={classes.userText}>{note}</span>}
      {photoHash && (
        <EvidencePhoto
          hash={photoHash}
          title={`Stage ${stageOrder} interruption photo`}
          caption="Photo"
          aspectRatio={4 / 3}
        />
      )}
    </div>
  );
}

export function InterruptionsCard({ record }: { record: SessionRecord }): ReactElement {
  const { interruptions, timeZone } = record;
  return (
    <Card title="Interruptions" subtitle={interruptions.length === 0 && 'None logged'}>
      {interruptions.map((interruption) => (
        <InterruptionEntry key={interruption.id} interruption={interruption} timeZone={timeZone} />
      ))}
    </Card>
  );
}
