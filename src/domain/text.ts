const COMBINING_MARKS = /[\u0300-\u036F]/g;
const APOSTROPHES = /['‘’ʻ]/g;
// With the `u` flag, a valid surrogate pair is one code point and does not match.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Letters that Unicode normalization does not split into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae' };

/** Folds case, accents and apostrophes, so that "nguyen obrien" matches "Nguyễn O’Brien". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(COMBINING_MARKS, '')
    .replaceAll(APOSTROPHES, '')
    .replaceAll(/[đłøıßæ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Folds every item's text once, and returns a function that finds the items with all words of a query. */
export function createSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  let foldedTexts: string[] | undefined;
  return (query) => {
    const words = foldForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const texts = (foldedTexts ??= items.map((item) => foldForSearch(getText(item))));
    return items.filter((_item, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** Makes typed text sealable: RFC 8785 has no form for a lone surrogate, such as half of a cut emoji. */
export function sanitizeText(text: string): string {
  return text.replaceAll(LONE_SURROGATES, '\uFFFD').replaceAll('\0', '').trim();
}
