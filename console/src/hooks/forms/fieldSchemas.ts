import { z } from 'zod';

import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '@/domain/fields';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const optionalLineSchema = createTextSchema(MAX_LINE_LENGTH);
export const optionalParagraphSchema = createTextSchema(MAX_PARAGRAPH_LENGTH);

/** Looser than the server's rule, so that it refuses no address that has an account. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^\S+@\S+$/, 'Enter an email address.');
export const reasonSchema = optionalParagraphSchema.min(1, 'Enter a reason.');
