import { router } from 'expo-router';

import { isCuring, isLowStock, listNewlyCuredBatches } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { groupByKey } from '@/lib/collections';
import { sortByName } from '@/lib/text-search';

import { BatchItem } from '../batches/batch-item';
import { MaterialItem } from '../inventory/material-item';
import { PendingReminders } from '../reminders/linked-reminders';
import { ExpandableGroup, Section } from '../ui';

const REMINDER_COUNT = 3;

export function AttentionLists() {
  const tables = useTables();
  const { batches, materials, reminders } = tables;
  const today = useToday();
  const poured = groupByKey(
    batches.filter(({ status }) => status === 'poured'),
    (batch) => isCuring(batch, today),
  );
  const readyBatches = [...listNewlyCuredBatches(tables, today), ...(poured.get(false) ?? [])];
  const curingBatches = poured.get(true) ?? [];
  const lowMaterials = sortByName(materials.filter(isLowStock));
  return (
    <>
      {Object.entries({ Ready: readyBatches, Curing: curingBatches }).map(
        ([title, items]) =>
          items.length > 0 && (
            <Section key={title} title={title}>
              <ExpandableGroup
                items={items}
                renderItem={(batch) => <BatchItem key={batch.id} batch={batch} />}
              />
            </Section>
          ),
      )}
      {lowMaterials.length > 0 && (
        <Section
          title="Low stock"
          action={{ label: 'Restock list', onPress: () => router.push('/restock') }}
        >
          <ExpandableGroup
            items={lowMaterials}
            renderItem={(material) => <MaterialItem key={material.id} material={material} />}
          />
        </Section>
      )}
      <PendingReminders
        reminders={reminders}
        maxCount={REMINDER_COUNT}
        action={{ label: 'See all', onPress: () => router.push('/reminders') }}
      />
    </>
  );
}
