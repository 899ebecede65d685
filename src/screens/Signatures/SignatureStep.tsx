import type { View } from 'react-native';
import type { Draft } from '@/domain/draft';
import type { Signer } from '@/domain/record';
import type { Stroke } from '@/domain/signatureStrokes';

import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';

import { spacing } from '@/assets/theme';
import { Button, Column, ProgressSegments, Text } from '@/components/atoms';
import { ButtonRow, LaneHeading } from '@/components/molecules';
import { OfflinePill, ResultCard } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatShooter } from '@/domain/firingLine';
import { SIGNER_LABELS } from '@/domain/formatting';
import { isSignature } from '@/domain/signatureStrokes';
import { createAttestationText, getSignerName } from '@/domain/signing';
import { useSignatureCapture } from '@/hooks/session/useSignatureCapture';

import { SignaturePad } from './SignaturePad';

interface Props {
  draft: Draft;
  signer: Signer;
  /** Called once the signature is saved, or skipped. */
  onDone(): void;
}

export function SignatureStep({ draft, signer, onDone }: Props) {
  const { content } = draft;
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const paperRef = useRef<View>(null);
  const saveSignature = useSignatureCapture(draft, signer);
  const isGuard = signer === 'guard';

  async function acceptSignature(): Promise<void> {
    if (paperRef.current && (await saveSignature(paperRef.current))) onDone();
  }

  return (
    <Screen
      footer={
        <>
          <SignaturePad paperRef={paperRef} setStrokes={setStrokes} strokes={strokes} />
          <ButtonRow>
            <Button
              icon={Eraser}
              isDisabled={strokes.length === 0}
              label="Clear"
              onPress={() => setStrokes([])}
              variant="secondary"
            />
            <Button
              icon={Check}
              isDisabled={!isSignature(strokes)}
              label="Accept"
              onPress={acceptSignature}
            />
          </ButtonRow>
        </>
      }
      status={<OfflinePill />}
      subtitle={formatShooter(content)}
      title={`${SIGNER_LABELS[signer]} signature`}
    >
      <ProgressSegments filledCount={isGuard ? 1 : 2} totalCount={2} />
      <Column gap={spacing.tight}>
        <Text variant="headline">{getSignerName(content, signer)}</Text>
        <Text variant="instruction">{createAttestationText(content, signer)}</Text>
      </Column>
      {isGuard && content.termination && (
        <Button label="The guard does not sign" onPress={onDone} variant="link" />
      )}
      {!isGuard && <LaneHeading session={content} />}
      <ResultCard session={content} />
    </Screen>
  );
}
