import type { SessionRecord } from '@/domain/record';

import { foldForSearch } from '@/domain/text';

const MAX_NAME_LENGTH = 40;
const ID_PREFIX_LENGTH = 8;

/**
 * Returns a name such as `qualification-marcus-bell-2027-01-10-9f2c41ab.pdf`. It holds only ASCII
 * letters, digits and hyphens, so it is valid in a path, a URL and an HTTP header.
 */
export function getRecordPdfFileName({ guard, id, qualifiedOn }: SessionRecord): string {
  const name = foldForSearch(guard.fullName).slice(0, MAX_NAME_LENGTH);
  const description = `qualification ${name} ${qualifiedOn} ${id.slice(0, ID_PREFIX_LENGTH)}`;
  return `${description.replaceAll(/[^\da-z]+/gi, '-')}.pdf`;
}
