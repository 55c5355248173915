import { upsertById } from '@/lib/collections';

import { sortInLedgerOrder } from '../ledger/stock-history';
import { burnTestSchema, type BurnTest } from '../schemas/burn-test';
import { DomainError } from '../schemas/errors';
import { findRow, getRow, parseRow, removeRow, trimOptionalText } from '../schemas/rows';
import { assertLineCount, assertNotFutureDate } from './assertions';
import type { Command, CommandContext } from './command';
import { removeWriteOff, saveWriteOff } from './write-offs';

function assertValidBurns(
  { date, startWeightG, burns }: BurnTest,
  stored: BurnTest | undefined,
  context: CommandContext,
): void {
  let previousWeightG = startWeightG ?? Infinity;
  for (const { date: burnDate, weightAfterG = previousWeightG } of burns) {
    assertNotFutureDate(
      burnDate,
      stored?.burns.find((burn) => burn.date === burnDate)?.date,
      context,
    );
    if (burnDate < date)
      throw new DomainError('burn_before_start', 'burnDate is before date', { burnDate, date });
    if (weightAfterG > previousWeightG)
      throw new DomainError('weight_increased', 'weightAfterG exceeds previousWeightG', {
        weightAfterG,
        previousWeightG,
      });
    previousWeightG = weightAfterG;
  }
}

/** Takes one candle of the batch as a tester write-off. A stored test stays with its batch. */
export const saveBurnTest: Command<BurnTest> = (tables, input, context) => {
  assertLineCount(input.burns.length);
  const stored = findRow(tables, 'burnTests', input.id);
  const burnTest = parseRow(burnTestSchema, {
    ...input,
    batchId: (stored ?? input).batchId,
    wick: input.wick.trim(),
    verdict: trimOptionalText(input.verdict),
    burns: sortInLedgerOrder(input.burns).map((burn) => ({
      ...burn,
      note: trimOptionalText(burn.note),
    })),
  });
  const next = saveWriteOff(
    { ...tables, burnTests: [] },
    { ...burnTest, quantity: 1, reason: 'tester' },
    context,
  );
  assertValidBurns(burnTest, stored, context);
  return { ...next, burnTests: upsertById(tables.burnTests, burnTest) };
};

/** Its candle returns to the batch. */
export const removeBurnTest: Command<{ id: string }> = (tables, { id }, context) =>
  removeWriteOff(removeRow(tables, 'burnTests', id), getRow(tables, 'burnTests', id), context);
