const COMBINING_MARKS = /[\u0300-\u036F]/g;
const APOSTROPHES = /['‘’ʻ]/g;
const APOSTROPHE_OR_NON_ASCII = /['\u0080-\uFFFF]/g;
// With the `u` flag, a valid surrogate pair is one code point and does not match.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Letters that Unicode normalization does not split into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae' };

const foldedCharacters = new Map<string, string>();

/** Cached because a large roster repeats a few accented letters, and `normalize` is slow. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const base = character.normalize('NFD').replaceAll(COMBINING_MARKS, '');
    folded = BASE_LETTERS[base] ?? base.replaceAll(APOSTROPHES, '');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Folds case, accents and apostrophes, so that "nguyen obrien" matches "Nguyễn O’Brien". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .replaceAll(APOSTROPHE_OR_NON_ASCII, (character) => foldCharacter(character));
}

/** Folds every item's text once, and returns a function that finds the items with all words of a query. */
export function createSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const texts = items.map((item) => foldForSearch(getText(item)));
  return (query) => {
    const words = foldForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((_item, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** Makes typed text sealable: RFC 8785 has no form for a lone surrogate, such as half of a cut emoji. */
export function sanitizeText(text: string): string {
  return text.replaceAll(LONE_SURROGATES, '\uFFFD').replaceAll('\0', '').trim();
}
