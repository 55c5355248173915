import { router } from 'expo-router';

import { calculateBatchProfit, calculateProfitAfterLosses, type Batch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sortByKey } from '@/lib/collections';

import { getPostingKey, PostingItem } from '../sales/posting-item';
import { ItemGroup, Section, ValueRow } from '../ui';

const VISIBLE_SALE_COUNT = 5;

export function BatchSales({ batch }: { batch: Batch }) {
  const { formatCurrency } = useFormatter();
  const { postings: sales, ...totals } = calculateBatchProfit(useTables(), batch);
  if (sales.length === 0 && totals.stockLosses === 0) return null;
  const openSales = () => router.push(`/sales?batchId=${batch.id}`);
  return (
    <>
      <Section title="Profit">
        <ItemGroup>
          <ValueRow title="Revenue" value={formatCurrency(totals.revenue)} onPress={openSales} />
          <ValueRow title="Fees" value={formatCurrency(totals.fees)} onPress={openSales} />
          <ValueRow
            title="Cost of goods sold"
            value={formatCurrency(totals.costOfGoodsSold)}
            onPress={openSales}
          />
          <ValueRow isTotal title="Profit so far" value={formatCurrency(totals.profit)} />
          {totals.stockLosses > 0 && (
            <ValueRow
              title="After write-offs"
              value={formatCurrency(calculateProfitAfterLosses(totals))}
            />
          )}
        </ItemGroup>
      </Section>
      {sales.length > 0 && (
        <Section
          title="Sales"
          action={
            sales.length > VISIBLE_SALE_COUNT
              ? { label: `See all ${sales.length}`, onPress: openSales }
              : undefined
          }
        >
          <ItemGroup>
            {sortByKey(sales, ({ date }) => date)
              .slice(-VISIBLE_SALE_COUNT)
              .reverse()
              .map((posting) => (
                <PostingItem key={getPostingKey(posting)} posting={posting} isDated />
              ))}
          </ItemGroup>
        </Section>
      )}
    </>
  );
}
