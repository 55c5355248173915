import * as fc from 'fast-check';

import { ALL_TIME } from '@/lib/calendar';

import * as domain from '../..';
import { restoreFromBackup } from '../../../../dev/testing/device';
import {
  applyTextEdits,
  MATERIAL_SHEET,
  resolveMaterialText,
} from '../../../../dev/testing/importFiles';
import { createLedger } from '../../../../dev/testing/ledger';

const resolveRows = (text, choices?, ledger = createLedger()) =>
  resolveMaterialText(ledger, text, choices).map(({ material, issue }) => material ?? issue.reason);
const importText = (ledger, text, choices?) =>
  ledger.runCommand(
    domain.importMaterials,
    resolveRows(text, choices, ledger).filter((row) => row.name),
  );

test('a sheet with headings, mixed units, a blank name and a repeated name is read', () => {
  expect(resolveRows(MATERIAL_SHEET, { costBasis: 'total' })).toMatchObject([
    'heading',
    {
      name: 'Golden 464',
      category: 'wax',
      unit: 'g',
      inputUnit: 'lb',
      quantity: 20411.66,
      totalCost: 129712,
      reorderLevel: 4535.92,
      supplierNote: 'Wax supplier',
    },
    { quantity: 2500, totalCost: 129812 },
    'heading',
    { category: 'fragrance', unit: 'ml', quantity: 473.18, totalCost: 2400 },
    'no_name',
    'name_repeated',
    'heading',
    { name: '2oz Kraft Bag', category: 'packaging', unit: 'pcs', quantity: 100 },
  ]);
});

test.each([
  ['Name,Amount,Cost\nSoy wax,10 lb,2.85', {}, 'missing_cost_basis'],
  ['Name,Amount,Cost\nSoy wax,10 lb,2.85', { costBasis: 'per_unit' }, { totalCost: 2850 }],
  ['Name,Amount (lb),Cost per oz\nSoy wax,10,0.18', {}, { quantity: 4535.92, totalCost: 2880 }],
  ['Name,Amount,Cost\nSoy wax,500 g,$9.00/kg', {}, { totalCost: 450 }],
  [
    'Name,Qty bought,Total cost,Unit cost,On hand\nJar,100,80.00,0.80,10',
    {},
    { quantity: 10, totalCost: 800 },
  ],
  ['Name;Amount;Total cost\nSoy wax;1.250,5 g;12,50 €', {}, { quantity: 1250.5, totalCost: 1250 }],
  [
    'Soy wax\t10 lb\t$28.50',
    { costBasis: 'total' },
    { category: 'wax', quantity: 4535.92, totalCost: 2850 },
  ],
  [
    '6" wick, 100, 8',
    { costBasis: 'total' },
    { name: '6" wick', category: 'wick', quantity: 100, totalCost: 800 },
  ],
  ['Name,Amount\nSoy wax,10', {}, 'missing_unit'],
  ['Name,Amount\nSoy wax,10', { defaultUnit: 'kg' }, { quantity: 10000 }],
  ['Name,Amount\nSoy wax,1.250 kg', {}, 'ambiguous_number'],
  ['Name,Amount\nSoy wax,1.250 kg', { decimalSeparator: '.' }, { quantity: 1250 }],
  ['Name,Amount\nSoy wax,2 slabs', {}, 'unknown_unit'],
  ['Name,Amount\nSoy wax,1 1/2 lb', {}, 'invalid_number'],
  ['Name,Amount,Unit cost\nSoy wax,1000 g,6.2E-03', {}, { totalCost: 620 }],
  ['Name,Amount,Checked\nWAXES,,no', {}, 'heading'],
  ['Name,Amount\nJar,2.5', {}, 'fractional_vessel'],
  ['Name,Category,Amount\nFig,Fragrance,2 each', {}, 'unit_not_allowed'],
  [`Name,Amount\n${'x'.repeat(61)},1`, {}, 'too_long'],
  ['Name,Amount\nJar,2', { columns: { name: 1 } }, { name: '2', quantity: 0 }],
  ['Name,Amount\nJar,2', { edits: { 2: 'excluded' } }, 'excluded'],
])('%j with %j gives %j', (text, choices, expected) => {
  expect(resolveRows(text, choices)).toMatchObject([expected]);
});

test('an amount without a cost takes the price of the first purchase', () => {
  const ledger = createLedger();
  importText(ledger, 'Name,Amount\nJar,10');
  ledger.addPurchase(ledger.tables.materials[0].id, 10, 1000);
  expect(ledger.tables.materials).toMatchObject([{ onHand: 20, avgUnitCost: 100 }]);
});

test('the app’s own export imports with the same materials and value', () => {
  const [source, target] = [createLedger(), createLedger()];
  importText(source, MATERIAL_SHEET, { costBasis: 'total' });
  source.addMaterial('464', {
    unit: 'ml',
    densityGPerMl: 0.875,
    packSize: 500,
    supplierNote: '=Shop',
  });
  source.runCommand(domain.setMaterialArchived, { id: '464', archived: true });
  const exportMaterials = ({ tables }) =>
    domain.buildCsvFiles(tables, ['materials'], ALL_TIME)[0].content;
  importText(target, exportMaterials(source));
  const removeIds = (text) => text.replace(/^[^,]*/gm, '');
  expect(removeIds(exportMaterials(target))).toBe(removeIds(exportMaterials(source)));
});

test('importing again adds nothing, and removal keeps the materials in use', () => {
  const ledger = createLedger();
  importText(ledger, MATERIAL_SHEET, { costBasis: 'total' });
  const { tables } = ledger;
  importText(ledger, MATERIAL_SHEET, { costBasis: 'total' });
  expect(ledger.tables).toBe(tables);
  ledger.addRecipe({ waxes: [{ materialId: tables.materials[0].id, percent: 100 }] });
  ledger.runCommand(domain.removeImport, tables.imports[0]);
  expect(ledger.tables).toMatchObject({
    materials: [tables.materials[0]],
    movements: [tables.movements[0]],
    imports: [],
  });
});

test('every row that a damaged sheet previews can be imported', () => {
  const editArbitrary = fc.tuple(
    fc.nat(MATERIAL_SHEET.length),
    fc.nat(6),
    fc.constantFrom('', ',', '"', '\n', '-', '.', '0', '99999999', '\t', ' lb'),
  );
  fc.assert(
    fc.property(
      fc.array(editArbitrary, { maxLength: 6 }),
      fc.constantFrom('total', 'per_unit'),
      (edits, costBasis) => {
        const ledger = createLedger();
        try {
          importText(ledger, applyTextEdits(MATERIAL_SHEET, edits), { costBasis });
        } catch (error) {
          if (!(error instanceof domain.ImportError)) throw error;
        }
        expect(ledger.tables).toMatchObject(restoreFromBackup(ledger.tables));
      },
    ),
    { seed: 20270108, numRuns: 1000 },
  );
});
