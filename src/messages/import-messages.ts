import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/constants/limits';
import {
  ImportError,
  type ImportRecord,
  type MaterialField,
  type MaterialRowIssue,
  type SalesSource,
  type SkipReason,
} from '@/domain';

export const IMPORT_SOURCE_LABELS: Record<ImportRecord['source'], string> = {
  etsy_items: 'Etsy order items',
  etsy_statement: 'Etsy monthly statement',
  square: 'Square item details',
  shopify: 'Shopify orders',
  materials: 'Materials',
};

export const DOWNLOAD_INSTRUCTIONS: Record<SalesSource, string> = {
  etsy_items:
    'Shop Manager → Settings → Options → Download Data. Under Orders, choose Order Items.',
  etsy_statement:
    'Shop Manager → Finances → Monthly statements → Generate CSV. Import it after the order items: only this file has your fees, postage and refunds.',
  square: 'Square Dashboard → Transactions → Export → Items Detail CSV.',
  shopify: 'Shopify admin → Orders → Export, as a CSV file.',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  heading: 'A heading or a total',
  transfer: 'Transfers to or from your bank',
  cancelled: 'Cancelled orders',
  invalid_cell: 'Couldn’t be read',
  cell_count: 'Has more or fewer columns than the heading',
  totals_mismatch: 'The order’s amounts don’t add up',
  unknown_type: 'A type of row that Pourbook doesn’t know',
  imported_already: 'Already imported',
  future_date: 'Dated after today',
  unmatched_product: 'A product has no recipe',
  fractional_candles: 'Not a whole number of candles',
  no_value: 'No candles and no money',
  too_large: 'Too large for one sale',
  no_stock: 'Not enough candles in stock',
  sale_missing: 'Refunds of sales that aren’t imported yet',
  items_file_missing: 'Need their Etsy order items file. Import that, then this statement again',
  fewer_days:
    'A statement you imported earlier covers other days of this month too. Download the whole month',
  refund_reduced: 'Refunds above what the sale has left to refund. The excess is left out',
};

export const MATERIAL_FIELD_LABELS: Record<MaterialField, string> = {
  name: 'Name',
  category: 'Category',
  amount: 'Amount',
  unit: 'Unit',
  cost: 'Cost',
  reorderLevel: 'Reorder level',
  supplier: 'Supplier',
  density: 'Density',
  packSize: 'Pack size',
  archived: 'Archived',
};

export function describeMaterialRowIssue({ reason, field = 'name' }: MaterialRowIssue): string {
  const label = MATERIAL_FIELD_LABELS[field];
  return {
    heading: 'A heading',
    excluded: 'Left out',
    no_name: 'Has no name',
    too_long: `${label} is over ${field === 'supplier' ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH} characters`,
    name_exists: 'You already have this material',
    name_repeated: 'An earlier row has this name',
    invalid_number: `${label} isn’t a number that can be used`,
    ambiguous_number: `${label} could be thousands or decimals`,
    unknown_unit: 'Unknown unit. Use g, kg, oz, lb, ml, L, fl oz or pcs',
    missing_unit: 'Needs a unit',
    unit_mismatch: `${label} is in another kind of unit than the amount`,
    unit_not_allowed: 'Wax and fragrance go by weight or volume, and vessels by the piece',
    fractional_vessel: 'Vessels come in whole numbers',
    missing_cost_basis: 'Choose above what the cost is for',
  }[reason];
}

/** Lists ascending row numbers as ranges: "Rows 2–5, 9". */
export function formatRowNumbers(rowNumbers: readonly number[]): string {
  const parts = rowNumbers.map((rowNumber, index) => {
    if (rowNumbers[index - 1] !== rowNumber - 1) return `, ${rowNumber}`;
    return rowNumbers[index + 1] === rowNumber + 1 ? '' : `–${rowNumber}`;
  });
  return `${rowNumbers.length > 1 ? 'Rows' : 'Row'}${parts.join('').slice(1)}`;
}

export function describeImportError({
  code,
  parameters: { rowNumber, column, sample },
}: ImportError): string {
  const downloadHint = 'Download the file again, and import it without saving it in a spreadsheet.';
  return {
    too_large: `That file is over ${MAX_IMPORT_BYTES / 1e6} MB. Split it, or download a shorter period.`,
    too_many_rows: `That file has over ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it, or download a shorter period.`,
    workbook: 'That’s a workbook or a zip file. Open it and save it as CSV UTF-8.',
    not_utf8: 'That file isn’t UTF-8 text. Open it in your spreadsheet and save it as CSV UTF-8.',
    empty: 'There are no rows to import.',
    invalid_quotes: `A quotation mark has no partner, in row ${rowNumber} or later. Fix it, or download the file again.`,
    unknown_layout:
      'That isn’t one of the four files listed here, or its heading row is missing or not in English.',
    etsy_orders_file:
      'That’s Etsy’s Orders file, which doesn’t say what was sold. Download Order Items instead.',
    missing_column: `The column “${column}” is missing. ${downloadHint}`,
    invalid_ids: `“${column}” in row ${rowNumber} is blank or was rounded. ${downloadHint}`,
    mixed_currencies:
      'That file has more than one currency. Keep the rows in your own, and enter the others by hand.',
    mixed_date_orders: `Some dates have the day first, and others the month. ${downloadHint}`,
    ambiguous_date: `The file doesn’t show whether the day or the month comes first in ${sample}.`,
    ambiguous_number: `The file doesn’t show whether ${sample} has decimals or thousands.`,
    unreadable_row: `Row ${rowNumber} couldn’t be read. ${downloadHint}`,
  }[code];
}
