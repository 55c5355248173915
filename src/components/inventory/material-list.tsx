import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { listRestockItems } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';

import {
  Button,
  createArchiveSections,
  ListScreen,
  NO_MATCHES,
  Row,
  TextButton,
  type EmptyViewProps,
} from '../ui';
import { MaterialItem } from './material-item';
import { useMaterialFilter } from './use-material-filter';

const ADD_MATERIAL_ACTION = { label: 'Add material', onPress: () => router.push('/materials/new') };

export const NO_MATERIALS: EmptyViewProps = {
  icon: 'cube',
  title: 'Start by adding a material',
  message: 'Enter your wax, fragrance and jars with what you paid. Pourbook works out the rest.',
  action: ADD_MATERIAL_ACTION,
  secondaryAction: {
    label: 'Import from a spreadsheet',
    onPress: () => router.push('/imports/materials'),
  },
};

export function MaterialList({ toolbar }: { toolbar: ReactNode }) {
  const tables = useTables();

  const materials = useMemo(() => sortByName(tables.materials), [tables.materials]);
  const restockCount = useMemo(() => listRestockItems(tables).length, [tables]);
  const { matches, searchBox, categoryChips } = useMaterialFilter(materials);

  return (
    <ListScreen
      title="Inventory"
      placement="tab"
      toolbar={toolbar}
      headerActions={
        materials.length > 0 && (
          <TextButton label="Stocktake" onPress={() => router.push('/stocktake')} />
        )
      }
      header={
        materials.length > 0 && (
          <>
            {searchBox}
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
            {categoryChips}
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
