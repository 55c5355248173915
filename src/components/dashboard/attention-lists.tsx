import { router } from 'expo-router';

import { isLowStock } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';

import { BatchItem } from '../batches/batch-item';
import { MaterialItem } from '../inventory/material-item';
import { PendingReminders } from '../reminders/linked-reminders';
import { ExpandableGroup, Section } from '../ui';

const REMINDER_COUNT = 3;

export function AttentionLists() {
  const { batches, materials, reminders } = useTables();
  const curingBatches = batches.filter(({ status }) => status === 'poured');
  const lowMaterials = sortByName(materials.filter(isLowStock));
  return (
    <>
      {curingBatches.length > 0 && (
        <Section title="Curing">
          <ExpandableGroup
            items={curingBatches}
            renderItem={(batch) => <BatchItem key={batch.id} batch={batch} />}
          />
        </Section>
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
