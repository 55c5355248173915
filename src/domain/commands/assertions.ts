import { MAX_LINE_COUNT, type NumericRange } from '@/constants/limits';
import { toIsoDate, type IsoDate } from '@/lib/calendar';

import { findNameConflict, type NamedTableName } from '../queries/names';
import type { Batch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { dateSchema } from '../schemas/fields';
import type { Material } from '../schemas/material';
import { parseRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import type { CommandContext } from './command';

/** Guards an input that a command uses in arithmetic before its row is validated. */
export function assertInRange(field: string, value: number, { min, max }: NumericRange): void {
  if (!(value >= min && value <= max)) {
    throw new DomainError('invalid_value', 'Value is out of range', { field, value, min, max });
  }
}

export function assertIntegerInRange(field: string, value: number, range: NumericRange): void {
  assertInRange(field, value, range);
  if (!Number.isInteger(value)) {
    throw new DomainError('invalid_value', 'Value must be an integer', { field, value });
  }
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > MAX_LINE_COUNT) {
    throw new DomainError('too_many_lines', 'Line count exceeds the limit', {
      lineCount,
      limit: MAX_LINE_COUNT,
    });
  }
}

// The checks below pass a value that equals the stored one, so that an older record stays editable.

export function assertNotFutureDate(
  date: IsoDate,
  storedDate: IsoDate | undefined,
  { now }: CommandContext,
): void {
  const today = toIsoDate(now);
  if (date !== storedDate && parseRow(dateSchema, date) > today) {
    throw new DomainError('future_date', 'date is after today', { date, today });
  }
}

export function assertNotBeforePour(
  date: IsoDate,
  storedDate: IsoDate | undefined,
  batch: Batch,
): void {
  if (date !== storedDate && date < batch.pourDate) {
    throw new DomainError('date_before_pour', 'date is before pourDate', {
      date,
      batchId: batch.id,
      pourDate: batch.pourDate,
    });
  }
}

export function assertWholeVessels(
  material: Pick<Material, 'id' | 'category'>,
  quantity: number | undefined,
  storedQuantity?: number,
): void {
  if (
    material.category === 'vessel' &&
    quantity &&
    quantity !== storedQuantity &&
    quantity % 1 !== 0
  ) {
    throw new DomainError('fractional_vessel', 'The quantity of a vessel must be an integer', {
      materialId: material.id,
      quantity,
    });
  }
}

export function assertUniqueName(
  tables: RecordTables,
  tableName: NamedTableName,
  row: { id: string; name: string },
): void {
  const other = findNameConflict(tables, tableName, row);
  if (other) {
    throw new DomainError('duplicate_name', 'Another row has the same name', {
      tableName,
      id: other.id,
      name: other.name,
    });
  }
}
