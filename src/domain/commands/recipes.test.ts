import { convertToStockUnit, roundForDisplay } from '@/lib/units';

import * as domain from '..';
import {
  createPouredLedger,
  createRecipeInput,
  createRecipeLedger,
} from '../../../dev/testing/ledger';

const createBlend = (...percents) => percents.map((percent) => ({ materialId: 'wax', percent }));

test('220 g at a 10% load is 200 g of wax and 20 g of fragrance', () => {
  const { waxG, fragranceG } = domain.splitFillWeight({ fillWeightG: 220, fragranceLoadPct: 10 });
  expect([waxG.toNumber(), fragranceG.toNumber()]).toEqual([200, 20]);
});

test('the wax blend must total exactly 100 in decimal arithmetic', () => {
  const ledger = createRecipeLedger();
  expect(
    ledger.getErrorCode(
      domain.saveRecipe,
      createRecipeInput({ waxes: createBlend(70.1, 19.8, 10.1) }),
    ),
  ).toBeUndefined();
  expect(
    ledger.getErrorCode(domain.saveRecipe, createRecipeInput({ waxes: createBlend(60, 30) })),
  ).toBe('wax_blend_total');
});

test('needs include waste by blend share and are rounded once', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('coconut');
  ledger.addMaterial('oil', { category: 'fragrance' });
  const recipe = createRecipeInput({
    fillWeightG: 180,
    fragranceLoadPct: 8,
    fragrances: [{ materialId: 'oil', parts: 1 }],
    waxes: [
      { materialId: 'wax', percent: 70 },
      { materialId: 'coconut', percent: 30 },
    ],
  });
  expect(domain.calculateMaterialNeeds(ledger.tables, recipe, 24, 50)).toEqual([
    { materialId: 'wax', quantity: 2835 },
    { materialId: 'coconut', quantity: 1215 },
    { materialId: 'oil', quantity: 320 },
  ]);
});

test('a material that appears twice has one need', () => {
  const recipe = createRecipeInput({
    waxes: createBlend(50, 50),
    extras: [{ materialId: 'wax', qtyPerUnit: 5 }],
  });
  expect(domain.calculateMaterialNeeds(createRecipeLedger().tables, recipe, 2)).toEqual([
    { materialId: 'wax', quantity: 410 },
  ]);
});

test('oil stocked in ml converts through its density', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('oil', { category: 'fragrance', unit: 'ml', densityGPerMl: 0.9 });
  ledger.addPurchase('oil', 500, 2500);
  ledger.addRecipe({
    fillWeightG: 220,
    fragranceLoadPct: 10,
    fragrances: [{ materialId: 'oil', parts: 1 }],
  });
  const preview = domain.previewPour(ledger.tables, {
    batchId: 'batch',
    recipe: ledger.tables.recipes[0],
    count: 10,
    wasteG: 0,
  });
  expect(preview.lines[1]).toMatchObject({ quantity: 222.22, weightG: 200 });
  ledger.pourBatch('batch', 10);
  expect(domain.listBatchCostLines(ledger.tables, 'batch')).toContainEqual({
    materialId: 'oil',
    quantity: 222.22,
    cost: 1111,
  });
});

test('cost per candle is rounded once, not per line', () => {
  const ledger = createRecipeLedger();
  const extras = ['wick', 'label', 'sticker'].map((materialId) => {
    ledger.addMaterial(materialId, { category: 'other', unit: 'pcs' });
    ledger.addPurchase(materialId, 100, 1040);
    return { materialId, qtyPerUnit: 1 };
  });
  const recipe = createRecipeInput({ extras });
  expect(domain.calculateRecipeUnitCost(ledger.tables, recipe)).toBe(31);
  expect(
    domain.calculateRecipeCosting(ledger.tables, recipe).lines.map(({ cost }) => cost),
  ).toEqual([0, 11, 10, 10]);
});

test('a cost reports what it omits, and a free sample is not an omission', () => {
  const ledger = createRecipeLedger();
  expect(
    domain.calculateRecipeCosting(ledger.tables, createRecipeInput({ fragranceLoadPct: 5 }))
      .omissions,
  ).toEqual({ unpricedMaterialIds: ['wax'], isFragranceMissing: true });
  ledger.addPurchase('wax', 100, 0);
  expect(
    domain.calculateRecipeCosting(ledger.tables, createRecipeInput()).omissions,
  ).toBeUndefined();
});

