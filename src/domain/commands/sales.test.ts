import * as domain from '..';
import { createPouredLedger, createSaleInput } from '../../../dev/testing/ledger';

test('selling every unit sells the batch out and refuses another sale', () => {
  const ledger = createPouredLedger();
  ledger.addSale('first', [['batch', 10, 2000]]);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({
    status: 'sold_out',
    unitsRemaining: 0,
  });
  expect(
    ledger.getErrorCode(domain.saveSale, createSaleInput('second', [['batch', 1, 2000]])),
  ).toBe('insufficient_units');
});

test('lines that name the same batch are checked together', () => {
  const ledger = createPouredLedger();
  expect(
    ledger.getErrorCode(
      domain.saveSale,
      createSaleInput('sale', [
        ['batch', 6, 2000],
        ['batch', 5, 1500],
      ]),
    ),
  ).toBe('insufficient_units');
  ledger.addSale('sale', [
    ['batch', 6, 2000],
    ['batch', 3, 1500],
  ]);
  expect(ledger.getRow('batches', 'batch').unitsRemaining).toBe(1);
});

test('an edited sale can reuse its own units, and editing or deleting returns them', () => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 10, 2000]]);
  expect(domain.listSellableBatches(ledger.tables, ledger.getRow('sales', 'sale'))).toMatchObject([
    { availableCount: 10 },
  ]);
  ledger.addSale('sale', [['batch', 10, 1800]]);
  ledger.addSale('sale', [['batch', 7, 1800]]);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({ status: 'poured', unitsRemaining: 3 });
  ledger.runCommand(domain.removeSale, { id: 'sale' });
  expect(ledger.getRow('batches', 'batch').unitsRemaining).toBe(10);
});

test.each([
  ['invalid_batch_status', [['planned', 1, 100]]],
  ['record_not_found', [['unknown', 1, 100]]],
  ['invalid_value', [['batch', 1.5, 100]]],
  ['invalid_value', []],
  ['too_many_lines', Array(101).fill(['batch', 1, 100])],
])('a sale is refused with %s', (expected, lines) => {
  const ledger = createPouredLedger();
  ledger.planBatch('planned', 5);
  expect(ledger.getErrorCode(domain.saveSale, createSaleInput('sale', lines))).toBe(expected);
});

test('the price is prefilled from the default price, else from the last sale', () => {
  const ledger = createPouredLedger();
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBeUndefined();
  ledger.addSale('first', [['batch', 1, 1500]]);
  ledger.addSale('second', [['batch', 1, 1700]]);
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBe(1700);
  ledger.addRecipe({ defaultPrice: 1900 });
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBe(1900);
});

test('unchanged tables and rows keep their identity', () => {
  const ledger = createPouredLedger();
  ledger.pourBatch('other', 1);
  const previous = ledger.tables;
  ledger.addSale('sale', [['batch', 1, 1500]]);
  expect(domain.listChangedTableNames(previous, ledger.tables)).toEqual(['batches', 'sales']);
  expect(ledger.tables.batches[1]).toBe(previous.batches[1]);
});
