const ELLIPSIS = '…';

type MeasureWidth = (text: string) => number;

/** Splits a word that is wider than `maxWidth` into parts that fit. */
function splitWord(word: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  const parts: string[] = [];
  let part = '';
  for (const character of word) {
    if (part !== '' && measureWidth(part + character) > maxWidth) {
      parts.push(part);
      part = '';
    }
    part += character;
  }
  return [...parts, part];
}

/** Returns at least one line. */
export function wrapWords(words: string[], maxWidth: number, measureWidth: MeasureWidth): string[] {
  const parts = words.flatMap((word) =>
    measureWidth(word) > maxWidth ? splitWord(word, maxWidth, measureWidth) : word,
  );
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const extendedLine = line === '' ? part : `${line} ${part}`;
    const isOverflowing = line !== '' && measureWidth(extendedLine) > maxWidth;
    if (isOverflowing) lines.push(line);
    line = isOverflowing ? part : extendedLine;
  }
  return [...lines, line];
}

/** Ends `line` with an ellipsis, and shortens it as needed to stay within `maxWidth`. */
export function appendEllipsis(line: string, maxWidth: number, measureWidth: MeasureWidth): string {
  const [start = ''] = splitWord(line, maxWidth - measureWidth(ELLIPSIS), measureWidth);
  return start.trimEnd() + ELLIPSIS;
}
