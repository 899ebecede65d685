import type { Tone } from '@/assets/theme/colors';
import type { Flow } from '../layout/flow';
import type { RecordPdfInput } from '../types';

import { getToneColors, lightColors } from '@/assets/theme/colors';
import { formatDateTime, TERMINATION_LABELS } from '@/domain/formatting';

import { createPanel, createStack } from '../layout/boxes';
import { createBlock, createParagraph, createSection } from '../layout/flow';
import { GAP, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

interface Notice {
  tone: Tone;
  title: string;
  detail: string;
}

function listNotices({ record, status, verification }: RecordPdfInput): Notice[] {
  const notices: Notice[] = [];
  if (verification.status === 'modified') {
    const detail =
      verification.difference === 'record'
        ? 'The content no longer matches the seal hash. Do not rely on this copy.'
        : `Missing or changed files: ${verification.files.map((file) => file.label).join('; ')}.`;
    notices.push({ tone: 'error', title: 'Modified after sealing', detail });
  }
  if (status.voided) {
    const { at, byName, reason } = status.voided;
    const title = `Voided by ${byName} on ${formatDateTime(at, record.timeZone)}`;
    notices.push({ tone: 'error', title, detail: reason });
  }
  if (status.correctedBySessionId) {
    const title = `Corrected by record ${status.correctedBySessionId}`;
    notices.push({ tone: 'warning', title, detail: 'That record replaces this one.' });
  }
  if (record.termination) {
    const title = `Session ended early: ${TERMINATION_LABELS[record.termination.type]}`;
    notices.push({ tone: 'error', title, detail: record.termination.reason });
  }
  if (record.correctedSessionId) {
    const title = `Corrects record ${record.correctedSessionId}`;
    notices.push({ tone: 'neutral', title, detail: record.correctionReason ?? '' });
  }
  return notices;
}

/** Each banner shows one line of its detail. `createNotesSection` prints the whole text. */
export function createNoticeBanners(input: RecordPdfInput): Flow[] {
  return listNotices(input).map(({ tone, title, detail }) => {
    const { content, container } = getToneColors(lightColors, tone);
    const lines = [
      createText(title, { ...textStyles.strong, color: content }, 1),
      createText(detail, textStyles.body, 1),
    ];
    return createBlock(createPanel(createStack(lines, 0), container), { marginTop: GAP.item });
  });
}

export function createNotesSection(input: RecordPdfInput): Flow[] {
  const { remarks } = input.record;
  const notes = [
    ...listNotices(input),
    ...(remarks ? [{ title: 'Instructor’s remarks', detail: remarks }] : []),
  ];
  return createSection(
    'Notes',
    notes.flatMap(({ title, detail }) => [
      createBlock(createText(title, textStyles.strong), {
        marginTop: GAP.item,
        keepWithNext: true,
      }),
      createParagraph(detail),
    ]),
  );
}
