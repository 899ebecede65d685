import { buildSealedRecord, buildSignature, hashText } from '../../../dev/builders';
import { createCorrectionDraft } from '../correction';
import { sealContent } from '../seal';

const CORRECTION_ID = '00000000-0000-4000-8000-0000000000e1';

async function buildCorrection() {
  const { record } = await buildSealedRecord();
  const { content } = createCorrectionDraft(record, {
    id: CORRECTION_ID,
    instructor: record.instructor,
    reason: 'Missed a hit',
  });
  return { original: record, content };
}

test('a correction starts from the evidence of its original', async () => {
  const { original, content } = await buildCorrection();

  expect(content).toMatchObject({
    correctedSessionId: original.id,
    targetImages: original.targetImages,
  });
});

test('a correction needs fresh signatures', async () => {
  const { content } = await buildCorrection();

  expect(content.signatures).toEqual([]);
});

test('correcting weeks later does not move the qualification date', async () => {
  const { original, content } = await buildCorrection();
  const signatures = [buildSignature('guard'), buildSignature('trainer')];

  const { record } = await sealContent(
    { ...content, signatures },
    '2027-02-20T15:00:00.000Z',
    hashText,
  );

  expect(record.qualifiedOn).toBe(original.qualifiedOn);
});
