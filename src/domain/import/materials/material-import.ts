import { toIsoDate } from '@/lib/calendar';

import { assertWholeVessels } from '../../commands/assertions';
import { defineCommand } from '../../commands/command';
import { createMaterialRow } from '../../commands/materials';
import { createPricedFields } from '../../commands/movement-rows';
import { getNameKey } from '../../queries/names';
import { DomainError } from '../../schemas/errors';
import type { StockMovement } from '../../schemas/movement';
import { upsertRow, upsertRows } from '../../schemas/rows';
import type { ImportedMaterial } from './types';

/** Adds materials with their opening stock. An amount without a cost is a count, so that it is not free. */
export const importMaterials = defineCommand<readonly ImportedMaterial[]>(
  (tables, inputs, context) => {
    if (inputs.length === 0) return tables;
    const date = toIsoDate(context.now);
    const nameKeys = new Set(tables.materials.map(({ name }) => getNameKey(name)));
    const movements: StockMovement[] = [];
    const materials = inputs.map(({ quantity, totalCost, inputUnit, archived, ...fields }) => {
      const id = context.generateId();
      const material = { ...createMaterialRow({ ...fields, id }, undefined, context), archived };
      const { name } = material;
      if (nameKeys.has(getNameKey(name)))
        throw new DomainError('duplicate_name', 'Another row has the same name', { name });
      nameKeys.add(getNameKey(name));
      assertWholeVessels(material, quantity);
      if (quantity > 0)
        movements.push(
          totalCost === undefined
            ? { id, materialId: id, type: 'count', date, countedQuantity: quantity }
            : {
                ...createPricedFields(tables, material, { id, quantity, totalCost, inputUnit }),
                type: 'opening_stock',
                date,
              },
        );
      return material;
    });
    const next = upsertRows(upsertRows(tables, 'materials', materials), 'movements', movements);
    return upsertRow(next, 'imports', {
      id: context.generateId(),
      source: 'materials',
      date,
      materialIds: materials.map(({ id }) => id),
    });
  },
);
