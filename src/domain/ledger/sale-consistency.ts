import { sumBy } from '@/lib/collections';

import { DomainError } from '../schemas/errors';
import { countReturnedUnits, type Refund, type Sale } from '../schemas/sale';
import { calculateAmountPaid, calculateRevenue } from './sale-postings';

function findRefundError(sale: Sale, refunds: readonly Refund[]): DomainError | undefined {
  const { date, fees, lines } = sale;
  const paid = calculateAmountPaid(sale);
  if (refunds.some((refund) => refund.date < date))
    return new DomainError('refund_before_sale', 'A refund is dated before its sale', { date });
  if (sumBy(refunds, (refund) => refund.amount) > paid)
    return new DomainError('refund_too_large', 'Refunds exceed the amount paid', { paid });
  if (sumBy(refunds, (refund) => refund.feesReturned) > fees)
    return new DomainError('fees_returned_too_large', 'feesReturned exceeds fees', { fees });
  const returned = refunds
    .flatMap((refund) => refund.returnedLines)
    .find(
      ({ lineId }) =>
        countReturnedUnits(sale, lineId) > (lines.find(({ id }) => id === lineId)?.qty ?? 0),
    );
  return (
    returned && new DomainError('return_too_large', 'More units are returned than sold', returned)
  );
}

/** Returns the first contradiction among a sale's own amounts and refunds. */
export function findSaleError(sale: Sale): DomainError | undefined {
  const { id, lines, discount, tax, refunds } = sale;
  if (lines.length === 0 && !sale.otherAmount)
    return new DomainError('empty_sale', 'A sale requires a line or otherAmount', { id });
  if (discount && discount > calculateRevenue(lines))
    return new DomainError('discount_too_large', 'discount exceeds the value of the lines', {
      discount,
    });
  if (tax && tax > calculateAmountPaid(sale))
    return new DomainError('tax_too_large', 'tax exceeds the amount paid', { tax });
  return refunds && findRefundError(sale, refunds);
}
