import type { IntegrityViolation, TableName } from '@/domain';

export type FormatErrorCode =
  | 'oversized'
  | 'empty'
  | 'truncated'
  | 'unrecognized_format'
  | 'unreadable_raw_data'
  | 'newer_format'
  | 'invalid_value'
  | IntegrityViolation['code'];

interface ErrorLocation {
  tableName?: TableName;
  /** Absent when the table as a whole is invalid or is not an array. */
  rowIndex?: number;
}

/** Stored data or a backup file that cannot be decoded. */
export class FormatError extends Error {
  override readonly name = 'FormatError';
  readonly code: FormatErrorCode;
  readonly location: ErrorLocation;

  constructor(code: FormatErrorCode, location: ErrorLocation = {}) {
    super(`Data rejected (code=${code}, location=${JSON.stringify(location)})`);
    this.code = code;
    this.location = location;
  }
}
