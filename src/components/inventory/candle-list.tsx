import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getCandleStock, listStockedRecipes } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { filterByQuery } from '@/lib/text-search';

import { Button, createArchiveSections, ListItem, ListScreen, NO_MATCHES, SearchBox } from '../ui';

export function CandleList({ toolbar }: { toolbar: ReactNode }) {
  const tables = useTables();
  const today = useToday();
  const [query, setQuery] = useState('');
  const recipes = listStockedRecipes(tables);
  return (
    <ListScreen
      title="Inventory"
      placement="tab"
      toolbar={toolbar}
      header={
        recipes.length > 0 && (
          <>
            <SearchBox label="Search candles" query={query} onChange={setQuery} />
            <Button
              label="What to make next"
              variant="tinted"
              onPress={() => router.push('/batches/suggestions')}
            />
          </>
        )
      }
      sections={createArchiveSections(filterByQuery(recipes, query, ({ name }) => name))}
      getItemKey={({ id }) => id}
      renderItem={({ id, name }) => {
        const { ready, curing, planned } = getCandleStock(tables, id, today);
        return (
          <ListItem
            icon="flame"
            accent={ready > 0 ? 'success' : 'secondary'}
            title={name}
            caption={`${curing} curing · ${planned} planned`}
            value={`${ready} ready`}
            onPress={() => router.push(`/recipes/${id}`)}
          />
        );
      }}
      emptyView={
        recipes.length > 0
          ? NO_MATCHES
          : {
              icon: 'flame',
              title: 'No candles yet',
              message: 'Each recipe appears here with what is ready, curing and planned.',
            }
      }
    />
  );
}
