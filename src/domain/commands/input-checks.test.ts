import * as domain from '..';
import {
  createJarLedger,
  createRecipeInput,
  createSaleInput,
  getJanuaryDate,
} from '../../../dev/testing/ledger';

function createFixture() {
  const ledger = createJarLedger();
  ledger.pourBatch('batch', 10, { pourDate: getJanuaryDate(3) });
  ledger.planBatch('planned', 5);
  return ledger;
}

const createMovementInput = (date, quantity = 1) => ({
  id: 'movement',
  materialId: 'jar',
  quantity,
  countedQuantity: quantity,
  totalCost: 100,
  reason: 'damage',
  date,
});
const createWriteOffInput = (date) => ({
  id: 'write-off',
  batchId: 'batch',
  quantity: 1,
  reason: 'gift',
  date,
});
const createPourInput = (id, pourDate) => ({ id, actualCount: 10, wasteG: 0, pourDate });
const createBatchSaleInput = (date) => createSaleInput('sale', [['batch', 1, 100]], { date });
const MOVEMENT_COMMANDS = ['savePurchase', 'saveAdjustment', 'saveStockCount', 'saveOpeningStock'];
const COMMANDS = { ...domain };

test.each([
  ...MOVEMENT_COMMANDS.map((name) => [name, createMovementInput]),
  ['pourBatch', (date) => createPourInput('planned', date)],
  ['correctPour', (date) => createPourInput('batch', date)],
  [
    'saveOpeningStockBatch',
    (date) => ({ id: 'existing', recipeId: 'recipe', count: 1, unitCost: 1, date }),
  ],
  ['saveWriteOff', createWriteOffInput],
  ['saveSale', createBatchSaleInput],
])('%s accepts today and rejects tomorrow', (name, createInput) => {
  const ledger = createFixture();
  expect(
    [8, 7].map((day) => ledger.getErrorCode(COMMANDS[name], createInput(getJanuaryDate(day)))),
  ).toEqual(['future_date', undefined]);
});

test.each([
  ['saveSale', createBatchSaleInput],
  ['saveWriteOff', createWriteOffInput],
])('%s cannot precede the pour, whichever of the two is edited', (name, createInput) => {
  const ledger = createFixture();
  expect(ledger.getErrorCode(COMMANDS[name], createInput(getJanuaryDate(2)))).toBe(
    'date_before_pour',
  );
  ledger.runCommand(COMMANDS[name], createInput(getJanuaryDate(4)));
  expect(
    [5, 4].map((day) =>
      ledger.getErrorCode(domain.correctPour, createPourInput('batch', getJanuaryDate(day))),
    ),
  ).toEqual(['pour_after_use', undefined]);
});

test('existing candles count from their date', () => {
  const ledger = createJarLedger();
  const input = {
    id: 'batch',
    recipeId: 'recipe',
    count: 5,
    unitCost: 100,
    date: getJanuaryDate(3),
  };
  ledger.runCommand(domain.saveOpeningStockBatch, input);
  expect(ledger.getErrorCode(domain.saveSale, createBatchSaleInput(getJanuaryDate(2)))).toBe(
    'date_before_pour',
  );
  ledger.runCommand(domain.saveSale, createBatchSaleInput(getJanuaryDate(3)));
  expect(
    ledger.getErrorCode(domain.saveOpeningStockBatch, { ...input, date: getJanuaryDate(4) }),
  ).toBe('pour_after_use');
});

test.each(MOVEMENT_COMMANDS)('%s takes whole vessels only', (name) => {
  expect(
    createFixture().getErrorCode(COMMANDS[name], createMovementInput(getJanuaryDate(7), 1.5)),
  ).toBe('fractional_vessel');
});

test('a name is unique among materials and among recipes, ignoring case and outer spaces', () => {
  const ledger = createFixture();
  const wax = ledger.getRow('materials', 'wax');
  ledger.runCommand(domain.setMaterialArchived, { id: 'jar', archived: true });
  expect(ledger.getErrorCode(domain.saveMaterial, { ...wax, name: ' amber JAR ' })).toBe(
    'duplicate_name',
  );
  expect(ledger.getErrorCode(domain.saveMaterial, { ...wax, name: 'WAX' })).toBeUndefined();
  expect(
    ledger.getErrorCode(domain.saveRecipe, createRecipeInput({ id: 'new', name: 'lavender tin' })),
  ).toBe('duplicate_name');
});
