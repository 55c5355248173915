import { useRuntime } from '@/context/runtime';
import {
  allocateSaleLines,
  getRow,
  hasCardFee,
  SALE_CHANNELS,
  saveSale,
  type Outlet,
  type Sale,
  type SaleInput,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { formatCount } from '@/messages/phrases';

import { calculateSaleAmounts, type ReadEntry } from './sale-amounts';
import type { SaleFields } from './sale-form';

interface Submission {
  fields: SaleFields;
  lines: readonly ReadEntry[];
  outlet: Outlet | undefined;
  storedSale: Sale | undefined;
}

export function hasPaymentChoice(
  outlet: Outlet | undefined,
  storedSale: Sale | undefined,
): boolean {
  return hasCardFee(outlet) || storedSale?.paymentMethod !== undefined;
}

export function canKeepPrice(venue: string, outlet: Outlet | undefined): boolean {
  return (outlet?.channel ?? venue) !== 'wholesale' && (outlet?.pricePercent ?? 100) === 100;
}

/** Returns a function that builds the input of `saveSale`, or `undefined` when a confirmation is declined. */
export function useSaleSubmission() {
  const { records, overlays, generateId } = useRuntime();
  const { formatCurrency } = useFormatter();

  return async function confirmSale({
    fields,
    lines,
    outlet,
    storedSale,
  }: Submission): Promise<SaleInput | undefined> {
    const tables = records.getTables();
    const { id, date, note, venue } = fields;
    const products = lines
      .filter(({ qty }) => qty > 0)
      .map(({ entry, qty, unitPrice }) => ({ ...entry, qty, unitPrice }));
    const amounts = calculateSaleAmounts(fields, products, outlet);
    const input: SaleInput = {
      ...storedSale,
      ...amounts,
      id,
      date,
      note,
      outletId: outlet?.id,
      channel: outlet?.channel ?? SALE_CHANNELS.find((channel) => channel === venue) ?? 'other',
      paymentMethod: hasPaymentChoice(outlet, storedSale) ? fields.paymentMethod : undefined,
      lines: allocateSaleLines(tables, { products, date, storedSale }, generateId),
      keptPrices: products.filter(({ keepsPrice }) => keepsPrice && canKeepPrice(venue, outlet)),
    };

    const missing = input.lines.filter((line) => 'recipeId' in line);
    const questions = [
      missing.length > 0 && {
        title: `Add the missing ${formatCount(
          sumBy(missing, ({ qty }) => qty),
          'candle',
        )}?`,
        message: `That’s more than your batches held on ${formatDate(date)}. They’re added at the recipe’s cost, and can move to their pour when you log it.`,
        details: missing.map(({ recipeId, qty }) => ({
          label: getRow(tables, 'recipes', recipeId).name,
          value: `${qty} missing`,
        })),
        actions: [{ value: 'save', label: 'Add them and save' }],
      },
      amounts.fees > amounts.paid && {
        title: 'Fees above the amount paid?',
        message: `The fees are ${formatCurrency(amounts.fees)}, and the customer paid ${formatCurrency(amounts.paid)}.`,
        actions: [{ value: 'save', label: 'Save anyway' }],
      },
    ].filter((question) => question !== false);
    // A rejected sale reports its error without a question first.
    if (questions.length > 0 && !records.tryCommand(saveSale, input)) return input;
    for (const question of questions)
      if (!(await overlays.showDialog({ ...question, dismissLabel: 'Keep editing' })))
        return undefined;
    return input;
  };
}
