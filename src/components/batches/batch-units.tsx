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

import { AppText, Card, Column, ItemGroup, ListItem, Row, Section } from '../ui';

export function BatchUnitCounts({ batch }: { batch: ProducedBatch }) {
  const counts = {
    Made: batch.actualCount,
    Sold: countSoldUnits(batch),
    'Written off': countWrittenOffUnits(batch),
    Left: batch.unitsRemaining,
  };
  return (
    <Card>
      <Row
        testID="unit-counts"
        gap="xs"
        style={{ justifyContent: 'space-around', flexWrap: 'wrap' }}
      >
        {Object.entries(counts).map(([label, count]) => (
          <Column key={label} accessible>
            <AppText variant="title" align="center" isNumeric>
              {count}
            </AppText>
            <AppText variant="caption" align="center">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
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
