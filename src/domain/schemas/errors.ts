export type DomainErrorCode =
  | 'invalid_value'
  | 'record_not_found'
  | 'too_many_lines'
  | 'future_date'
  | 'date_before_pour'
  | 'pour_after_use'
  | 'duplicate_name'
  | 'fractional_vessel'
  | 'not_first_purchase'
  | 'empty_pour'
  | 'empty_sale'
  | 'discount_too_large'
  | 'tax_too_large'
  | 'empty_refund'
  | 'refund_before_sale'
  | 'refund_too_large'
  | 'fees_returned_too_large'
  | 'return_too_large'
  | 'return_in_use'
  | 'outlet_in_use'
  | 'batch_not_curing'
  | 'cure_date_range'
  | 'recipe_archived'
  | 'unit_mismatch'
  | 'weight_increased'
  | 'burn_before_start'
  | 'write_off_in_use'
  | 'unit_not_allowed'
  | 'unit_locked'
  | 'material_in_use'
  | 'movement_not_editable'
  | 'wax_blend_total'
  | 'recipe_in_use'
  | 'invalid_batch_status'
  | 'batch_has_sales'
  | 'insufficient_units'
  | 'count_below_used'
  | 'date_already_generated'
  | 'recipe_limit'
  | 'reminder_limit'
  | 'undo_conflict';

export type DomainErrorParameters = Readonly<Record<string, string | number>>;

/** A refused command. The message is technical; screens select their wording by `code`. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: DomainErrorCode;
  readonly parameters: DomainErrorParameters;

  constructor(code: DomainErrorCode, description: string, parameters: DomainErrorParameters) {
    const values = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
    super(`${description} (${values.join(', ')})`);
    this.code = code;
    this.parameters = parameters;
  }
}
