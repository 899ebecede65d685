import type { SessionRecord } from '@/domain/record';
import type { TargetImage } from '@/domain/target';
import type { EvidenceImages } from '../evidenceImages';
import type { Element } from '../layout/boxes';
import type { Flow } from '../layout/flow';

import { lightColors } from '@/assets/theme/colors';
import { findCountedTarget, formatSheetName, getSheet } from '@/domain/sheets';
import { describeScoring, describeTargetScore, listTargetsBySheet } from '@/domain/targetSummary';

import { createEvidenceImage } from '../evidenceImages';
import { createEqualColumns, createPanel, createRow, createStack } from '../layout/boxes';
import { createBlock, createParagraph, createSection } from '../layout/flow';
import { GAP, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

/** Two portrait targets fit on a page with the heading. */
const MAX_PHOTO_HEIGHT = 240;
const SHEET_NAME_WIDTH = 180;

function createScore(record: SessionRecord, target: TargetImage): Element {
  const style = { ...textStyles.strong, align: 'right' } as const;
  const isCounted = findCountedTarget(record, target) === target;
  return createText(
    describeTargetScore(record, target),
    isCounted ? style : { ...style, color: lightColors.warning },
  );
}

function createPhoto(images: EvidenceImages, fileHash: string, label: string): Element {
  const photo = createEvidenceImage(images, fileHash, MAX_PHOTO_HEIGHT);
  const caption = createText(label, { ...textStyles.caption, align: 'center' });
  return createPanel(createStack([photo, caption], 2 * GAP.line), lightColors.background);
}

function createTarget(record: SessionRecord, target: TargetImage, images: EvidenceImages): Flow[] {
  const name = createText(formatSheetName(getSheet(record.course, target)), textStyles.strong);
  const content = createStack([
    createRow([
      { element: name, width: SHEET_NAME_WIDTH },
      { element: createScore(record, target) },
    ]),
    createText(describeScoring(target, record.timeZone), textStyles.caption),
    createEqualColumns([
      createPhoto(images, target.rawHash, 'Raw photo'),
      createPhoto(images, target.annotatedHash, 'Scored image'),
    ]),
  ]);
  const flows = [createBlock(content, { marginTop: GAP.column })];
  if (target.replacementReason) {
    flows.push(createParagraph(`Replaced an earlier photo: ${target.replacementReason}`));
  }
  return flows;
}

export function createTargetsSection(record: SessionRecord, images: EvidenceImages): Flow[] {
  return createSection(
    'Targets',
    listTargetsBySheet(record).flatMap((target) => createTarget(record, target, images)),
  );
}
