import { selectChangedItems } from '@/lib/collections';
import { getDisplayUnit, INPUT_UNITS } from '@/lib/units';

import type { Material } from '../schemas/material';
import { mapRows } from '../schemas/rows';
import { createEmptyTables, type BusinessTables } from '../schemas/tables';
import { repriceBatches } from './batch-cost';
import { deriveBatchUnits } from './batch-units';
import { deriveCureReminders } from './cure-reminders';
import { findLastPricedMovement, getStockHistory, listHistoryChanges } from './stock-history';

function deriveStockLevel(tables: BusinessTables, material: Material): Material {
  const history = getStockHistory(tables, material.id);
  const { onHand = 0, avgUnitCost = 0 } = history.at(-1) ?? {};
  const inputUnit = findLastPricedMovement(history)?.inputUnit;
  const displayUnit =
    INPUT_UNITS[material.unit].find((unit) => unit === inputUnit) ??
    getDisplayUnit(material.unit, tables.settings.weightDisplay);
  const isUnchanged =
    onHand === material.onHand &&
    avgUnitCost === material.avgUnitCost &&
    displayUnit === material.displayUnit;
  return isUnchanged ? material : { ...material, onHand, avgUnitCost, displayUnit };
}

/**
 * The only writer of derived fields. With `previous`, it updates the rows that the change from there
 * can reach, and reprices the affected batches. Without, it updates all rows and reprices nothing.
 */
export function rebuildDerivedFields<Facts extends BusinessTables>(
  facts: Facts,
  previous?: BusinessTables,
): Facts {
  if (facts === previous) return facts;
  const historyChanges = previous ? listHistoryChanges(previous, facts) : [];
  const baseline = previous ?? createEmptyTables();
  const changedMaterials =
    facts.settings === baseline.settings
      ? selectChangedItems(baseline.materials, facts.materials)
      : facts.materials;
  const materialIds = new Set([
    ...historyChanges.map((change) => change.materialId),
    ...changedMaterials.map((material) => material.id),
  ]);
  const repriced = { ...facts, batches: repriceBatches(facts, historyChanges) };
  const batches = deriveBatchUnits(baseline, repriced);
  return {
    ...facts,
    materials: mapRows(facts.materials, (material) =>
      materialIds.has(material.id) ? deriveStockLevel(facts, material) : material,
    ),
    batches,
    reminders: deriveCureReminders(baseline, { ...facts, batches }),
  };
}
