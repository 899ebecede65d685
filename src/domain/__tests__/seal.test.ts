import { buildSealedRecord, buildTargetImage, computeSha256 } from '../../../dev/builders';
import sealedRecord from '../../../test-cases/sealed-record.json';
import { sessionRecordSchema } from '../record';
import { computeRequalDue, serializeRecord } from '../seal';

test('the shared record hashes to its seal', () => {
  const record = sessionRecordSchema.parse(sealedRecord.record);

  expect(computeSha256(serializeRecord(record))).toBe(sealedRecord.sealHash);
});

test('a session with a blocker is not sealed', async () => {
  await expect(buildSealedRecord({ signatures: [] })).rejects.toThrow('signature_missing');
});

test('sealing days later does not move the qualification date', async () => {
  const targetImages = [1, 2, 3].map((stageOrder) =>
    buildTargetImage({ stageOrder, capturedAt: '2027-01-11T09:30:00.000Z' }),
  );

  const { record } = await buildSealedRecord(
    { targetImages, timeZone: 'Pacific/Honolulu' },
    '2027-01-14T20:00:00.000Z',
  );

  expect(record.qualifiedOn).toBe('2027-01-10');
});

test('a session that ended before any photo is dated by its start', async () => {
  const { record } = await buildSealedRecord({
    startedAt: '2027-02-03T15:00:00.000Z',
    targetImages: [],
    termination: { type: 'withdrawn', reason: 'Felt unwell' },
  });

  expect(record.qualifiedOn).toBe('2027-02-03');
});

test('a fail has no requalification date', async () => {
  const { record } = await buildSealedRecord({
    termination: { type: 'disqualified', reason: 'Unsafe draw' },
  });

  expect(computeRequalDue(record)).toBeNull();
});
