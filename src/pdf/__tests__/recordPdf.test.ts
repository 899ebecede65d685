import type { SessionContent } from '@/domain/record';

import { EMPLOYER_RECORD_STATEMENT, splitHash } from '@/domain/formatting';
import { listRecordFiles } from '@/domain/recordFiles';

import {
  buildCourseSnapshot,
  buildHits,
  buildInterruption,
  buildSessionContent,
  buildSignature,
  buildStage,
  buildTargetImage,
} from '../../../dev/builders';
import { buildInput, exportPageTexts } from './pdfFixtures';

const { guard } = buildSessionContent();

async function exportFirstPageText(content: Partial<SessionContent> = {}) {
  const [firstPageText] = await exportPageTexts(await buildInput(content));
  return firstPageText;
}

async function exportText(content: Partial<SessionContent> = {}) {
  const pageTexts = await exportPageTexts(await buildInput(content));
  return pageTexts.join(' ');
}

describe('page 1', () => {
  it.each([
    ['company', 'Harbor Point Security'],
    ['guard', 'Marcus Bell'],
    ['license', 'Florida license G 1904417 Expires Jun 30, 2030'],
    ['firearm', 'Glock 17, 9 mm Serial BKXT204'],
    ['course and its version', 'Company handgun course Florida, version 1'],
    ['score of a stage', 'Stage 2 7 yards 10 of 10 90 100'],
    ['result', 'Pass · 90.0% 270 of 300 points 70.0% (210 points) to pass'],
    ['due date', 'Requalification due Jan 10, 2028'],
    ['guard signature', 'Guard: Marcus Bell Signed Jan 10, 2027, 10:40 AM “I confirm'],
    ['trainer signature', 'Trainer: Dana Whitfield Signed Jan 10, 2027, 10:40 AM “I confirm'],
    ['employer-record statement', EMPLOYER_RECORD_STATEMENT],
  ])('has the %s', async (_subject, expectedText) => {
    expect(await exportFirstPageText()).toContain(expectedText);
  });

  it('gives times in the time zone of the record', async () => {
    const text = await exportFirstPageText({ timeZone: 'Pacific/Guam' });

    expect(text).toContain('Started Jan 11, 2027, 1:00 AM');
  });

  it('names the lane', async () => {
    expect(await exportFirstPageText({ laneNumber: 4 })).toContain('Lane 4');
  });

  it('says that a license is pending', async () => {
    const text = await exportFirstPageText({
      guard: { ...guard, licenseNo: null, licenseExpiry: null },
    });

    expect(text).toContain('Florida license Pending');
  });

  it('says that a license had expired on the day of the course', async () => {
    const text = await exportFirstPageText({ guard: { ...guard, licenseExpiry: '2027-01-09' } });

    expect(text).toContain('Expired Jan 9, 2027');
  });

  it('names a shared sheet with the distances of its stages', async () => {
    const targetSheets = [
      { label: 'Right target', maxHitCount: 10 },
      { label: 'Left target', maxHitCount: 10 },
    ];
    const stages = [
      buildStage({ order: 1, distanceYards: 3, targetSheets: [] }),
      buildStage({ order: 2, distanceYards: 15, targetSheets }),
    ];

    const text = await exportFirstPageText({ course: buildCourseSnapshot({ stages }) });

    expect(text).toContain('Stages 1–2, left target 3 yards to 15 yards');
  });
});

describe('a terminated session', () => {
  const content: Partial<SessionContent> = {
    termination: { type: 'disqualified', reason: 'Muzzle crossed the firing line.' },
    targetImages: [buildTargetImage()],
    signatures: [buildSignature('trainer')],
  };

  it.each([
    ['gives the reason', 'Session ended early: Disqualified Muzzle crossed the firing line.'],
    ['says that the guard did not sign', 'The guard did not sign.'],
    ['marks the stages that were not fired', 'Stage 2 7 yards Not scored'],
    ['has no due date', 'Requalification due None: did not qualify'],
  ])('%s', async (_behavior, expectedText) => {
    expect(await exportFirstPageText(content)).toContain(expectedText);
  });
});

describe('the evidence pages', () => {
  it('describe an alibi', async () => {
    const interruptions = [buildInterruption({ alibi: { stringNumber: 2, roundCount: 1 } })];

    expect(await exportText({ interruptions })).toContain('Alibi: 1 round in string 2');
  });

  it('keep a superseded photo and say that it does not count', async () => {
    const supersededTarget = buildTargetImage({ hits: buildHits([7, 7]) });
    const text = await exportText({
      targetImages: [supersededTarget, ...buildSessionContent().targetImages],
      interruptions: [
        buildInterruption({ refire: true, supersededTargetIds: [supersededTarget.id] }),
      ],
    });

    expect(text).toContain('Superseded by a re-fire (Malfunction): 14 points not counted');
  });

  it('tally the hits of a target by value', async () => {
    expect(await exportText()).toContain('10 hits: 4 × 10, 3 × 9, 2 × 8, 1 × 7');
  });

  it('print the remarks', async () => {
    expect(await exportText({ remarks: 'Coached on grip.' })).toContain('Coached on grip.');
  });

  it('list the hash of every file', async () => {
    const input = await buildInput();

    const text = (await exportPageTexts(input)).join(' ');

    for (const { label, hash } of listRecordFiles(input.record)) {
      expect(text).toContain(`${label} ${splitHash(hash).join(' ')}`);
    }
  });
});

it('puts the seal hash and the page number on every page', async () => {
  const input = await buildInput();

  const pageTexts = await exportPageTexts(input);

  const footer = `Seal hash ${splitHash(input.sealHash).join(' ')} Page`;
  expect(pageTexts).toEqual(
    pageTexts.map((_text, index) =>
      expect.stringContaining(`${footer} ${index + 1} of ${pageTexts.length}`),
    ),
  );
});
