import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { listRestockItems } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { filterByQuery, sortByName } from '@/lib/text-search';
import { MATERIAL_CATEGORY_LABELS } from '@/messages/labels';

import {
  Button,
  createArchiveSections,
  ListScreen,
  NO_MATCHES,
  Row,
  SearchBox,
  type EmptyViewProps,
} from '../ui';
import { MaterialItem } from './material-item';

const ADD_MATERIAL_ACTION = { label: 'Add material', onPress: () => router.push('/materials/new') };

export const NO_MATERIALS: EmptyViewProps = {
  icon: 'cube',
  title: 'Start by adding a material',
  message: 'Enter your wax, fragrance and jars with what you paid. Pourbook works out the rest.',
  action: ADD_MATERIAL_ACTION,
};

export function MaterialList({ toolbar }: { toolbar: ReactNode }) {
  const tables = useTables();
  const [query, setQuery] = useState('');
  const materials = useMemo(() => sortByName(tables.materials), [tables.materials]);
  const restockCount = useMemo(() => listRestockItems(tables).length, [tables]);
  const matches = filterByQuery(
    materials,
    query,
    ({ name, category }) => `${name} ${MATERIAL_CATEGORY_LABELS[category]}`,
  );

  return (
    <ListScreen
      title="Inventory"
      placement="tab"
      toolbar={toolbar}
      header={
        materials.length > 0 && (
          <>
            <SearchBox label="Search materials" query={query} onChange={setQuery} />
            <Row>
              <Button
                label="Add purchase"
                variant="tinted"
                isFlexible
                onPress={() => router.push('/purchases/new')}
              />
              <Button
                label={restockCount > 0 ? `Restock (${restockCount})` : 'Restock'}
                variant="tinted"
                isFlexible
                onPress={() => router.push('/restock')}
              />
            </Row>
          </>
        )
      }
      sections={createArchiveSections(matches)}
      getItemKey={(material) => material.id}
      renderItem={(material) => <MaterialItem material={material} />}
      emptyView={materials.length > 0 ? NO_MATCHES : NO_MATERIALS}
      addAction={ADD_MATERIAL_ACTION}
    />
  );
}
