import { sumBy } from '@/lib/collections';
import { addQuantities, roundQuantity, type MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByName } from '@/lib/text-search';
import { convertToStockUnit, roundForDisplay } from '@/lib/units';

import { findLastPricedMovement, getStockHistory } from '../ledger/stock-history';
import type { Material } from '../schemas/material';
import type { RecordTables } from '../schemas/tables';
import {
  calculateMaterialValue,
  calculateShortage,
  getKnownUnitCost,
  isLowStock,
} from './materials';
import { calculateReservedStock } from './planning';

export interface RestockItem {
  material: Material;
  reserved: number;
  /** Zero when there is no reorder level, plan, purchase or pack size to derive it from. */
  quantityToBuy: number;
  /** Absent before the material's first purchase. */
  estimatedCost?: MinorUnits;
}

/** Rounds up to whole packs, or else to a whole display unit. */
function roundUpOrderQuantity({ packSize, displayUnit }: Material, quantity: number): number {
  const displayed = roundForDisplay(quantity, displayUnit);
  if (packSize === undefined) return convertToStockUnit(Math.ceil(displayed), displayUnit);
  const packCount = Math.max(Math.floor(quantity / packSize), 1);
  const isEnough = roundForDisplay(packCount * packSize, displayUnit) >= displayed;
  return roundQuantity((isEnough ? packCount : packCount + 1) * packSize);
}

/** Lists the materials that are low, that a plan is short of, or that plans take to their reorder level. */
export const listRestockItems = memoizeByIdentity(
  (tables: RecordTables): readonly RestockItem[] => {
    const reservedStock = calculateReservedStock(tables);
    return sortByName(tables.materials).flatMap((material) => {
      const reserved = reservedStock.get(material.id) ?? 0;
      const unreserved = addQuantities(material.onHand, -reserved);
      const isNeededForPlans =
        reserved > 0 &&
        (calculateShortage(material, unreserved) > 0 ||
          (material.reorderLevel > 0 && isLowStock({ ...material, onHand: unreserved })));
      if (!isNeededForPlans && !isLowStock(material)) return [];

      const targetLevel = material.archived ? 0 : 2 * material.reorderLevel;
      const deficit = addQuantities(targetLevel, -unreserved);
      const quantityToBuy =
        roundForDisplay(deficit, material.displayUnit) > 0
          ? roundUpOrderQuantity(material, deficit)
          : (findLastPricedMovement(getStockHistory(tables, material.id))?.quantity ??
            material.packSize ??
            0);
      const isPriced = getKnownUnitCost(tables, material) !== undefined;
      return {
        material,
        reserved,
        quantityToBuy,
        estimatedCost: isPriced ? calculateMaterialValue(material, quantityToBuy) : undefined,
      };
    });
  },
);

export function calculateRestockTotal(items: readonly RestockItem[]): MinorUnits {
  return sumBy(items, (item) => item.estimatedCost ?? 0);
}
