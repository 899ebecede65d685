import type { ReactElement } from 'react';
import type { SessionRecord, Signer } from '@/domain/record';

import { Text } from '@mantine/core';

import { formatDateTime, SIGNER_LABELS } from '@/domain/formatting';
import { Detail } from '~/components/atoms';
import { Card } from '~/components/molecules';

import { EvidenceImage } from './EvidenceImage';
import classes from './records.module.css';

function SignatureEntry({
  record,
  signer,
}: {
  record: SessionRecord;
  signer: Signer;
}): ReactElement {
  const signature = record.signatures.find((candidate) => candidate.signer === signer);
  if (!signature) return <div className={classes.entry}>The {signer} did not sign.</div>;
  const label = SIGNER_LABELS[signer];
  return (
    <div className={classes.entry}>
      <EvidenceImage
        hash={signature.pngHash}
        size="large"
        alt={`${label} signature`}
        className={classes.signature}
      />
      <div>
        <Text fz="inherit" fw={600}>
          {signature.name}
        </Text>
        <Detail>
          {label} · {formatDateTime(signature.signedAt, record.timeZone)}
        </Detail>
      </div>
      <Text size="sm">“{signature.attestationText}”</Text>
    </div>
  );
}

export function SignaturesCard({ record }: { record: SessionRecord }): ReactElement {
  return (
    <Card title="Signatures">
      <SignatureEntry record={record} signer="guard" />
      <SignatureEntry record={record} signer="trainer" />
    </Card>
  );
}