test('the suggested price covers cost, labor, fees and margin', () => {
  const input = { unitCost: 450, labor: 300, fixedFee: 45, feePercent: 9.5, marginPercent: 40 };
  expect(domain.calculateSuggestedPrice(input)).toBe(1574);
  expect(domain.calculateSuggestedPrice({ ...input, marginPercent: 90.5 })).toBeUndefined();
});

test('a recipe with a batch cannot be deleted', () => {
  const ledger = createRecipeLedger();
  ledger.planBatch('batch', 1);
  expect(ledger.getErrorCode(domain.removeRecipe, { id: 'recipe' })).toBe('recipe_in_use');
});

test('oils share the fragrance weight by parts', () => {
  const ledger = createRecipeLedger();
  const fragrances = [5, 3, 2].map((parts) => {
    ledger.addMaterial(`oil-${parts}`, { category: 'fragrance' });
    return { materialId: `oil-${parts}`, parts };
  });
  const recipe = createRecipeInput({ fillWeightG: 220, fragranceLoadPct: 10, fragrances });
  expect(
    domain.calculateMaterialNeeds(ledger.tables, recipe, 24).map(({ quantity }) => quantity),
  ).toEqual([4800, 240, 144, 96]);
});

test('0.0125 g of dye in 80 candles takes 1 g', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('dye', { category: 'dye' });
  ledger.addRecipe({ extras: [{ materialId: 'dye', qtyPerUnit: 0.0125 }] });
  ledger.pourBatch('batch', 80);
  expect(ledger.getRow('materials', 'dye').onHand).toBe(-1);
});

test('6.5 oz of water is 5.59 oz of fill, and a 10% load is 9.09% content', () => {
  const fillWeightG = domain.convertWaterToFill(
    convertToStockUnit(6.5, 'oz'),
    domain.DEFAULT_WATER_FACTOR,
  );
  expect(roundForDisplay(fillWeightG, 'oz')).toBe(5.59);
  expect(domain.calculateWeighOut({ fillWeightG: 220, fragranceLoadPct: 10 }, 24)).toEqual({
    waxG: 4800,
    fragranceG: 480,
    contentPercent: 9.09,
  });
});

test('a new scent is saved in all of its sizes or in none', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('oil', { category: 'fragrance' });
  for (const fillWeightG of [100, 300])
    ledger.addRecipe({ id: `size-${fillWeightG}`, fillWeightG });
  const input = {
    fragrances: [{ materialId: 'oil', parts: 1 }],
    recipes: ledger.tables.recipes.map(({ id }) => ({
      id: `fig-${id}`,
      sourceId: id,
      name: `Fig ${id}`,
    })),
  };
  expect(() => ledger.runCommand(domain.saveScentRecipes, input)).toThrow(
    'addedCount=3, excessCount=1',
  );
  ledger.runCommand(domain.saveEntitlement, { isPro: true });
  ledger.runCommand(domain.saveScentRecipes, input);
  expect(ledger.tables.recipes.slice(3)).toMatchObject(
    [200, 100, 300].map((fillWeightG) => ({ fillWeightG, fragrances: input.fragrances })),
  );
});

test('a material is replaced in the selected recipes only, and in no batch', () => {
  const ledger = createPouredLedger();
  ledger.addMaterial('coconut');
  ledger.addMaterial('wick', { category: 'wick', unit: 'pcs' });
  ledger.addRecipe({ id: 'other' });
  const input = { materialId: 'wax', substituteId: 'coconut', recipeIds: ['recipe'] };
  expect(
    ledger.getErrorCode(domain.replaceMaterialInRecipes, { ...input, substituteId: 'wick' }),
  ).toBe('unit_not_allowed');
  ledger.runCommand(domain.replaceMaterialInRecipes, input);
  expect(ledger.tables.recipes.map(({ waxes }) => waxes[0].materialId)).toEqual(['coconut', 'wax']);
  expect(ledger.tables.batches).toBe(ledger.lastChange.previous.batches);
});
