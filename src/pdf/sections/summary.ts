import type { SessionRecord } from '@/domain/record';
import type { Element } from '../layout/boxes';
import type { Flow } from '../layout/flow';
import type { RecordPdfInput } from '../types';

import { getToneColors, lightColors } from '@/assets/theme/colors';
import {
  FIREARM_TYPE_LABELS,
  formatDate,
  formatDateTime,
  formatFirearm,
  formatPercent,
  RESULT_LABELS,
} from '@/domain/formatting';
import { isLicenseExpired } from '@/domain/requalification';
import { computePassingScore } from '@/domain/scoring';
import { computeRequalDue } from '@/domain/seal';
import { getStateName } from '@/domain/states';

import { createEqualColumns, createPanel, createRow, createStack } from '../layout/boxes';
import { createBlock } from '../layout/flow';
import { GAP, textStyles } from '../layout/styles';
import { createField, createText } from '../layout/text';
import { listStamps } from './pageFrame';

const RESULT_PANEL_WIDTH = 190;
const MAX_HEADLINE_LENGTH = 30;

function createResultPanel(input: RecordPdfInput): Element {
  const { result, percent, totalScore, course } = input.record;
  const resultTone = result === 'pass' ? 'success' : 'error';
  // A voided, corrected or modified pass must not look like a valid one.
  const tone = listStamps(input).length > 0 ? 'neutral' : resultTone;
  const { content, container } = getToneColors(lightColors, tone);
  const threshold = `${formatPercent(course.passPercent)} (${computePassingScore(course)} points)`;
  const lines = [
    createText(`${RESULT_LABELS[result]} · ${formatPercent(percent)}`, {
      ...textStyles.figure,
      color: content,
    }),
    createText(`${totalScore} of ${course.maxScore} points`, textStyles.strong),
    createText(`${threshold} to pass`, textStyles.caption),
  ];
  return createPanel(createStack(lines, 0), container, GAP.column);
}

export function createTitle(input: RecordPdfInput): Flow {
  const { guard, company } = input.record;
  const isLongName = guard.fullName.length > MAX_HEADLINE_LENGTH;
  const guardSummary = createStack([
    createText('Guard', textStyles.caption),
    createText(guard.fullName, isLongName ? textStyles.compactHeadline : textStyles.headline),
    createText(`Employee no. ${guard.employeeNo} · Employer: ${company.name}`),
  ]);
  const resultColumn = { element: createResultPanel(input), width: RESULT_PANEL_WIDTH };
  return createBlock(createRow([{ element: guardSummary }, resultColumn], 'center'));
}

function describeLicense({ guard, qualifiedOn }: SessionRecord): string[] {
  if (guard.licenseNo === null) return ['Pending'];
  if (guard.licenseExpiry === null) return [guard.licenseNo];
  const verb = isLicenseExpired(guard.licenseExpiry, qualifiedOn) ? 'Expired' : 'Expires';
  return [guard.licenseNo, `${verb} ${formatDate(guard.licenseExpiry)}`];
}

function describeRequalDue({ record, status }: RecordPdfInput): string[] {
  if (status.voided) return ['None: record voided'];
  if (status.correctedBySessionId) return ['See the correcting record'];
  const requalDue = computeRequalDue(record);
  if (requalDue === null) return ['None: did not qualify'];
  const { adjustedRequalDue } = status;
  return adjustedRequalDue && adjustedRequalDue !== requalDue
    ? [formatDate(adjustedRequalDue), `Changed by an admin from ${formatDate(requalDue)}`]
    : [formatDate(requalDue)];
}

export function createDetails(input: RecordPdfInput): Flow[] {
  const { record } = input;
  const { course, firearm, guard, instructor, laneNumber, timeZone } = record;
  const firearmType = FIREARM_TYPE_LABELS[course.firearmType];
  const rows = [
    [
      createField(`${getStateName(guard.licenseState)} license`, ...describeLicense(record)),
      createField(
        record.result === 'pass' ? 'Qualified on' : 'Fired on',
        formatDate(record.qualifiedOn),
      ),
      createField('Requalification due', ...describeRequalDue(input)),
    ],
    [
      createField(
        'Course',
        course.name,
        `${getStateName(course.state)}, version ${course.version}`,
      ),
      createField(firearmType, formatFirearm(firearm), `Serial ${firearm.serial}`),
      createField(
        'Instructor',
        instructor.displayName,
        instructor.instructorCertNo && `Certificate ${instructor.instructorCertNo}`,
      ),
    ],
    [
      createField('Range', record.location, laneNumber === null ? '' : `Lane ${laneNumber}`),
      createField('Started', formatDateTime(record.startedAt, timeZone)),
      createField('Sealed', formatDateTime(record.sealedAt, timeZone)),
    ],
  ];
  return rows.map((fields, index) =>
    createBlock(createEqualColumns(fields), { marginTop: index === 0 ? GAP.section : GAP.item }),
  );
}
