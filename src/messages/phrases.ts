import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  getRow,
  type Installation,
  type Recipe,
  type RecordTables,
  type Sale,
  type Tables,
} from '@/domain';
import { ALL_TIME, formatDate, type LocalDateTime, type Period } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';
import type { NumberFormatter } from '@/lib/number-format';
import { deviceLocale } from '@/services/device-locale';

import { CHANNEL_LABELS } from './labels';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts of a caption, omitting absent ones. */
export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatLocalDateTime(dateTime: LocalDateTime): string {
  return formatDate(dateTime, `ddd D MMM YYYY, ${deviceLocale.timeTemplate}`);
}

export function formatPeriod({ startDate, endDate }: Period): string {
  if (startDate === endDate) return formatDate(startDate);
  return startDate === ALL_TIME.startDate
    ? 'All time'
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function formatMargin(percent: number | undefined): string | undefined {
  return percent === undefined
    ? undefined
    : `${percent < 0 ? '−' : ''}${Math.abs(percent)}% margin`;
}

/** Shortens a note to the length of a name, for a list row. */
export function truncateNote(note: string | undefined): string | undefined {
  const characters = Array.from(note ?? '');
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join('')}…`
    : note;
}

export function formatLastBackup({ lastBackupDate }: Installation): string {
  return lastBackupDate ? `Last backup ${formatDate(lastBackupDate)}` : 'No backup recorded';
}

export function describeRecipeSize(
  tables: RecordTables,
  recipe: Recipe,
  { formatQuantity }: NumberFormatter,
): string {
  const { vesselMaterialId, fillWeightG } = recipe;
  return joinCaption(
    vesselMaterialId ? getRow(tables, 'materials', vesselMaterialId).name : 'No vessel',
    formatQuantity(fillWeightG, 'g'),
  );
}

/** Says how many entries a previewed change to a series adds, besides the expense `editedId`. */
export function describeAddedEntries(
  previous: Tables,
  next: Tables | undefined,
  editedId?: string,
): string | undefined {
  const added =
    next?.expenses.slice(previous.expenses.length).filter(({ id }) => id !== editedId) ?? [];
  return (
    added[0] &&
    `Saving also adds ${formatCount(added.length, 'expense')}, from ${formatDate(added[0].date)}.`
  );
}

export function describeVenue(tables: RecordTables, { channel, outletId }: Sale): string {
  return joinCaption(CHANNEL_LABELS[channel], outletId && getRow(tables, 'outlets', outletId).name);
}

/** Lists the non-zero amounts, each followed by its key: "$3.00 off · $1.20 fees". */
export function describeAmounts(
  amounts: Record<string, MinorUnits | undefined>,
  formatCurrency: NumberFormatter['formatCurrency'],
): string {
  return joinCaption(
    ...Object.entries(amounts).map(
      ([label, amount = 0]) => amount !== 0 && `${formatCurrency(amount)}\u00a0${label}`,
    ),
  );
}
