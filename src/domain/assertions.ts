import { MAX_LINE_COUNT, type NumericRange } from '@/constants/limits';

import { DomainError } from './errors';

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
