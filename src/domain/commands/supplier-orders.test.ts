import * as domain from '..';
import { createLedger, getJanuaryDate } from '../../../dev/testing/ledger';

const MATERIAL_IDS = ['wax', 'coconut', 'beeswax'];

const createOrder = (prices) => ({
  id: 'order',
  date: getJanuaryDate(2),
  shippingAndTax: 4137,
  lines: prices.map((totalCost, index) => ({
    id: `line-${index}`,
    materialId: MATERIAL_IDS[index],
    quantity: 5000,
    totalCost,
  })),
});

function createOrderLedger(prices) {
  const ledger = createLedger();
  for (const id of MATERIAL_IDS) ledger.addMaterial(id);
  ledger.addRecipe();
  ledger.runCommand(domain.saveSupplierOrder, createOrder(prices));
  ledger.pourBatch('batch', 10, { pourDate: getJanuaryDate(2) });
  return ledger;
}

test('an order reopens as printed, and a corrected price equals a clean entry', () => {
  const ledger = createOrderLedger([1199, 3150, 3360]);
  expect(domain.getSupplierOrder(ledger.tables, 'order')).toEqual(createOrder([1199, 3150, 3360]));
  ledger.runCommand(domain.saveSupplierOrder, createOrder([11999, 3150, 3360]));
  // 226.46 in all.
  expect(ledger.tables.movements.slice(0, 3).map(({ totalCost }) => totalCost)).toEqual([
    14681, 3854, 4111,
  ]);
  expect(ledger.tables).toEqual(createOrderLedger([11999, 3150, 3360]).tables);
});

test('an added line takes its order’s position, and a removed one leaves its shipping to the others', () => {
  const ledger = createOrderLedger([1199, 3150]);
  const withTwoLines = ledger.tables;
  ledger.runCommand(domain.saveSupplierOrder, createOrder([1199, 3150, 3360]));
  expect(ledger.tables).toEqual(createOrderLedger([1199, 3150, 3360]).tables);
  ledger.runCommand(domain.removeMovement, { id: 'line-2' });
  expect(ledger.tables).toEqual(withTwoLines);
});

test('deleting an order deletes its lines', () => {
  const ledger = createOrderLedger([1199, 3150]);
  ledger.runCommand(domain.removeSupplierOrder, { id: 'order' });
  expect(ledger.tables).toMatchObject({ supplierOrders: [], movements: [{ type: 'batch_use' }] });
});

test('a line that becomes opening stock takes its share of shipping along', () => {
  const ledger = createOrderLedger([11999, 3150, 3360]);
  const { materials } = ledger.tables;
  ledger.runCommand(domain.markOpeningStock, { id: 'line-0', isOpeningStock: true });
  expect(domain.calculateOrderTotal(domain.getSupplierOrder(ledger.tables, 'order'))).toBe(
    3854 + 4111,
  );
  expect(ledger.tables.materials).toEqual(materials);
});

test('an order needs lines with distinct ids', () => {
  const ledger = createOrderLedger([100]);
  const order = createOrder([100]);
  for (const lines of [[], [...order.lines, ...order.lines]])
    expect(ledger.getErrorCode(domain.saveSupplierOrder, { ...order, lines })).toBe(
      'invalid_value',
    );
});
