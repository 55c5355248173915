import { router } from 'expo-router';

import {
  calculateLossTotal,
  getBatchName,
  getRow,
  listStockLosses,
  type StockLoss,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { ALL_TIME, formatDate, type Period } from '@/lib/calendar';
import { ADJUSTMENT_REASON_LABELS, WRITE_OFF_REASON_LABELS } from '@/messages/labels';
import { formatCount, formatPeriod, joinCaption } from '@/messages/phrases';

import { createDatedSections, FigureCard, ListItem, ListScreen } from '../ui';

function StockLossItem({ loss }: { loss: StockLoss }) {
  const tables = useTables();
  const { formatCurrency, formatInUnit } = useFormatter();
  const value = formatCurrency(loss.cost);
  if ('batch' in loss) {
    const caption = joinCaption(
      WRITE_OFF_REASON_LABELS[loss.reason],
      formatCount(loss.quantity, 'candle'),
    );
    return (
      <ListItem
        icon="flame"
        title={getBatchName(tables, loss.batch)}
        caption={caption}
        value={value}
        onPress={() => router.push(`/batches/${loss.batch.id}/write-off?writeOffId=${loss.id}`)}
      />
    );
  }
  const { name, displayUnit } = getRow(tables, 'materials', loss.movement.materialId);
  const caption = joinCaption(
    ADJUSTMENT_REASON_LABELS[loss.reason],
    loss.cost < 0 ? 'Cancels an earlier loss' : formatInUnit(-loss.quantity, displayUnit),
  );
  return (
    <ListItem
      icon="cube"
      title={name}
      caption={caption}
      value={value}
      onPress={() => router.push(`/movements/${loss.id}`)}
    />
  );
}

export function StockLossList({ period = ALL_TIME }: { period?: Period }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const losses = listStockLosses(tables, period);
  return (
    <ListScreen
      title="Stock losses"
      header={
        <FigureCard
          label={formatPeriod(period)}
          value={formatCurrency(calculateLossTotal(losses))}
          caption="Candles written off and materials removed from stock, at cost."
        />
      }
      sections={createDatedSections(losses, 'day')}
      getSectionTitle={({ key }) => ({ title: formatDate(key) })}
      getItemKey={(loss) => loss.id}
      renderItem={(loss) => <StockLossItem loss={loss} />}
      emptyView={{
        icon: 'checkmark-circle',
        title: 'No losses',
        message: 'Nothing was written off or removed in this period.',
      }}
    />
  );
}
