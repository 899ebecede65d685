import type { SessionRecord } from '@/domain/record';

import { SectionLabel } from '@/components/atoms';
import { InterruptionList, SignatureCards } from '@/components/organisms';
import { listCountedTargets } from '@/domain/sheets';

import { RecordFields } from './RecordFields';
import { TargetStrip } from './TargetStrip';

interface Props {
  record: SessionRecord;
  onOpenImage(fileHash: string): void;
}

export function RecordEvidence({ record, onOpenImage }: Props) {
  const countedTargets = listCountedTargets(record);
  const replacedTargets = record.targetImages.filter((target) => !countedTargets.includes(target));
  return (
    <>
      <TargetStrip
        onOpenImage={onOpenImage}
        record={record}
        targets={countedTargets}
        title="Targets"
      />
      <SignatureCards session={record} />
      <TargetStrip
        onOpenImage={onOpenImage}
        record={record}
        targets={replacedTargets}
        title="Replaced, not counted"
      />
      {record.interruptions.length > 0 && (
        <>
          <SectionLabel>Interruptions</SectionLabel>
          <InterruptionList
            interruptions={record.interruptions}
            onOpenPhoto={onOpenImage}
            timeZone={record.timeZone}
          />
        </>
      )}
      <SectionLabel>Details</SectionLabel>
      <RecordFields record={record} />
    </>
  );
}
