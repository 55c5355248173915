import { groupByKey } from '@/lib/collections';
import { roundAmount, toDecimal, type MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { listFormulaMaterialIds, type Recipe } from '../recipes/schema';
import type { RecordTables } from '../tables';
import { replayMovements, type ReplayEntry } from './replay';
import type { Material, StockMovement } from './schema';

const groupByMaterial = memoizeByIdentity((movements: readonly StockMovement[]) =>
  groupByKey(movements, (movement) => movement.materialId),
);
const replayGroup = memoizeByIdentity((movements: readonly StockMovement[]) =>
  replayMovements(movements),
);

/** Returns the material's movements in entry order, each with its running balance. */
export function getStockHistory(tables: RecordTables, materialId: string): readonly ReplayEntry[] {
  return replayGroup(groupByMaterial(tables.movements).get(materialId) ?? []).entries;
}

/** Returns the average unit cost, or `undefined` before the material's first purchase. */
export function getKnownUnitCost(tables: RecordTables, material: Material): number | undefined {
  const hasPurchase =
    material.avgUnitCost > 0 ||
    getStockHistory(tables, material.id).some(({ movement }) => movement.type === 'purchase');
  return hasPurchase ? material.avgUnitCost : undefined;
}

export function listRecipesUsingMaterial(tables: RecordTables, materialId: string): Recipe[] {
  return tables.recipes.filter((recipe) => listFormulaMaterialIds(recipe).includes(materialId));
}

export function isMaterialReferenced(tables: RecordTables, materialId: string): boolean {
  return (
    groupByMaterial(tables.movements).has(materialId) ||
    listRecipesUsingMaterial(tables, materialId).length > 0
  );
}

export function isLowStock(material: Material): boolean {
  return !material.archived && material.onHand <= material.reorderLevel;
}

export function calculateMaterialValue(material: Material, quantity = material.onHand): MinorUnits {
  return roundAmount(toDecimal(material.avgUnitCost).times(Math.max(quantity, 0)));
}
