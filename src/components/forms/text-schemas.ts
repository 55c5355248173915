import * as z from 'zod/mini';

import { INPUT_DATE_RANGE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { formatDate, isInPeriod } from '@/lib/calendar';

export function createOptionalTextSchema(maxLength: number) {
  return z.string().check(z.trim(), z.maxLength(maxLength, `Use at most ${maxLength} characters.`));
}

export function createRequiredTextSchema(maxLength: number, blankMessage: string) {
  return createOptionalTextSchema(maxLength).check(z.minLength(1, blankMessage));
}

/** A picker holds an empty string until something is chosen. */
export function createSelectionSchema(blankMessage: string) {
  return z.string().check(z.minLength(1, blankMessage));
}

export const optionalSelectionSchema = z.transform((id: string) => id || undefined);
export const nameInputSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');
export const noteInputSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const dateInputSchema = z
  .string()
  .check(
    z.refine(
      (date) => isInPeriod(date, INPUT_DATE_RANGE),
      `Choose a date from ${formatDate(INPUT_DATE_RANGE.startDate, 'YYYY')} to ${formatDate(INPUT_DATE_RANGE.endDate, 'YYYY')}.`,
    ),
  );
