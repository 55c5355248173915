import { router } from 'expo-router';

import type { ProducedBatch } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { formatCount, joinCaption, truncateNote } from '@/messages/phrases';

import { ItemGroup, ListItem, Section, TextButton } from '../ui';

export function BatchBurnTests({ batch }: { batch: ProducedBatch }) {
  const tables = useTables();
  const burnTests = tables.burnTests.filter(({ batchId }) => batchId === batch.id);
  const startButton = batch.unitsRemaining > 0 && (
    <TextButton
      icon="add"
      label="Start a burn test"
      onPress={() => router.push(`/burn-tests/new?batchId=${batch.id}`)}
    />
  );
  if (burnTests.length === 0) return startButton;
  return (
    <Section title="Burn tests">
      <ItemGroup>
        {burnTests.map(({ id, wick, date, burns, verdict }) => (
          <ListItem
            key={id}
            icon="bonfire"
            title={wick}
            caption={joinCaption(
              formatDate(date),
              formatCount(burns.length, 'burn'),
              truncateNote(verdict),
            )}
            onPress={() => router.push(`/burn-tests/${id}`)}
          />
        ))}
      </ItemGroup>
      {startButton}
    </Section>
  );
}
