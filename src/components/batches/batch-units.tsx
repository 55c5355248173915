import { router } from 'expo-router';

import {
  calculateUnitsCost,
  countSoldUnits,
  countWrittenOffUnits,
  type ProducedBatch,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { WRITE_OFF_REASON_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { CountsCard, ItemGroup, ListItem, Section } from '../ui';

export function BatchUnitCounts({ batch }: { batch: ProducedBatch }) {
  const counts = {
    Made: batch.actualCount,
    Sold: countSoldUnits(batch),
    'Written off': countWrittenOffUnits(batch),
    Left: batch.unitsRemaining,
  };
  return <CountsCard counts={counts} />;
}

export function BatchWriteOffs({ batch }: { batch: ProducedBatch }) {
  const { formatCurrency } = useFormatter();
  if (batch.writeOffs.length === 0) return null;
  return (
    <Section title="Write-offs">
      <ItemGroup>
        {batch.writeOffs.toReversed().map(({ id, reason, quantity, date }) => (
          <ListItem
            key={id}
            title={WRITE_OFF_REASON_LABELS[reason]}
            caption={joinCaption(formatDate(date), formatCount(quantity, 'candle'))}
            value={formatCurrency(calculateUnitsCost(batch, quantity))}
            onPress={() => router.push(`/batches/${batch.id}/write-off?writeOffId=${id}`)}
          />
        ))}
      </ItemGroup>
    </Section>
  );
}
