import { isMaterialReferenced } from '../queries/materials';
import { DomainError } from '../schemas/errors';
import { CATEGORY_UNITS, type Material, type MaterialCategory } from '../schemas/material';
import {
  filterRows,
  findRow,
  getRow,
  trimOptionalText,
  updateRows,
  upsertRow,
} from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import { assertUniqueName, assertWholeVessels } from './assertions';
import { defineCommand, type Command, type CommandContext } from './command';
import { saveOpeningStock } from './movements';
import type { PurchaseInput } from './supplier-orders';

type MaterialInput = Omit<
  Material,
  'onHand' | 'avgUnitCost' | 'displayUnit' | 'archived' | 'createdAt'
> & {
  openingStock?: Omit<PurchaseInput, 'materialId'>;
};

export const DEFAULT_DENSITY = 1;

export function assertUnitAllowed(
  { id, unit }: Pick<Material, 'id' | 'unit'>,
  category: MaterialCategory,
): void {
  if (!CATEGORY_UNITS[category].includes(unit)) {
    throw new DomainError('unit_not_allowed', 'Category does not accept the unit', {
      id,
      unit,
      category,
    });
  }
}

/** Validates everything about a material but the uniqueness of its name. */
export function createMaterialRow(
  input: MaterialInput,
  existing: Material | undefined,
  context: CommandContext,
): Material {
  assertUnitAllowed(input, input.category);
  assertWholeVessels(input, input.reorderLevel, existing?.reorderLevel);
  assertWholeVessels(input, input.packSize, existing?.packSize);
  return {
    ...input,
    name: input.name.trim(),
    supplierNote: trimOptionalText(input.supplierNote),
    densityGPerMl:
      input.unit === 'ml'
        ? (input.densityGPerMl ?? existing?.densityGPerMl ?? DEFAULT_DENSITY)
        : undefined,
    onHand: 0,
    avgUnitCost: 0,
    displayUnit: input.unit,
    archived: existing?.archived ?? false,
    createdAt: existing?.createdAt ?? context.now.toISOString(),
  };
}

const saveMaterialRow = defineCommand<MaterialInput>((tables, input, context) => {
  const existing = findRow(tables, 'materials', input.id);
  if (existing && existing.unit !== input.unit && isMaterialReferenced(tables, input.id)) {
    throw new DomainError('unit_locked', 'A referenced material cannot change its unit', {
      id: input.id,
      unit: existing.unit,
    });
  }
  assertUniqueName(tables, 'materials', input);
  return upsertRow(tables, 'materials', createMaterialRow(input, existing, context));
});

export const saveMaterial: Command<MaterialInput> = (
  tables,
  { openingStock, ...input },
  context,
) => {
  const next = saveMaterialRow(tables, input, context);
  return openingStock
    ? saveOpeningStock(next, { ...openingStock, materialId: input.id }, context)
    : next;
};

export const setMaterialArchived: Command<{ id: string; archived: boolean }> = (
  tables,
  { id, archived },
) => upsertRow(tables, 'materials', { ...getRow(tables, 'materials', id), archived });

/** Reminders linked to the material are kept, without the link. */
export const removeMaterial: Command<{ id: string }> = (tables, { id }) => {
  if (isMaterialReferenced(tables, id)) {
    throw new DomainError('material_in_use', 'Material is referenced by a recipe or movement', {
      id,
    });
  }
  return removeMaterialRows(tables, new Set([getRow(tables, 'materials', id).id]));
};

/** Removes materials that nothing references, and unlinks their reminders. */
export function removeMaterialRows(tables: Tables, ids: ReadonlySet<string>): Tables {
  return updateRows(
    filterRows(tables, 'materials', ({ id }) => !ids.has(id)),
    'reminders',
    (reminder) => {
      const { materialId = '', ...unlinked } = reminder;
      return ids.has(materialId) ? unlinked : reminder;
    },
  );
}
