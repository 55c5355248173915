import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  calculateMaterialNeeds,
  findDensity,
  findRow,
  getRow,
  isProduced,
  isWeighedMaterial,
  type Batch,
  type Material,
  type PourChanges,
  type RecordTables,
} from '@/domain';
import type { NumberFormatter } from '@/lib/number-format';

import {
  createQuantityInput,
  createSelectionSchema,
  dateInputSchema,
  type NumberSchemas,
  type QuantityInput,
} from '../forms';

export function createPourSchema(numbers: NumberSchemas) {
  return z.object({
    actualCount: numbers.candleCount,
    wasteG: numbers.quantityOrZero,
    pourDate: dateInputSchema,
    cureDays: numbers.cureDays,
    usesCurrentRecipe: z.boolean(),
    edits: z.array(
      z
        .object({
          /** The formula's material that the edit applies to; empty for an added line. */
          formulaMaterialId: z.string(),
          materialId: createSelectionSchema('Choose a material.'),
          /** Blank follows the formula, and 0 removes the line. Wax and oil are always in grams. */
          quantity: numbers.optionalQuantity,
        })
        .check(
          z.refine((edit) => edit.formulaMaterialId !== '' || edit.quantity !== undefined, {
            path: ['quantity'],
            message: 'Enter the amount you used.',
          }),
        ),
    ),
  });
}

type PourSchema = ReturnType<typeof createPourSchema>;
export type PourFormApi = UseFormReturn<z.input<PourSchema>, unknown, z.output<PourSchema>>;
export type PourFields = z.output<PourSchema>;

/** Converts between a pour's changes and the editor's line edits. */
export function createPourMapper(tables: RecordTables, batch: Batch, usesCurrentRecipe: boolean) {
  const snapshot = isProduced(batch) && !usesCurrentRecipe ? batch.recipeSnapshot : undefined;
  const formula = snapshot ?? getRow(tables, 'recipes', batch.recipeId);
  const formulaMaterialIds = calculateMaterialNeeds(tables, formula, 1).map(
    (need) => need.materialId,
  );

  /** Returns the grams per stock unit of a wax or oil, and 1 for another material. */
  function getWeighingFactor(materialId: string): number {
    const material = findRow(tables, 'materials', materialId);
    if (!material || !isWeighedMaterial(material)) return 1;
    return findDensity(snapshot?.densities ?? [], materialId) ?? material.densityGPerMl ?? 1;
  }

  function listEdits(): PourFields['edits'] {
    const { substitutions = [], overrides = [] } = snapshot ?? {};
    const createEdit = (formulaMaterialId: string, materialId: string) => {
      const override = overrides.find((line) => line.materialId === materialId);
      return {
        formulaMaterialId,
        materialId,
        quantity: override && override.quantity * getWeighingFactor(materialId),
      };
    };
    const formulaEdits = formulaMaterialIds.map((id) =>
      createEdit(id, substitutions.find(({ materialId }) => materialId === id)?.substituteId ?? id),
    );
    return [
      ...formulaEdits.filter(
        (edit) => edit.materialId !== edit.formulaMaterialId || edit.quantity !== undefined,
      ),
      ...overrides
        .filter(
          (line) =>
            line.quantity > 0 && !formulaEdits.some((edit) => edit.materialId === line.materialId),
        )
        .map((line) => createEdit('', line.materialId)),
    ];
  }

  function createPourInput({ edits, ...fields }: PourFields) {
    const changes: PourChanges = {
      substitutions: edits
        .filter(
          (edit) => edit.formulaMaterialId !== '' && edit.formulaMaterialId !== edit.materialId,
        )
        .map((edit) => ({ materialId: edit.formulaMaterialId, substituteId: edit.materialId })),
      overrides: edits.flatMap(({ materialId, quantity }) =>
        quantity === undefined
          ? []
          : { materialId, quantity: quantity / getWeighingFactor(materialId) },
      ),
    };
    return { id: batch.id, ...fields, changes };
  }

  return { formulaMaterialIds, listEdits, createPourInput };
}

export function createLineInput(
  formatter: NumberFormatter,
  material: Material | undefined,
  quantity?: number,
): QuantityInput {
  return createQuantityInput(
    formatter,
    !material || isWeighedMaterial(material) ? 'g' : material.unit,
    quantity,
  );
}
