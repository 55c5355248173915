import { upsertById } from '@/lib/collections';

import { sortInLedgerOrder } from '../ledger/stock-history';
import { getProducedBatch } from '../queries/batches';
import { findRowByName } from '../queries/names';
import type { ProductQuantity } from '../queries/sales';
import { isProduced } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { findRow, getRow, trimOptionalText, upsertRow } from '../schemas/rows';
import { countReturnedUnits, type Refund, type Sale } from '../schemas/sale';
import type { Tables } from '../schemas/tables';
import { assertNotFutureDate } from './assertions';
import type { Command, CommandContext } from './command';
import { saveOutlet } from './outlets';
import { applySaleChanges, type SaleDraft } from './sale-changes';

export interface SaleInput extends Omit<SaleDraft, 'refunds' | 'origin'> {
  /** The name of the sale's outlet, which is created when it is new. Replaces `outletId`. */
  channelLabel?: string;
  /** Prices that also become the price of their recipe. */
  keptPrices?: readonly Pick<ProductQuantity, 'recipeId' | 'unitPrice'>[];
}

/** A stored sale keeps its refunds and origin. */
export const saveSale: Command<SaleInput> = (tables, input, context) => {
  let next = tables;
  let { outletId } = input;
  const name = trimOptionalText(input.channelLabel);
  if (name !== undefined) {
    const outlet = findRowByName(tables, 'outlets', name);
    outletId = outlet?.id ?? context.generateId();
    if (!outlet) next = saveOutlet(next, { id: outletId, name, channel: input.channel }, context);
  }
  for (const { recipeId, unitPrice } of input.keptPrices ?? []) {
    if (unitPrice > 0)
      next = upsertRow(next, 'recipes', {
        ...getRow(next, 'recipes', recipeId),
        defaultPrice: unitPrice,
      });
  }
  const { refunds, origin } = findRow(tables, 'sales', input.id) ?? {};
  return applySaleChanges(next, { drafts: [{ ...input, outletId, refunds, origin }] }, context);
};

/** Its refunds and placeholder batches go with it. */
export const removeSale: Command<{ id: string }> = (tables, { id }, context) =>
  applySaleChanges(tables, { removedIds: [getRow(tables, 'sales', id).id] }, context);

function replaceRefunds(
  tables: Tables,
  sale: Sale,
  refunds: Refund[],
  context: CommandContext,
): Tables {
  try {
    return applySaleChanges(tables, { drafts: [{ ...sale, refunds }] }, context);
  } catch (error) {
    if (!(error instanceof DomainError) || error.code !== 'insufficient_units') throw error;
    throw new DomainError(
      'return_in_use',
      'A returned unit was sold or written off since',
      error.parameters,
    );
  }
}

export const saveRefund: Command<Refund & { saleId: string }> = (
  tables,
  { saleId, ...refund },
  context,
) => {
  if (refund.amount === 0 && refund.feesReturned === 0 && refund.returnedLines.length === 0)
    throw new DomainError('empty_refund', 'A refund requires an amount, fees or a line', {
      id: refund.id,
    });
  const sale = getRow(tables, 'sales', saleId);
  assertNotFutureDate(refund.date, sale.refunds?.find(({ id }) => id === refund.id)?.date, context);
  return replaceRefunds(tables, sale, upsertById(sale.refunds ?? [], refund), context);
};

export const removeRefund: Command<{ id: string; saleId: string }> = (
  tables,
  { id, saleId },
  context,
) => {
  const sale = getRow(tables, 'sales', saleId);
  return replaceRefunds(
    tables,
    sale,
    (sale.refunds ?? []).filter((refund) => refund.id !== id),
    context,
  );
};

/** Moves the recipe's placeholder candles sold on or after the pour to the batch, oldest first, while it has any. */
export const movePlaceholderSales: Command<{ batchId: string }> = (
  tables,
  { batchId },
  context,
) => {
  const { recipeId, pourDate, unitsRemaining } = getProducedBatch(tables, batchId);
  const placeholderIds = new Set(
    tables.batches
      .filter(
        (batch) =>
          batch.recipeId === recipeId &&
          batch.id !== batchId &&
          isProduced(batch) &&
          batch.placeholder &&
          batch.pourDate >= pourDate,
      )
      .map(({ id }) => id),
  );
  if (placeholderIds.size === 0) return tables;
  let availableCount = unitsRemaining;
  const drafts = sortInLedgerOrder(
    tables.sales.filter(({ lines }) => lines.some((line) => placeholderIds.has(line.batchId))),
  ).map((sale) => ({
    ...sale,
    lines: sale.lines.flatMap((line) => {
      const qty = placeholderIds.has(line.batchId) ? Math.min(line.qty, availableCount) : 0;
      // A refund names its line, so a line with returns moves whole or not at all.
      if (qty === 0 || (qty < line.qty && countReturnedUnits(sale, line.id) > 0)) return line;
      availableCount -= qty;
      if (qty === line.qty) return { ...line, batchId };
      return [
        { ...line, id: context.generateId(), batchId, qty },
        { ...line, qty: line.qty - qty },
      ];
    }),
  }));
  return applySaleChanges(tables, { drafts }, context);
};
