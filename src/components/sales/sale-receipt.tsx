import { router } from 'expo-router';

import {
  calculateAmountPaid,
  calculateSalesProfit,
  getBatchName,
  getProducedBatch,
  removeSale,
  type Sale,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { PAYMENT_LABELS } from '@/messages/labels';
import { describeVenue, formatCount, joinCaption } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';

import { DeleteAction } from '../forms';
import { DeductionList } from '../profit/deduction-list';
import {
  ActionBar,
  Button,
  FigureCard,
  ItemGroup,
  ListItem,
  ScrollScreen,
  Section,
  ValueRow,
} from '../ui';

function ReceiptAmounts({ sale }: { sale: Sale }) {
  const { formatCurrency } = useFormatter();
  const tables = useTables();
  const amounts = {
    Discount: sale.discount && -sale.discount,
    'Shipping charged': sale.shippingCharged,
    'Tips and other items': sale.otherAmount,
    'Tax on top': sale.isTaxIncluded ? undefined : sale.tax,
  };
  return (
    <ItemGroup>
      {sale.lines.map(({ id, batchId, qty, unitPrice }) => {
        const batch = getProducedBatch(tables, batchId);
        return (
          <ListItem
            key={id}
            title={getBatchName(tables, batch)}
            caption={joinCaption(
              `${qty} × ${formatCurrency(unitPrice)}`,
              batch.placeholder && 'No pour logged',
            )}
            value={formatCurrency(qty * unitPrice)}
            onPress={() => router.push(`/batches/${batchId}`)}
          />
        );
      })}
      {Object.entries(amounts).map(([title, amount]) =>
        amount ? <ValueRow key={title} title={title} value={formatCurrency(amount)} /> : null,
      )}
      {sale.note !== undefined && <ValueRow title="Note" note={sale.note} />}
    </ItemGroup>
  );
}

export function SaleReceipt({ sale }: { sale: Sale }) {
  const tables = useTables();
  const runCommand = useCommand();
  const { formatCurrency } = useFormatter();
  const { id, refunds = [] } = sale;
  const totals = calculateSalesProfit(tables, [sale]);
  const deductions = {
    Refunded: sumBy(refunds, ({ amount }) => amount),
    'Tax collected': totals.tax,
    [sale.postage ? 'Fees and postage' : 'Fees']: totals.fees,
    'Cost of goods sold': totals.costOfGoodsSold,
  };
  return (
    <ScrollScreen
      title="Sale"
      subtitle={sale.origin && `Imported order ${sale.origin.orderId}`}
      headerActions={
        <DeleteAction
          label="Delete sale"
          onPress={() =>
            runCommand(
              removeSale,
              { id },
              {
                message: 'Sale deleted',
                canUndo: true,
                closesScreen: true,
                onSuccess: navigateBack,
              },
            )
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            label="Refund"
            variant="tinted"
            isFlexible
            onPress={() => router.push(`/sales/${id}/refund`)}
          />
          <Button label="Edit" isFlexible onPress={() => router.push(`/sales/${id}/edit`)} />
        </ActionBar>
      }
    >
      <FigureCard
        label="Paid"
        value={formatCurrency(calculateAmountPaid(sale))}
        caption={joinCaption(
          formatDate(sale.date, 'ddd D MMM YYYY'),
          describeVenue(tables, sale),
          sale.paymentMethod && PAYMENT_LABELS[sale.paymentMethod],
        )}
      />
      <ReceiptAmounts sale={sale} />
      {refunds.length > 0 && (
        <Section title="Refunds">
          <ItemGroup>
            {refunds.map((refund) => (
              <ListItem
                key={refund.id}
                title={formatDate(refund.date)}
                caption={joinCaption(
                  `${formatCount(
                    sumBy(refund.returnedLines, ({ qty }) => qty),
                    'candle',
                  )} back`,
                  refund.feesReturned > 0 && `${formatCurrency(refund.feesReturned)} fees returned`,
                )}
                value={formatCurrency(-refund.amount)}
                onPress={() =>
                  router.push({
                    pathname: '/sales/[id]/refund',
                    params: { id, refundId: refund.id },
                  })
                }
              />
            ))}
          </ItemGroup>
        </Section>
      )}
      <Section title="Profit">
        <DeductionList deductions={deductions} totalLabel="Profit" total={totals.profit} />
      </Section>
    </ScrollScreen>
  );
}
