import { buildInput, exportPageTexts } from './pdfFixtures';

const OTHER_SESSION_ID = '00000000-0000-4000-8000-0000000000e0';
const MISSING_IMAGE_TEXT = 'Image not shown';

const rejectRead = () => Promise.reject(new Error('ENOENT'));

describe('a voided record', () => {
  const voided = { at: '2027-01-12T17:00:00.000Z', byName: 'Priya Rao', reason: 'Wrong guard.' };
  const status = { voided, correctedBySessionId: null };

  it('is marked on every page', async () => {
    const pageTexts = await exportPageTexts(await buildInput({}, { status }));

    expect(pageTexts.filter((text) => !text.includes('VOIDED'))).toEqual([]);
  });

  it('says who voided it, when and why', async () => {
    const [text] = await exportPageTexts(await buildInput({}, { status }));

    expect(text).toContain('Voided by Priya Rao on Jan 12, 2027, 12:00 PM Wrong guard.');
  });

  it('has no due date', async () => {
    const [text] = await exportPageTexts(await buildInput({}, { status }));

    expect(text).not.toContain('Jan 10, 2028');
  });
});

describe('corrections', () => {
  it('names the record that corrects this one', async () => {
    const status = { voided: null, correctedBySessionId: OTHER_SESSION_ID };

    const [text] = await exportPageTexts(await buildInput({}, { status }));

    expect(text).toContain(`Corrected by record ${OTHER_SESSION_ID}`);
  });

  it('names the record that this one corrects, with the reason', async () => {
    const content = { correctedSessionId: OTHER_SESSION_ID, correctionReason: 'Wrong serial.' };

    const [text] = await exportPageTexts(await buildInput(content));

    expect(text).toContain(`Corrects record ${OTHER_SESSION_ID} Wrong serial.`);
  });
});

it('shows a due date that an admin changed beside the original', async () => {
  const status = { voided: null, correctedBySessionId: null, adjustedRequalDue: '2027-06-30' };

  const [text] = await exportPageTexts(await buildInput({}, { status }));

  expect(text).toContain('Jun 30, 2027 Changed by an admin from Jan 10, 2028');
});

describe('a modified record', () => {
  const verification = { status: 'modified', difference: 'record' } as const;

  it('is marked on every page', async () => {
    const pageTexts = await exportPageTexts(await buildInput({}, { verification }));

    expect(pageTexts.filter((text) => !text.includes('MODIFIED'))).toEqual([]);
  });

  it('is never called intact', async () => {
    const pageTexts = await exportPageTexts(await buildInput({}, { verification }));

    expect(pageTexts.join(' ')).not.toMatch(/intact/i);
  });

  it('exports with a placeholder for a file that cannot be read', async () => {
    const input = await buildInput({}, { verification });

    const [text] = await exportPageTexts(input, { resizeImage: rejectRead });

    expect(text).toContain(MISSING_IMAGE_TEXT);
  });

  it('leaves out an image that does not match the seal', async () => {
    const input = await buildInput();
    const files = input.record.signatures.map(({ pngHash }) => ({ hash: pngHash, label: 'File' }));

    const [text] = await exportPageTexts({
      ...input,
      verification: { status: 'modified', difference: 'files', files },
    });

    expect(text).toContain(MISSING_IMAGE_TEXT);
  });
});

it('rejects when a file of an intact record cannot be read', async () => {
  const input = await buildInput();

  await expect(exportPageTexts(input, { resizeImage: rejectRead })).rejects.toThrow('ENOENT');
});
