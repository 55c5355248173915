import { MAX_LINE_COUNT, RANGES } from '@/constants/limits';

import type { CommandContext } from '../../commands/command';
import type { SaleDraft } from '../../commands/sale-changes';
import { calculateAmountPaid } from '../../ledger/sale-postings';
import { calculateOutletFees } from '../../queries/outlets';
import {
  countAvailableUnits,
  createBatchAllocator,
  createProductLines,
  type ProductQuantity,
} from '../../queries/sales';
import type { SalesSource } from '../../schemas/import';
import type { Outlet } from '../../schemas/outlet';
import type { Tables } from '../../schemas/tables';
import type { SkipReason } from '../import-error';
import type { SourceProduct } from './product-matching';
import type { SourceOrder } from './types';

interface DraftOptions {
  importId: string;
  source: SalesSource;
  outlet: Outlet;
  products: readonly SourceProduct[];
  /** Leaves out an order that stock cannot cover, instead of giving it placeholder batches. */
  skipsShortOrders?: boolean;
}

/** Returns a converter from orders to sales. Call it in date order, since its calls share the stock. */
export function createOrderConverter(
  tables: Tables,
  { importId, source, outlet, products, skipsShortOrders }: DraftOptions,
  { generateId }: CommandContext,
) {
  const matches = new Map(products.map(({ productKey, match }) => [productKey, match]));
  const allocateUnits = createBatchAllocator(tables);
  const takenCounts = new Map<string, number>();
  let shortOrderCount = 0;

  function convertOrder(order: SourceOrder): SaleDraft | SkipReason {
    const { orderId, paymentIds, paymentMethod, date, tax, isTaxIncluded } = order;
    const candles: ProductQuantity[] = [];
    const neededCounts = new Map<string, number>();
    let [discount, otherAmount] = [0, order.tips];
    for (const item of order.items) {
      const match = matches.get(item.productKey);
      if (!match) return 'unmatched_product';
      const { recipeId } = match;
      const qty = item.qty * match.candlesPerItem;
      if (!recipeId || qty === 0) {
        otherAmount += item.total - item.discount;
        continue;
      }
      if (!Number.isInteger(qty)) return 'fractional_candles';
      const unitPrice = Math.ceil(item.total / qty);
      discount += item.discount + unitPrice * qty - item.total;
      candles.push({ recipeId, qty, unitPrice });
      neededCounts.set(recipeId, (neededCounts.get(recipeId) ?? 0) + qty);
    }
    // A sale requires a line or otherAmount, so shipping alone is stored as the latter.
    const isShippingOnly = candles.length === 0 && otherAmount === 0;
    if (isShippingOnly && order.shipping === 0) return 'no_value';
    const amounts = {
      lines: candles,
      discount,
      otherAmount: isShippingOnly ? order.shipping : otherAmount,
      shippingCharged: isShippingOnly ? 0 : order.shipping,
      tax,
      isTaxIncluded,
      paymentMethod,
    };
    const fees = calculateOutletFees(outlet, amounts);
    const needs = Array.from(neededCounts, ([recipeId, count]) => {
      const takenCount = takenCounts.get(recipeId) ?? 0;
      return {
        recipeId,
        count,
        takenCount,
        availableCount: countAvailableUnits(tables, recipeId, date) - takenCount,
      };
    });
    if (
      Math.max(calculateAmountPaid(amounts) + discount, fees) > RANGES.amount.max ||
      needs.some(({ count }) => count > RANGES.candleCount.max)
    )
      return 'too_large';
    if (needs.some(({ count, availableCount }) => count > availableCount)) {
      shortOrderCount += 1;
      if (skipsShortOrders) return 'no_stock';
    }
    for (const { recipeId, count, takenCount, availableCount } of needs)
      takenCounts.set(recipeId, takenCount + Math.min(count, availableCount));
    const lines = candles.flatMap((product) =>
      createProductLines(allocateUnits, { ...product, date }, generateId),
    );
    if (lines.length > MAX_LINE_COUNT) return 'too_large';
    return {
      ...amounts,
      id: generateId(),
      date,
      channel: outlet.channel,
      outletId: outlet.id,
      fees,
      lines,
      origin: { importId, source, orderId, paymentIds },
    };
  }

  return { convertOrder, countShortOrders: () => shortOrderCount };
}
