import { groupByKey } from '@/lib/collections';

import { getRow, parseRow, updateRows } from '../rows';
import type { Tables } from '../tables';
import { replayMovements } from './replay';
import { movementSchema, type StockMovement } from './schema';

type ReplaysByMaterialId = Map<string, ReturnType<typeof replayMovements>>;

function updateStockLevels(tables: Tables, replays: ReplaysByMaterialId): Tables {
  return updateRows(tables, 'materials', (material) => {
    const { onHand, avgUnitCost } = replays.get(material.id) ?? material;
    const isUnchanged = onHand === material.onHand && avgUnitCost === material.avgUnitCost;
    return isUnchanged ? material : { ...material, onHand, avgUnitCost };
  });
}

/** Appends movements that leave earlier ones in effect, continuing from each stored stock level. */
export function appendMovements(tables: Tables, movements: readonly StockMovement[]): Tables {
  const validated = movements.map((movement) => parseRow(movementSchema, movement));
  const replays: ReplaysByMaterialId = new Map();
  for (const [materialId, group] of groupByKey(validated, (movement) => movement.materialId)) {
    replays.set(materialId, replayMovements(group, getRow(tables, 'materials', materialId)));
  }
  const appended = [...replays.values()].flatMap(({ entries }) =>
    entries.map(({ movement }) => movement),
  );
  return updateStockLevels({ ...tables, movements: tables.movements.concat(appended) }, replays);
}

/** Installs an edited movements table and replays the whole history of `materialIds`. */
export function replaceMovements(
  tables: Tables,
  edited: readonly StockMovement[],
  materialIds: readonly string[],
): Tables {
  const movements = edited.slice();
  const replays: ReplaysByMaterialId = new Map();
  for (const materialId of new Set(materialIds)) {
    const history = edited.filter((movement) => movement.materialId === materialId);
    const replay = replayMovements(history);
    let tableIndex = 0;
    history.forEach((stored, historyIndex) => {
      const derived = replay.entries[historyIndex]?.movement ?? stored;
      if (derived === stored) return;
      tableIndex = edited.indexOf(stored, tableIndex);
      movements[tableIndex] = derived;
    });
    replays.set(getRow(tables, 'materials', materialId).id, replay);
  }
  return updateStockLevels({ ...tables, movements }, replays);
}
