import type { Signer } from '@/domain/record';
import type { ScreenProps } from '@/navigation/routes';

import { useState } from 'react';

import { findSignature } from '@/domain/signing';
import { useDrafts } from '@/hooks/session/useDrafts';

import { SignatureStep } from './SignatureStep';

/** Collects the missing signatures, the guard's first, and ends on Review. */
export function SignaturesScreen({ navigation, route }: ScreenProps<'Signatures'>) {
  const { sessionId } = route.params;
  const [draft] = useDrafts([sessionId]);
  const [signer, setSigner] = useState<Signer>(
    draft && findSignature(draft.content, 'guard') ? 'trainer' : 'guard',
  );
  if (!draft) return null;

  const finishStep = (): void => {
    if (signer === 'guard' && !findSignature(draft.content, 'trainer')) setSigner('trainer');
    else navigation.popTo('Review', { sessionId });
  };

  return <SignatureStep draft={draft} key={signer} onDone={finishStep} signer={signer} />;
}
