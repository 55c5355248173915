import { RANGES } from '@/constants/limits';
import { toIsoDate, type IsoDate } from '@/lib/calendar';
import { roundQuantity } from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import { listBatchUses } from '../ledger/batch-cost';
import { getCureDate } from '../ledger/cure-reminders';
import { getProducedBatch } from '../queries/batches';
import { lacksFragrance } from '../queries/costing';
import { listDensities, type MaterialNeed } from '../queries/needs';
import {
  calculateFormulaLines,
  calculatePourLines,
  diffLines,
  sumMaterialQuantity,
} from '../queries/pour-lines';
import {
  isProduced,
  type Batch,
  type PourChanges,
  type ProducedBatch,
  type RecipeSnapshot,
} from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import type { BatchMovement } from '../schemas/movement';
import { listFormulaMaterialIds } from '../schemas/recipe';
import { getRow, upsertRow } from '../schemas/rows';
import type { RecordTables, Tables } from '../schemas/tables';
import { assertInRange, assertLineCount, assertWholeVessels } from './assertions';
import { assertBatchStatus, assertProductionAllowed } from './batch-assertions';
import { defineCommand, type Command, type CommandContext } from './command';
import { replaceMovements } from './movement-rows';
import { planBatch, type PlanInput } from './plans';
import { assertValidSubstitutions } from './recipes';

export interface PourInput {
  id: string;
  actualCount: number;
  wasteG: Grams;
  pourDate: IsoDate;
  cureDays?: number;
  /** Replaces the changes that the batch holds. */
  changes?: PourChanges;
  /** All lines, in stock units. Those that differ from the formula become its overrides. */
  uses?: readonly MaterialNeed[];
}

type PourBasis = Omit<RecipeSnapshot, 'rates' | 'isFragranceMissing'>;

function createPourBasis(tables: RecordTables, recipeId: string): PourBasis {
  return {
    ...getRow(tables, 'recipes', recipeId),
    substitutions: [],
    overrides: [],
    densities: [],
  };
}

/** Applies the maker's changes. Stored densities stay, and other materials take today's. */
function applyPourChanges(
  tables: RecordTables,
  basis: PourBasis,
  { actualCount, wasteG, changes, uses }: PourInput,
): PourBasis {
  const { substitutions, overrides } = changes ?? basis;
  const materialIds = [
    ...listFormulaMaterialIds(basis),
    ...substitutions.map(({ substituteId }) => substituteId),
  ];
  const densities = listDensities(tables, materialIds).map(
    (current) =>
      basis.densities.find(({ materialId }) => materialId === current.materialId) ?? current,
  );
  const pour = { ...basis, substitutions, overrides, densities };
  assertValidSubstitutions(tables, basis, substitutions);
  assertLineCount((uses ?? overrides).length);
  for (const { quantity } of uses ?? overrides)
    assertInRange('quantity', quantity, RANGES.quantity);
  pour.overrides = uses
    ? diffLines(calculateFormulaLines(pour, actualCount, wasteG), uses)
    : overrides.map((line) => ({ ...line, quantity: roundQuantity(line.quantity) }));
  for (const { materialId, quantity } of pour.overrides) {
    assertWholeVessels(
      getRow(tables, 'materials', materialId),
      quantity,
      sumMaterialQuantity(basis.overrides, materialId),
    );
  }
  return pour;
}

/** Writes every line as a new row, so that the rebuild prices each at its position. */
function recordPour(
  tables: Tables,
  batch: Batch,
  basis: PourBasis,
  input: PourInput,
  context: CommandContext,
): Tables {
  const { actualCount, wasteG, pourDate, cureDays = batch.cureDays } = input;
  assertProductionAllowed(tables, batch, { count: actualCount, date: pourDate }, context);
  assertInRange('wasteG', wasteG, RANGES.quantity);
  const pour = applyPourChanges(tables, basis, input);
  const lines = calculatePourLines(pour, actualCount, wasteG);
  if (lines.length === 0)
    throw new DomainError('empty_pour', 'A pour requires a line', { id: batch.id });

  const storedUses = isProduced(batch) ? listBatchUses(tables, batch.id) : [];
  const uses = lines.map(({ materialId, quantity }): BatchMovement => ({
    id: storedUses.find((use) => use.materialId === materialId)?.id ?? context.generateId(),
    materialId,
    type: 'batch_use',
    quantity: 0 - quantity,
    batchId: batch.id,
    date: pourDate,
  }));
  const hasOil = lines.some(
    ({ materialId }) => getRow(tables, 'materials', materialId).category === 'fragrance',
  );
  const next = upsertRow(tables, 'batches', {
    ...batch,
    status: 'poured',
    actualCount,
    wasteG,
    pourDate,
    cureDays,
    totalCost: 0,
    unitCost: 0,
    recipeSnapshot: {
      ...pour,
      rates: lines.map(({ materialId }) => ({ materialId })),
      isFragranceMissing: lacksFragrance(pour) && !hasOil,
    },
  });
  return replaceMovements(next, storedUses, uses);
}

/** Deducts stock, which may go negative. */
export const pourBatch = defineCommand<PourInput>((tables, input, context) => {
  const batch = getRow(tables, 'batches', input.id);
  assertBatchStatus(batch, ['planned']);
  return recordPour(tables, batch, createPourBasis(tables, batch.recipeId), input, context);
});

export const planAndPourBatch: Command<PlanInput> = (tables, input, context) => {
  const { id, plannedCount, pourDate } = input;
  return pourBatch(
    planBatch(tables, input, context),
    { id, actualCount: plannedCount, wasteG: 0, pourDate },
    context,
  );
};

/** A cure date that moves into the future undoes the cure, and no batch is cured before its pour. */
function getCorrectedCuredDate(
  batch: ProducedBatch,
  { pourDate, cureDays = batch.cureDays }: PourInput,
  today: IsoDate,
): IsoDate | undefined {
  const { curedDate } = batch;
  const [storedCureDate, cureDate] = [getCureDate(batch), getCureDate({ pourDate, cureDays })];
  if (!curedDate || (cureDate === storedCureDate && curedDate >= pourDate)) return curedDate;
  if (cureDate > today) return undefined;
  return curedDate < pourDate || curedDate === storedCureDate ? cureDate : curedDate;
}

/** Works from the formula stored with the batch, unless `usesCurrentRecipe` is set. */
export const correctPour = defineCommand<PourInput & { usesCurrentRecipe?: boolean }>(
  (tables, input, context) => {
    const batch = getProducedBatch(tables, input.id);
    if (!batch.recipeSnapshot) {
      throw new DomainError('invalid_batch_status', 'Batch has no recipeSnapshot', {
        id: batch.id,
      });
    }
    const basis = input.usesCurrentRecipe
      ? createPourBasis(tables, batch.recipeId)
      : batch.recipeSnapshot;
    const curedDate = getCorrectedCuredDate(batch, input, toIsoDate(context.now));
    return recordPour(tables, { ...batch, curedDate }, basis, input, context);
  },
);
