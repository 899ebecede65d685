import type { Interruption, SessionRecord } from '@/domain/record';
import type { EvidenceImages } from '../evidenceImages';
import type { Flow } from '../layout/flow';

import { formatDateTime, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { formatRefire } from '@/domain/interruptions';

import { createEvidenceImage } from '../evidenceImages';
import { createRow, createStack } from '../layout/boxes';
import { createBlock, createParagraph, createSection } from '../layout/flow';
import { GAP, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

const PHOTO_SIDE = 150;

function describeInterruption(interruption: Interruption, timeZone: string): string {
  const facts = [formatDateTime(interruption.at, timeZone), formatRefire(interruption)];
  return facts.filter(Boolean).join(' · ');
}

function createInterruption(
  interruption: Interruption,
  timeZone: string,
  images: EvidenceImages,
): Flow[] {
  const { stageOrder, type, note, photoHash } = interruption;
  const heading = createStack(
    [
      createText(`Stage ${stageOrder} · ${INTERRUPTION_TYPE_LABELS[type]}`, textStyles.strong),
      createText(describeInterruption(interruption, timeZone), textStyles.caption),
    ],
    0,
  );
  const flows = [createBlock(heading, { marginTop: GAP.item, keepWithNext: note !== '' })];
  if (note) flows.push(createParagraph(note));
  if (photoHash) {
    const photo = createEvidenceImage(images, photoHash, PHOTO_SIDE);
    const caption = createText(`Stage ${stageOrder} interruption photo`, textStyles.caption);
    const row = createRow([{ element: photo, width: PHOTO_SIDE }, { element: caption }], 'center');
    flows.push(createBlock(row, { marginTop: GAP.item }));
  }
  return flows;
}

export function createInterruptionsSection(record: SessionRecord, images: EvidenceImages): Flow[] {
  const entries = record.interruptions.flatMap((interruption) =>
    createInterruption(interruption, record.timeZone, images),
  );
  return createSection(
    'Interruptions and alibis',
    entries.length > 0 ? entries : [createParagraph('None were logged.')],
  );
}
