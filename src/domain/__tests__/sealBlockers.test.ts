import {
  buildHits,
  buildSessionContent,
  buildSignature,
  buildTargetImage,
} from '../../../dev/builders';
import blockerCases from '../../../test-cases/seal-blockers.json';
import sealedRecord from '../../../test-cases/sealed-record.json';
import { sessionRecordSchema } from '../record';
import { formatSealBlocker, listSealBlockers } from '../sealBlockers';

test.each(blockerCases)(
  '$name has blockers $blockerCodes',
  ({ targetIndexes, signers, changes, blockerCodes }) => {
    const { record } = sealedRecord;
    const indexes: number[] = targetIndexes;
    const session = sessionRecordSchema.parse({
      ...record,
      targetImages: indexes.map((index) => record.targetImages[index]),
      signatures: record.signatures.filter(({ signer }) => signers.includes(signer)),
      ...changes,
    });

    expect(listSealBlockers(session).map((blocker) => blocker.code)).toEqual(blockerCodes);
  },
);

test.each([
  { name: 'more hits than rounds', values: Array.from({ length: 11 }, () => 10) },
  { name: 'a value that no ring has', values: [6] },
])('$name blocks the seal', ({ values }) => {
  const session = buildSessionContent();
  session.targetImages.push(buildTargetImage({ hits: buildHits(values) }));

  expect(listSealBlockers(session)).toMatchObject([{ code: 'hits_invalid' }]);
});

test('a missing guard signature is named', () => {
  const blockers = listSealBlockers(
    buildSessionContent({ signatures: [buildSignature('trainer')] }),
  );

  expect(blockers.map((blocker) => formatSealBlocker(blocker))).toEqual([
    'Guard signature missing',
  ]);
});
