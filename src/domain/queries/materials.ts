import type { IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';
import { calculateTotalValue } from '@/lib/unit-cost';
import { roundForDisplay } from '@/lib/units';

import { getStockHistory } from '../ledger/stock-history';
import { listSnapshotMaterialIds } from '../schemas/batch';
import type { Material } from '../schemas/material';
import { hasPrice, type Purchase } from '../schemas/movement';
import { listFormulaMaterialIds, type Recipe } from '../schemas/recipe';
import type { RecordTables } from '../schemas/tables';

/** Returns the average unit cost, or `undefined` for a material without a purchase. */
export function getKnownUnitCost(tables: RecordTables, material: Material): number | undefined {
  const isPriced = material.avgUnitCost > 0 || getStockHistory(tables, material.id)[0]?.isPriced;
  return isPriced ? material.avgUnitCost : undefined;
}

export function listRecipesUsingMaterial(tables: RecordTables, materialId: string): Recipe[] {
  return tables.recipes.filter((recipe) => listFormulaMaterialIds(recipe).includes(materialId));
}

export function collectReferencedMaterialIds({
  movements,
  recipes,
  batches,
}: RecordTables): Set<string> {
  return new Set(
    movements
      .map(({ materialId }) => materialId)
      .concat(
        recipes.flatMap(listFormulaMaterialIds),
        batches.flatMap((batch) =>
          batch.status !== 'planned' && batch.recipeSnapshot
            ? listSnapshotMaterialIds(batch.recipeSnapshot)
            : [],
        ),
      ),
  );
}

export function isMaterialReferenced(tables: RecordTables, materialId: string): boolean {
  return (
    getStockHistory(tables, materialId).length > 0 ||
    collectReferencedMaterialIds(tables).has(materialId)
  );
}

// Stock is judged on displayed amounts, because unit conversion leaves residues of 0.01 g or ml.

export function isLowStock({ archived, onHand, reorderLevel, displayUnit }: Material): boolean {
  return (
    !archived && roundForDisplay(onHand, displayUnit) <= roundForDisplay(reorderLevel, displayUnit)
  );
}

/** Returns how far `stockLevel` is below zero, or 0 when it is not displayed as negative. */
export function calculateShortage(material: Material, stockLevel = material.onHand): number {
  return stockLevel < 0 && roundForDisplay(stockLevel, material.displayUnit) < 0 ? -stockLevel : 0;
}

export function calculateMaterialValue(
  level: Pick<Material, 'onHand' | 'avgUnitCost'>,
  quantity = level.onHand,
): MinorUnits {
  return calculateTotalValue([{ quantity: Math.max(quantity, 0), unitCost: level.avgUnitCost }]);
}

/** Only a material's first purchase can become its opening stock, and only when it has none. */
export function canBecomeOpeningStock(tables: RecordTables, { id, materialId }: Purchase): boolean {
  const priced = getStockHistory(tables, materialId).filter(({ movement }) => hasPrice(movement));
  return (
    priced[0]?.movement.id === id && priced.every(({ movement }) => movement.type === 'purchase')
  );
}

/** Returns a material's amount and average cost at the end of `date`. */
export function getStockLevel(tables: RecordTables, materialId: string, date: IsoDate) {
  const { onHand = 0, avgUnitCost = 0 } =
    getStockHistory(tables, materialId).findLast(({ movement }) => movement.date <= date) ?? {};
  return { onHand, avgUnitCost };
}
