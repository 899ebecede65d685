import { buildSealedRecord, buildSessionContent } from '../../../dev/builders';
import { getRecordPdfFileName } from '../fileName';

it.each([
  ['folds accents', 'Nguyễn O’Brien', 'qualification-nguyen-obrien-2027-01-10-9f2c41ab.pdf'],
  ['drops path and header syntax', '../a/"b"\r\n', 'qualification-a-b-2027-01-10-9f2c41ab.pdf'],
  ['omits a name with no Latin letters', '王伟', 'qualification-2027-01-10-9f2c41ab.pdf'],
  [
    'shortens a long name',
    'a'.repeat(200),
    `qualification-${'a'.repeat(40)}-2027-01-10-9f2c41ab.pdf`,
  ],
])('getRecordPdfFileName %s', async (_behavior, fullName, expectedFileName) => {
  const { record } = await buildSealedRecord({
    id: '9f2c41ab-0000-4000-8000-000000000000',
    guard: { ...buildSessionContent().guard, fullName },
  });

  expect(getRecordPdfFileName(record)).toBe(expectedFileName);
});
