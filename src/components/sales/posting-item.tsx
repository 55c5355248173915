import { router } from 'expo-router';

import {
  countPostingUnits,
  getRow,
  sumPostings,
  type RecordTables,
  type SalePosting,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { groupByKey, sumBy } from '@/lib/collections';
import { describeVenue, formatCount, joinCaption, truncateNote } from '@/messages/phrases';

import { ListItem } from '../ui';

const MAX_TITLE_LINE_COUNT = 3;

/** A refund names its sale's products without counts, since it can be for a part of them. */
function describeProducts(tables: RecordTables, { sale, refund, lines }: SalePosting): string {
  const groups = groupByKey(
    refund ? sale.lines : lines,
    ({ batchId }) => getRow(tables, 'batches', batchId).recipeId,
  );
  const texts = [...groups].slice(0, MAX_TITLE_LINE_COUNT).map(([recipeId, group]) => {
    const { name } = getRow(tables, 'recipes', recipeId);
    return refund ? name : `${sumBy(group, ({ qty }) => qty)} × ${name}`;
  });
  if (groups.size > texts.length) texts.push(`and ${groups.size - texts.length} more`);
  return texts.join('\n') || 'Other items';
}

/** A sale or refund in a list. With `isDated`, the title is its date and count instead of its products. */
export function PostingItem({ posting, isDated }: { posting: SalePosting; isDated?: boolean }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const { sale, refund } = posting;
  const { revenue, profit } = sumPostings(tables, [posting]);
  const title = isDated
    ? joinCaption(
        formatDate(posting.date),
        !refund && formatCount(countPostingUnits([posting]), 'candle'),
      )
    : describeProducts(tables, posting);
  return (
    <ListItem
      title={title}
      caption={joinCaption(
        refund && 'Refund',
        describeVenue(tables, sale),
        truncateNote(sale.note),
      )}
      captionColor={refund && 'danger'}
      value={formatCurrency(revenue)}
      valueCaption={`${formatCurrency(profit)} profit`}
      onPress={() => router.push(`/sales/${sale.id}`)}
    />
  );
}

export function getPostingKey({ sale, refund, lines }: SalePosting): string {
  return `${sale.id}:${refund?.id}:${lines[0]?.id}`;
}
