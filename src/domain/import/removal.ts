import { defineCommand, type Command } from '../commands/command';
import { removeMaterialRows } from '../commands/materials';
import { applySaleChanges } from '../commands/sale-changes';
import { collectReferencedMaterialIds } from '../queries/materials';
import { filterRows, getRow } from '../schemas/rows';
import { replaceImports } from './sales/import-effects';

/** Materials that other records use stay, with their imported amount. */
const removeUnusedMaterials = defineCommand<readonly string[]>((tables, materialIds) => {
  const removeMovements = (ids: ReadonlySet<string>) =>
    filterRows(tables, 'movements', ({ id }) => !ids.has(id));
  const referencedIds = collectReferencedMaterialIds(removeMovements(new Set(materialIds)));
  const unusedIds = new Set(materialIds.filter((id) => !referencedIds.has(id)));
  return removeMaterialRows(removeMovements(unusedIds), unusedIds);
});

/** Removes an import with what it added. Its outlet and product matches stay. */
export const removeImport: Command<{ id: string }> = (tables, { id }, context) => {
  const { materialIds } = getRow(tables, 'imports', id);
  const removedIds = tables.sales
    .filter(({ origin }) => origin?.importId === id)
    .map((sale) => sale.id);
  const next = materialIds
    ? removeUnusedMaterials(tables, materialIds, context)
    : applySaleChanges(tables, { removedIds }, context);
  return replaceImports(
    next,
    tables.imports.filter((record) => record.id !== id),
    context,
  );
};
