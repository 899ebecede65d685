import { EMPLOYER_RECORD_STATEMENT } from '@/domain/formatting';

import {
  buildCourseSnapshot,
  buildInterruption,
  buildSessionContent,
  buildStage,
} from '../../../dev/builders';
import { PAGE } from '../layout/styles';
import { appendEllipsis, wrapWords } from '../layout/wrapText';
import { buildRecordPdf } from '../recordPdf';
import { buildInput, exportPageTexts, extractLines, resources } from './pdfFixtures';

const { guard } = buildSessionContent();

describe('wrapWords', () => {
  const measureWidth = (text: string) => [...text].length;

  it('breaks lines between words', () => {
    expect(wrapWords(['one', 'two', 'three'], 7, measureWidth)).toEqual(['one two', 'three']);
  });

  it('splits a word that is wider than a line', () => {
    expect(wrapWords(['abcdefgh'], 3, measureWidth)).toEqual(['abc', 'def', 'gh']);
  });

  it('keeps a truncated line within the width', () => {
    expect(appendEllipsis('abcde', 5, measureWidth)).toBe('abcd…');
  });
});

describe('characters', () => {
  async function exportName(fullName: string) {
    const [text] = await exportPageTexts(await buildInput({ guard: { ...guard, fullName } }));
    return text;
  }

  it('prints accented letters', async () => {
    expect(await exportName('Nguyễn Łukasz O’Brien')).toContain('Nguyễn Łukasz O’Brien');
  });

  it('composes letters that were typed with combining marks', async () => {
    expect(await exportName('Jose\u0301 Ruiz')).toContain('Jos\u00E9 Ruiz');
  });

  it('prints a box for each character that the font lacks', async () => {
    expect(await exportName('Wei 王伟 🎯\uFE0F')).toContain('Wei □□ □ ');
  });

  it('explains the box in the footer', async () => {
    expect(await exportName('王伟')).toContain('□ is a character that this font lacks');
  });
});

describe('long content', () => {
  const noteLines = Array.from({ length: 200 }, (_item, index) => `line${index}`);
  const interruptions = [buildInterruption({ note: noteLines.join('\n') })];
  const stages = Array.from({ length: 30 }, (_item, index) => buildStage({ order: index + 1 }));

  it('continues a note on the following pages without losing a line', async () => {
    const pageTexts = await exportPageTexts(await buildInput({ interruptions }));

    expect(pageTexts.join(' ').match(/line\d+/g)).toEqual(noteLines);
  });

  it('keeps a note above the footer', async () => {
    const pdf = await buildRecordPdf(await buildInput({ interruptions }), resources);

    const lines = (await extractLines(pdf)).flat().filter((line) => line.text.startsWith('line'));

    expect(Math.max(...lines.map((line) => line.top))).toBeLessThan(PAGE.contentBottom);
  });

  it('keeps the signatures on page 1 when the scores do not fit', async () => {
    const input = await buildInput({ course: buildCourseSnapshot({ stages }) });

    const [text] = await exportPageTexts(input);

    expect(text).toContain(EMPLOYER_RECORD_STATEMENT);
  });

  it('says on page 1 that the scores continue', async () => {
    const input = await buildInput({ course: buildCourseSnapshot({ stages }) });

    const [text] = await exportPageTexts(input);

    expect(text).toContain('Continued on page 2');
  });

  it('repeats the header of a table that continues on the next page', async () => {
    const input = await buildInput({ course: buildCourseSnapshot({ stages }) });

    const [, text] = await exportPageTexts(input);

    expect(text).toMatch(/^Target Distance Hits Points Possible Stage/);
  });
});

it('fits two portrait targets on the page of their heading', async () => {
  // The note fills page 2, so that the targets start on a page of their own.
  const interruptions = [buildInterruption({ note: 'line\n'.repeat(30) })];

  const pageTexts = await exportPageTexts(await buildInput({ interruptions }));

  expect(pageTexts[2]).toMatch(/^Targets Stage 1 .* Stage 2 /);
});
