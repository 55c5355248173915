import { sumBy } from '@/lib/collections';
import { roundQuantity } from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import type { PourChanges, ProducedBatch } from '../schemas/batch';
import type { Formula } from '../schemas/recipe';
import { calculateExactNeeds, roundNeeds, type Densities, type MaterialNeed } from './needs';

type PourFormula = Formula & PourChanges & { densities: Densities };

export function substituteMaterials<Source extends Formula>(
  formula: Source,
  substitutions: PourChanges['substitutions'],
): Source {
  const getSubstituteId = (id: string) =>
    substitutions.find(({ materialId }) => materialId === id)?.substituteId ?? id;
  const substituteLine = <Line extends { materialId: string }>(line: Line) => ({
    ...line,
    materialId: getSubstituteId(line.materialId),
  });
  return {
    ...formula,
    waxes: formula.waxes.map(substituteLine),
    fragrances: formula.fragrances.map(substituteLine),
    extras: formula.extras.map(substituteLine),
    vesselMaterialId: formula.vesselMaterialId && getSubstituteId(formula.vesselMaterialId),
  };
}

/** Returns the lines that the formula gives with its substitutions, before any override. */
export function calculateFormulaLines(
  pour: PourFormula,
  count: number,
  wasteG: Grams,
): MaterialNeed[] {
  return roundNeeds(
    calculateExactNeeds(
      substituteMaterials(pour, pour.substitutions),
      pour.densities,
      count,
      wasteG,
    ),
  );
}

/** Returns what a pour takes from stock. */
export function calculatePourLines(
  pour: PourFormula,
  count: number,
  wasteG: Grams,
): MaterialNeed[] {
  const lines = new Map(
    calculateFormulaLines(pour, count, wasteG).map((line) => [line.materialId, line]),
  );
  for (const override of pour.overrides) {
    if (override.quantity === 0) lines.delete(override.materialId);
    else lines.set(override.materialId, override);
  }
  return [...lines.values()];
}

export function sumMaterialQuantity(lines: readonly MaterialNeed[], materialId: string): number {
  return roundQuantity(
    sumBy(lines, (line) => (line.materialId === materialId ? line.quantity : 0)),
  );
}

/** Returns the overrides that turn `baseline` into `lines`. */
export function diffLines(
  baseline: readonly MaterialNeed[],
  lines: readonly MaterialNeed[],
): MaterialNeed[] {
  const materialIds = new Set([...baseline, ...lines].map((line) => line.materialId));
  return Array.from(materialIds, (materialId) => ({
    materialId,
    quantity: sumMaterialQuantity(lines, materialId),
  })).filter(({ materialId, quantity }) => quantity !== sumMaterialQuantity(baseline, materialId));
}

/** Lists the materials of which a pour used another amount than its recipe gave. */
export function listPourDifferences({ recipeSnapshot, actualCount, wasteG }: ProducedBatch) {
  if (!recipeSnapshot) return [];
  const recipeLines = calculateFormulaLines(
    { ...recipeSnapshot, substitutions: [] },
    actualCount,
    wasteG,
  );
  return diffLines(recipeLines, calculatePourLines(recipeSnapshot, actualCount, wasteG)).map(
    (line) => ({
      ...line,
      recipeQuantity: sumMaterialQuantity(recipeLines, line.materialId),
    }),
  );
}
