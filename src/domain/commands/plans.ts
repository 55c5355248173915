import { createBatchCounter } from '../queries/batches';
import type { Batch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { getRow, indexById, upsertRows } from '../schemas/rows';
import { assertBatchStatus } from './batch-assertions';
import type { Command } from './command';

export type PlanInput = Pick<Batch, 'id' | 'recipeId' | 'plannedCount' | 'pourDate' | 'cureDays'>;

export const planBatches: Command<readonly PlanInput[]> = (tables, inputs) => {
  const storedBatches = indexById(tables.batches);
  const takeBatchNumber = createBatchCounter(tables);
  const plans = inputs.map((input): Batch => {
    const stored = storedBatches.get(input.id);
    if (stored) assertBatchStatus(stored, ['planned']);
    const { recipeId } = input;
    if (getRow(tables, 'recipes', recipeId).archived && recipeId !== stored?.recipeId)
      throw new DomainError('recipe_archived', 'An archived recipe cannot be planned', {
        recipeId,
      });
    return {
      ...stored,
      ...input,
      batchNumber: stored?.batchNumber ?? takeBatchNumber(),
      status: 'planned',
      unitsRemaining: 0,
      writeOffs: [],
    };
  });
  return upsertRows(tables, 'batches', plans);
};

export const planBatch: Command<PlanInput> = (tables, input, context) =>
  planBatches(tables, [input], context);
