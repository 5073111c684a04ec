import { z } from 'zod';
import { DomainError } from '../errors/index.js';

// Schema messages are shown beside form fields, so they are written in the user's words.

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date('Choose a date');
export const dateTimeSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .transform((text) => new Date(text).toISOString());

export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export function createRequiredTextSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Returns the parsed `input`, or throws `invalid` with one entry per field in `details.issues`. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, 20)
    .map((issue) => ({ field: issue.path.join('.'), message: issue.message }));
  const message = issues.map((issue) => `${issue.field || 'input'}: ${issue.message}`).join('; ');
  throw new DomainError('invalid', message, { issues });
}
