import {
  FREE_RECIPE_LIMIT,
  FREE_REMINDER_LIMIT,
  MAX_BACKUP_BYTES,
  RANGES,
} from '@/constants/limits';
import { FormatError } from '@/db/format-error';
import { DomainError, type FreeLimit } from '@/domain';
import { formatDate } from '@/lib/calendar';

import { TABLE_LABELS } from './labels';

export const FILE_FAILURE_MESSAGE = 'Couldn’t write the file. Free up some space and try again.';
export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save, so nothing was changed. Free up some space and try again.';

export function describeFreeLimit(freeLimit: FreeLimit, excessCount: number): string {
  const countText = excessCount > 1 ? excessCount : 'one';
  return freeLimit === 'recipe_limit'
    ? `The free plan holds ${FREE_RECIPE_LIMIT} active recipes. Archive ${countText}, or go Pro for more.`
    : `The free plan holds ${FREE_REMINDER_LIMIT} pending reminders. Finish ${countText}, or go Pro for more.`;
}

function describeDomainError({ code, parameters }: DomainError): string {
  switch (code) {
    case 'invalid_value':
      return 'One of the amounts is too large or too small to save. Check them and try again.';
    case 'record_not_found':
      return 'That record no longer exists.';
    case 'too_many_lines':
      return `There can be at most ${parameters.limit} lines.`;
    case 'future_date':
      return 'Choose today or an earlier date.';
    case 'date_before_pour':
      return `These candles were made on ${formatDate(String(parameters.pourDate))}. Choose that date or a later one.`;
    case 'pour_after_use':
      return `Some were sold or written off on ${formatDate(String(parameters.firstUseDate))}. Choose that date or an earlier one.`;
    case 'duplicate_name':
      return 'This name is taken. Choose another.';
    case 'fractional_vessel':
      return 'Enter a whole number of vessels.';
    case 'not_first_purchase':
      return 'Only a material’s first purchase can be its opening stock.';
    case 'recipe_archived':
      return 'This recipe is archived. Unarchive it to plan a batch.';
    case 'unit_mismatch':
      return 'Choose a material that is measured the same way.';
    case 'weight_increased':
      return 'Each weight must be at most the one before it. Check the weights and dates.';
    case 'burn_before_start':
      return 'A burn can’t be dated before the start of its test.';
    case 'write_off_in_use':
      return 'This candle belongs to a burn test. Change it there.';
    case 'batch_not_curing':
      return 'This batch isn’t curing any more, so its reminder has ended.';
    case 'cure_date_range':
      return `Choose a date up to ${RANGES.cureDays.max} days after the pour on ${formatDate(String(parameters.pourDate))}.`;
    case 'empty_sale':
      return 'Tap a candle to add it to the sale.';
    case 'discount_too_large':
      return 'The discount can’t be more than the candles come to.';
    case 'tax_too_large':
      return 'The tax can’t be more than the amount paid.';
    case 'empty_refund':
      return 'Enter an amount, or a candle that came back.';
    case 'refund_before_sale':
      return `A refund can’t come before its sale on ${formatDate(String(parameters.date))}.`;
    case 'refund_too_large':
      return 'A sale’s refunds can’t add up to more than was paid.';
    case 'fees_returned_too_large':
      return 'The fees returned can’t be more than the sale’s fees.';
    case 'return_too_large':
      return 'More candles would be returned than were sold.';
    case 'return_in_use':
      return 'A returned candle has been sold or written off since. Change that first.';
    case 'outlet_in_use':
      return 'This has sales or expenses. Archived, it stays out of your way and keeps them.';
    case 'empty_pour':
      return 'A pour needs at least one material.';
    case 'unit_not_allowed':
      return 'Wax and fragrance are measured by weight or volume, and vessels in pieces.';
    case 'unit_locked':
      return 'The unit can’t change once a recipe or stock entry uses this material.';
    case 'material_in_use':
      return 'This material is used in recipes or stock history. Archived materials stay out of your way and keep that history.';
    case 'movement_not_editable':
      return 'This entry belongs to a batch. Correct the pour to change it.';
    case 'wax_blend_total':
      return 'Wax blend must total 100%';
    case 'recipe_in_use':
      return 'This recipe has batches. Archived recipes stay out of your way and keep their batches.';
    case 'invalid_batch_status':
      return 'That can’t be done to this batch any more.';
    case 'batch_has_sales':
      return 'A batch with sales can’t be cancelled.';
    case 'insufficient_units':
      return parameters.availableCount === 0
        ? 'This batch is sold out.'
        : `Only ${parameters.availableCount} left in this batch.`;
    case 'count_below_used':
      return `Enter at least ${parameters.usedCount}, the number already sold or written off.`;
    case 'date_already_generated':
      return `Choose a date after ${formatDate(String(parameters.lastEntryDate))}, when the last one was added.`;
    case 'recipe_limit':
    case 'reminder_limit':
      return describeFreeLimit(code, Number(parameters.excessCount));
    case 'undo_conflict':
      return 'That can’t be undone, because your records have changed since.';
  }
}

function describeBackupError({ code, location: { tableName, rowIndex } }: FormatError): string {
  const tableText = tableName ? TABLE_LABELS[tableName] : 'its heading';
  const locationText = rowIndex === undefined ? tableText : `entry ${rowIndex + 1} in ${tableText}`;
  switch (code) {
    case 'oversized':
      return `This file is over ${MAX_BACKUP_BYTES / 1e6} MB, too large to be a Pourbook backup.`;
    case 'empty':
      return 'This file is empty.';
    case 'truncated':
      return 'This backup is cut short or damaged. Try copying the file again.';
    case 'unrecognized_format':
      return 'This file isn’t a Pourbook backup. Look for one named pourbook-backup.';
    case 'unreadable_raw_data':
      return 'This raw data holds no readable copy of your records.';
    case 'newer_format':
      return 'This backup is from a newer version of Pourbook. Update the app to open it.';
    case 'invalid_value':
      return `This backup is damaged: ${locationText} has a missing or unreadable value.`;
    case 'duplicate_id':
      return `This backup is damaged: ${locationText} appears twice.`;
    case 'missing_reference':
      return `This backup is damaged: ${locationText} refers to a record that isn’t in the file.`;
    case 'inconsistent_totals':
      return `This backup is damaged: the totals of ${locationText} don’t add up.`;
  }
}

/** Returns the user's wording for a rejected command or file, or `undefined` for an unexpected failure. */
export function describeError(error: unknown): string | undefined {
  if (error instanceof DomainError) return describeDomainError(error);
  return error instanceof FormatError
    ? `${describeBackupError(error)} Nothing was changed.`
    : undefined;
}
