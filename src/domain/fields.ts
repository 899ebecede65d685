import { z } from 'zod';

/** Maximum length of a single-line text field, in UTF-16 code units. */
export const MAX_LINE_LENGTH = 200;
/** Maximum length of a multi-line text field, in UTF-16 code units. */
export const MAX_PARAGRAPH_LENGTH = 2000;

export const idSchema = z.guid();
export const sha256Schema = z.string().regex(/^[\da-f]{64}$/);
/** A calendar date with no time zone, such as `2027-01-31`. */
export const dateSchema = z.iso.date();
/** A UTC instant with milliseconds, such as `2027-01-31T14:05:00.000Z`. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const stateCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const lineSchema = z.string().max(MAX_LINE_LENGTH);
export const paragraphSchema = z.string().max(MAX_PARAGRAPH_LENGTH);
