import type {
  AdjustmentReason,
  BatchStatus,
  ExpenseCategory,
  ExportName,
  MaterialCategory,
  Repeat,
  SaleChannel,
  TableName,
  WriteOff,
} from '@/domain';

export const ESTIMATE_DISCLAIMER = 'Estimates only — not financial or tax advice.';
export const INCOMPLETE_COST_LABEL = 'Cost incomplete';

export const MATERIAL_CATEGORY_LABELS: Record<MaterialCategory, string> = {
  wax: 'Wax',
  fragrance: 'Fragrance',
  wick: 'Wick',
  vessel: 'Vessel',
  dye: 'Dye',
  packaging: 'Packaging',
  other: 'Other',
};

export const ADJUSTMENT_REASON_LABELS: Record<AdjustmentReason, string> = {
  count_correction: 'Count correction',
  damage: 'Damage',
  sample: 'Sample',
};

export const BATCH_STATUS_LABELS: Record<BatchStatus, string> = {
  planned: 'Planned',
  poured: 'Poured',
  cured: 'Cured',
  sold_out: 'Sold out',
  cancelled: 'Cancelled',
};

export const WRITE_OFF_REASON_LABELS: Record<WriteOff['reason'], string> = {
  tester: 'Tester',
  gift: 'Gift',
  damaged: 'Damaged',
  failed_batch: 'Failed batch',
  replacement: 'Free replacement',
  other: 'Other',
};

export const MELT_POOL_LABELS = { partial: 'Partial', full: 'Full', deep: 'Deep' };
export const SOOT_LABELS = { none: 'None', light: 'Light', heavy: 'Heavy' };

export const TAX_MODE_LABELS = { included: 'In the prices', added: 'Added on top' };
export const PAYMENT_LABELS = { cash: 'Cash', card: 'Card' };
export const NO_OUTLET_LABEL = 'Elsewhere';
export const OTHER_AMOUNTS_LABEL = 'Shipping, tips and other';

export const CHANNEL_LABELS: Record<SaleChannel, string> = {
  market: 'Market',
  marketplace: 'Marketplace',
  own_shop: 'Own shop',
  wholesale: 'Wholesale',
  other: 'Other',
};

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  booth_fee: 'Booth fee',
  shipping_supplies: 'Shipping supplies',
  postage: 'Postage',
  advertising: 'Advertising',
  insurance: 'Insurance',
  equipment: 'Equipment',
  software: 'Software',
  travel: 'Travel',
  other: 'Other',
};

export const FREQUENCY_LABELS = { weekly: 'Weekly', monthly: 'Monthly' };
export const REPEAT_LABELS: Record<Repeat, string> = { none: 'Never', ...FREQUENCY_LABELS };

export const TABLE_LABELS: Record<TableName | ExportName, string> = {
  materials: 'Materials',
  movements: 'Stock movements',
  supplierOrders: 'Supplier orders',
  burnTests: 'Burn tests',
  sale_totals: 'Sale totals and refunds',
  year_summary: 'Year summary',
  supplier_orders: 'Supplier orders',
  expense_series: 'Repeating expenses',
  burn_tests: 'Burn tests',
  outlets: 'Markets and shops',
  expenseSeries: 'Repeating expenses',
  imports: 'Imports',
  productMatches: 'Product matches',
  product_matches: 'Product matches',
  installation: 'This phone',
  recipes: 'Recipes',
  recipe_components: 'Recipe components',
  batches: 'Batches',
  write_offs: 'Write-offs',
  sales: 'Sales',
  expenses: 'Expenses',
  reminders: 'Reminders',
  settings: 'Settings',
  entitlement: 'Pro status',
};

/** Converts a label map to the options of a choice control, in key order. */
export function listOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
