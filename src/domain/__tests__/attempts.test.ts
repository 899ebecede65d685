import type { RecordSummary } from '../recordSummary';

import { buildSealedRecord } from '../../../dev/builders';
import { numberAttempts } from '../attempts';
import { summarizeRecord } from '../recordSummary';

async function listAttemptNumbers(...records: Partial<RecordSummary>[]) {
  const summary = summarizeRecord(await buildSealedRecord());
  const summaries = records.map((fields, index) => ({ ...summary, id: String(index), ...fields }));
  return [...numberAttempts(summaries).values()];
}

test('a second record of the same guard, course and day is attempt 2', async () => {
  expect(await listAttemptNumbers({}, {})).toEqual([1, 2]);
});

test.each([{ guardId: 'other' }, { courseId: 'other' }, { qualifiedOn: '2027-01-11' }])(
  'a record with %j starts at 1',
  async (fields) => {
    expect(await listAttemptNumbers({}, fields)).toEqual([1, 1]);
  },
);

test('a correction keeps the number of its original', async () => {
  expect(await listAttemptNumbers({}, {}, { correctedSessionId: '0' })).toEqual([1, 2, 1]);
});
