import type { SessionRecord, Signer } from '@/domain/record';
import type { EvidenceImages } from '../evidenceImages';
import type { Element } from '../layout/boxes';

import { lightColors } from '@/assets/theme/colors';
import { EMPLOYER_RECORD_STATEMENT, formatDateTime, SIGNER_LABELS } from '@/domain/formatting';
import { findSignature } from '@/domain/signing';

import { createEvidenceImage } from '../evidenceImages';
import {
  createEqualColumns,
  createFixedHeight,
  createPanel,
  createRule,
  createStack,
} from '../layout/boxes';
import { GAP, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

const SIGNATURE_HEIGHT = 52;

function createSignature(record: SessionRecord, signer: Signer, images: EvidenceImages): Element {
  const signature = findSignature(record, signer);
  const label = SIGNER_LABELS[signer];
  const signatureLine = createRule(lightColors.textSecondary);
  if (!signature) {
    const message = createText(`The ${signer} did not sign.`);
    return createStack([
      createFixedHeight(message, SIGNATURE_HEIGHT),
      signatureLine,
      createText(label, textStyles.strong),
    ]);
  }
  const image = createEvidenceImage(images, signature.pngHash, SIGNATURE_HEIGHT);
  return createStack([
    createFixedHeight(image, SIGNATURE_HEIGHT),
    signatureLine,
    createText(`${label}: ${signature.name}`, textStyles.strong),
    createText(`Signed ${formatDateTime(signature.signedAt, record.timeZone)}`, textStyles.caption),
    createText(`“${signature.attestationText}”`, {
      ...textStyles.caption,
      color: lightColors.textPrimary,
    }),
  ]);
}

/** Both signatures and the employer-record statement. */
export function createSignatures(record: SessionRecord, images: EvidenceImages): Element {
  const statement = createText(EMPLOYER_RECORD_STATEMENT, { ...textStyles.body, align: 'center' });
  return createStack(
    [
      createText('Signatures', textStyles.heading),
      createEqualColumns([
        createSignature(record, 'guard', images),
        createSignature(record, 'trainer', images),
      ]),
      createPanel(statement, lightColors.background),
    ],
    GAP.item,
  );
}
