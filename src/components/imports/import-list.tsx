import { router } from 'expo-router';

import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { IMPORT_SOURCE_LABELS } from '@/messages/import-messages';
import { formatPeriod } from '@/messages/phrases';

import { ExpandableGroup, ItemGroup, ListItem, ScrollScreen, Section } from '../ui';

export function ImportList() {
  const { imports } = useTables();
  return (
    <ScrollScreen title="Import">
      <ItemGroup>
        <ListItem
          icon="cash"
          accent="success"
          title="Sales"
          caption="From Etsy, Square or Shopify"
          onPress={() => router.push('/imports/sales')}
        />
        <ListItem
          icon="cube"
          title="Materials"
          caption="From a spreadsheet"
          onPress={() => router.push('/imports/materials')}
        />
        <ListItem
          icon="flame"
          accent="warning"
          title="Existing candles"
          caption="Count what you’ve already made"
          onPress={() => router.push('/batches/opening-stock')}
        />
      </ItemGroup>
      {imports.length > 0 && (
        <Section title="Imported">
          <ExpandableGroup
            items={[...imports].reverse()}
            renderItem={({ id, source, date, period }) => (
              <ListItem
                key={id}
                title={IMPORT_SOURCE_LABELS[source]}
                caption={period ? formatPeriod(period) : formatDate(date)}
                onPress={() => router.push(`/imports/${id}`)}
              />
            )}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
