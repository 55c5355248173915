import * as domain from '@/domain';

import { createSampleBusiness } from '../sample/sampleBusiness';
import { importSalesText, SALES_FILES } from './importFiles';
import { createLedger, DATE, NOW } from './ledger';

const LONG_NAME = 'Midnight Blackberry, Bay and Smoked Sandalwood Extravaganza!';

/** Adds records with fixed ids to the sample. `isExtreme` uses 60-character names and seven-digit amounts. */
export function createScreenTables(isExtreme) {
  const ledger = createLedger();
  ledger.tables = createSampleBusiness(NOW);
  const getAmount = (amount) => (isExtreme ? 999_999_999 : amount);
  ledger.addPurchase('soy-wax', 5000, getAmount(4100), 'purchase');
  ledger.runCommand(domain.saveAdjustment, {
    id: 'adjustment',
    materialId: 'soy-wax',
    quantity: -120,
    reason: 'damage',
    date: DATE,
  });
  ledger.runCommand(domain.saveMaterial, {
    id: 'dust-cover',
    name: 'Dust cover',
    category: 'packaging',
    unit: 'pcs',
    reorderLevel: 20,
    openingStock: { id: 'opening', quantity: 150, totalCost: 3300, date: '2026-12-29' },
  });
  ledger.countStock('cotton-wick', 90, DATE);
  ledger.pourBatch('batch', 12, { recipeId: 'vanilla-jar', pourDate: '2026-12-30', cureDays: 7 });
  ledger.runCommand(domain.saveOutlet, {
    id: 'outlet',
    name: isExtreme ? LONG_NAME : 'Winter fair',
    channel: 'market',
    cardFeePercent: 2.6,
    taxPercent: 8.25,
    isTaxIncluded: true,
  });
  ledger.addSale(
    'sale',
    [
      ['batch', 1, getAmount(2200)],
      ['batch', 2, 1800],
    ],
    {
      fees: getAmount(120),
      outletId: 'outlet',
      paymentMethod: 'card',
      discount: 300,
      tax: 419,
      isTaxIncluded: true,
    },
  );
  ledger.runCommand(domain.saveRefund, {
    id: 'refund',
    saleId: 'sale',
    date: DATE,
    amount: 1800,
    feesReturned: 0,
    returnedLines: [{ lineId: 'sale-1', qty: 1 }],
  });
  ledger.runCommand(domain.saveWriteOff, {
    id: 'write-off',
    batchId: 'batch',
    date: DATE,
    quantity: 1,
    reason: 'tester',
  });
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: DATE,
    category: 'shipping_supplies',
    amount: getAmount(1850),
    note: isExtreme ? LONG_NAME : 'Tissue paper',
  });
  importSalesText(ledger, SALES_FILES.etsy_items);
  importSalesText(ledger, SALES_FILES.etsy_statement);
  // No record names a statement's import, so its generated id can be replaced.
  ledger.tables.imports.at(-1).id = 'import';
  if (!isExtreme) return ledger.tables;

  ledger.runCommand(domain.saveMaterial, {
    ...ledger.getRow('materials', 'soy-wax'),
    name: LONG_NAME,
    reorderLevel: 9_999_999,
  });
  ledger.runCommand(domain.saveRecipe, {
    ...ledger.getRow('recipes', 'vanilla-jar'),
    name: LONG_NAME,
  });
  ledger.runCommand(domain.saveReminder, {
    ...ledger.getRow('reminders', 'count-reminder'),
    title: LONG_NAME,
    fireAt: '2027-01-02T09:00',
  });
  return ledger.tables;
}

export const MISSING_ROUTES = ['/batches/unknown', '/unknown'];

/** Routes that need no record. */
export const STATIC_ROUTES = [
  '/',
  '/recipes',
  '/batches',
  '/inventory',
  '/more',
  '/materials/new',
  '/purchases/new',
  '/restock',
  '/stocktake',
  '/imports',
  '/imports/sales',
  '/imports/materials',
  '/recipes/new',
  '/recipes/new-scent',
  '/calculator',
  '/batches/new',
  '/batches/opening-stock',
  '/sales',
  '/sales/new',
  '/sales/day',
  '/outlets',
  '/outlets/new',
  '/batches/suggestions',
  '/report/year',
  '/expenses',
  '/expenses/new',
  '/reminders',
  '/reminders/new',
  '/report',
  '/report/losses',
  '/report/stock',
  '/export',
  '/backup',
  '/pro?reason=recipe_limit',
  '/settings',
  '/privacy',
  '/delete-data',
  ...MISSING_ROUTES,
];

export const RECORD_ROUTES = [
  '/materials/soy-wax',
  '/materials/lavender-oil/edit',
  '/materials/soy-wax/adjust',
  '/movements/purchase',
  '/movements/adjustment',
  '/movements/opening',
  '/movements/last-order-soy-wax',
  '/materials/soy-wax/replace',
  '/recipes/vanilla-jar',
  '/recipes/vanilla-jar/edit',
  '/recipes/lavender-tin',
  '/burn-tests/new?batchId=batch',
  '/burn-tests/burn-test-1',
  '/burn-tests/burn-test-1/edit',
  '/burn-tests/burn-test-1/burn?index=0',
  '/batches/new?sourceId=batch',
  '/batches/planned-batch',
  '/batches/planned-batch/edit',
  '/batches/planned-batch/pour',
  '/batches/batch',
  '/batches/batch/edit',
  '/batches/batch/write-off?writeOffId=write-off',
  '/batches/batch/notes',
  '/sales/sale',
  '/sales/sale/edit',
  '/sales/sale/refund?refundId=refund',
  '/outlets/outlet',
  '/expenses/expense',
  '/expenses/etsy:2026-11:postage',
  '/imports/import',
  '/expenses/series/shop-plan',
  '/reminders/count-reminder',
];

/** Sheets, dialogs and secondary states, as a route followed by the buttons that open them. */
export const OVERLAY_STEPS = [
  ['/batches/batch', 'More actions'],
  ['/batches/batch', 'More actions', 'Mark sold out'],
  ['/batches/curing-batch', 'More actions', 'Cancel batch'],
  ['/batches/planned-batch/pour', 'Mark poured'],
  ['/batches/planned-batch/pour', 'Mark poured', 'No'],
  ['/movements/last-order-soy-wax', 'Delete purchase'],
  ['/movements/last-order-soy-wax', 'Delete purchase', 'View'],
  ['/materials/soy-wax', 'More actions', 'Delete'],
  ['/movements/purchase', /^Quantity unit/],
  ['/movements/purchase', 'Delete purchase'],
  ['/recipes/vanilla-jar/edit', 'Suggest a price'],
  ['/batches/batch/edit', /^Coconut wax/],
  ['/batches/batch/notes', 'Label code', 'Temperatures'],
  ['/materials/soy-wax/replace', /^Coconut wax/],
  ['/sales/sale/edit', /^One more/, 'Back'],
  ['/sales/sale/edit', /^Price and batch/],
  ['/sales/sale/edit', /fees$/],
  ['/sales/sale', 'Delete sale'],
  ['/sales/new', /^Sold at/],
  ['/outlets/outlet', 'More actions'],
  ['/expenses', 'By category'],
  ['/expenses/new', 'Save'],
  ['/reminders', /^Snooze/],
  ['/export', 'Export'],
  ['/imports/import', 'Remove import'],
  ['/batches/opening-stock', /^One more/],
];
