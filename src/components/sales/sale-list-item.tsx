import { router } from 'expo-router';

import { calculateSalesProfit, findRow, getBatchName, getRow, type Sale } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sumBy } from '@/lib/collections';
import { CHANNEL_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { ListItem } from '../ui';

const MAX_TITLE_LINE_COUNT = 3;

/** The title defaults to the sale's lines. */
export function SaleListItem({ sale, title }: { sale: Sale; title?: string }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const { revenue, fees, costOfGoodsSold } = calculateSalesProfit(tables, [sale]);
  const lineTexts = sale.lines
    .slice(0, MAX_TITLE_LINE_COUNT)
    .map(
      ({ qty, batchId }) => `${qty} × ${getBatchName(tables, getRow(tables, 'batches', batchId))}`,
    );
  if (sale.lines.length > lineTexts.length)
    lineTexts.push(`and ${sale.lines.length - lineTexts.length} more`);
  return (
    <ListItem
      title={
        title
          ? joinCaption(
              title,
              formatCount(
                sumBy(sale.lines, ({ qty }) => qty),
                'candle',
              ),
            )
          : lineTexts.join('\n')
      }
      caption={`${joinCaption(CHANNEL_LABELS[sale.channel], findRow(tables, 'outlets', sale.outletId)?.name)}\n${joinCaption(`Cost ${formatCurrency(costOfGoodsSold)}`, fees > 0 && `Fees ${formatCurrency(fees)}`)}`}
      value={formatCurrency(revenue)}
      onPress={() => router.push(`/sales/${sale.id}`)}
    />
  );
}
