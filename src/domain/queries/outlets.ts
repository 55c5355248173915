import { sumBy } from '@/lib/collections';
import { convertPercentToRatio, roundAmount, sumDecimals, type MinorUnits } from '@/lib/decimal';

import { calculateAmountPaid, calculateRevenue, type SaleAmounts } from '../ledger/sale-postings';
import type { Outlet } from '../schemas/outlet';
import { getRow } from '../schemas/rows';
import type { Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';

/** Returns the recipe's price at `outlet`. No earlier sale's price ever becomes a default. */
export function findPrefillPrice(
  tables: RecordTables,
  recipeId: string,
  outlet?: Outlet,
): MinorUnits | undefined {
  const { defaultPrice } = getRow(tables, 'recipes', recipeId);
  if (defaultPrice === undefined || outlet?.pricePercent === undefined) return defaultPrice;
  return roundAmount(convertPercentToRatio(outlet.pricePercent).times(defaultPrice));
}

export function hasCardFee(outlet: Outlet | undefined): boolean {
  return (outlet?.cardFeePercent ?? outlet?.cardFeeFixed) !== undefined;
}

/** The base is the candles after discount, plus shipping. */
export function calculateOutletTax(outlet: Outlet | undefined, sale: SaleAmounts): MinorUnits {
  if (!outlet?.taxPercent) return 0;
  const base = calculateRevenue(sale.lines) - (sale.discount ?? 0) + (sale.shippingCharged ?? 0);
  const rate = convertPercentToRatio(outlet.taxPercent);
  return roundAmount(rate.times(Math.max(base, 0)).div(sale.isTaxIncluded ? rate.plus(1) : 1));
}

export function getOutletFeeRates(
  outlet: Outlet,
  paymentMethod: Sale['paymentMethod'],
  unitCount: number,
) {
  const { commissionPercent = 0, feePerCandle = 0 } = outlet;
  const { cardFeePercent = 0, cardFeeFixed = 0 } = paymentMethod === 'card' ? outlet : {};
  return {
    feePercent: sumDecimals([commissionPercent, cardFeePercent]).toNumber(),
    fixedFee: feePerCandle * unitCount + cardFeeFixed,
  };
}

/** Percentages apply to the amount paid, and are rounded once. */
export function calculateOutletFees(
  outlet: Outlet | undefined,
  sale: SaleAmounts & Pick<Sale, 'paymentMethod'>,
): MinorUnits {
  if (!outlet) return 0;
  const { feePercent, fixedFee } = getOutletFeeRates(
    outlet,
    sale.paymentMethod,
    sumBy(sale.lines, ({ qty }) => qty),
  );
  return (
    roundAmount(convertPercentToRatio(feePercent).times(Math.max(calculateAmountPaid(sale), 0))) +
    fixedFee
  );
}
