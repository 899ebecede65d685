import type { SessionRecord } from '@/domain/record';
import type { TargetImage } from '@/domain/target';
import type { EvidenceImages } from '../evidenceImages';
import type { Element } from '../layout/boxes';
import type { Flow } from '../layout/flow';

import { lightColors } from '@/assets/theme/colors';
import { formatCount, formatDateTime, INTERRUPTION_TYPE_LABELS } from '@/domain/formatting';
import { computeSheetMaxScore } from '@/domain/scoring';
import {
  findCountedTarget,
  findSupersedingRefire,
  formatSheetName,
  getSheet,
  isSameSheet,
  listSheets,
} from '@/domain/sheets';

import { createEvidenceImage } from '../evidenceImages';
import { createEqualColumns, createPanel, createRow, createStack } from '../layout/boxes';
import { createBlock, createParagraph, createSection } from '../layout/flow';
import { GAP, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

/** Two targets fit on a page. */
const MAX_PHOTO_HEIGHT = 256;
const SHEET_NAME_WIDTH = 180;

/** Returns "7 × 5, 3 × 4": the number of hits of each value, highest value first. */
function formatHitTally({ hits }: TargetImage): string {
  const values = [...new Set(hits.map((hit) => hit.value))].sort((first, second) => second - first);
  return values
    .map((value) => `${hits.filter((hit) => hit.value === value).length} × ${value}`)
    .join(', ');
}

function describeScoring(target: TargetImage, timeZone: string): string {
  const { hits, excludedHoles } = target;
  const counts = [
    [hits.filter((hit) => hit.inputMethod === 'manual').length, 'hit', 'marked by hand'],
    [hits.filter((hit) => hit.isValueOverridden).length, 'value', 'set by the instructor'],
    [excludedHoles.length, 'hole', 'not scored'],
  ] as const;
  return [
    `Photographed ${formatDateTime(target.capturedAt, timeZone)}`,
    `${formatCount(hits.length, 'hit')}${hits.length > 0 ? `: ${formatHitTally(target)}` : ''}`,
    ...(target.manual ? ['Rings placed by hand'] : []),
    ...counts
      .filter(([count]) => count > 0)
      .map(([count, noun, suffix]) => `${formatCount(count, noun)} ${suffix}`),
  ].join(' · ');
}

function createScore(record: SessionRecord, target: TargetImage): Element {
  const style = { ...textStyles.strong, align: 'right' } as const;
  if (findCountedTarget(record, target) === target) {
    const maxScore = computeSheetMaxScore(getSheet(record.course, target));
    return createText(`${target.score} of ${maxScore} points`, style);
  }
  const refire = findSupersedingRefire(record, target);
  const cause = refire ? ` by a re-fire (${INTERRUPTION_TYPE_LABELS[refire.type]})` : '';
  return createText(`Superseded${cause}: ${formatCount(target.score, 'point')} not counted`, {
    ...style,
    color: lightColors.warning,
  });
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
  const targets = listSheets(record.course).flatMap((sheet) =>
    record.targetImages.filter((target) => isSameSheet(target, sheet)),
  );
  return createSection(
    'Targets',
    targets.flatMap((target) => createTarget(record, target, images)),
  );
}
