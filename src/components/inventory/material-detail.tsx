import { router } from 'expo-router';
import { useMemo } from 'react';

import {
  getStockHistory,
  listRecipesUsingMaterial,
  removeMaterial,
  setMaterialArchived,
  type Material,
} from '@/domain';
import { useArchiving } from '@/hooks/use-archiving';
import { useCommand } from '@/hooks/use-command';
import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';
import { MATERIAL_CATEGORY_LABELS } from '@/messages/labels';
import { navigateBack } from '@/navigation/actions';

import { ActionBar, Button, IconAction, ListScreen, MenuButton } from '../ui';
import { MaterialSummary } from './material-summary';
import { MovementItem } from './movement-item';

export function MaterialDetail({ material }: { material: Material }) {
  const tables = useTables();
  const { openLimitedEditor } = usePaywall();
  const runCommand = useCommand();
  const { archiveAction, offerArchive } = useArchiving(setMaterialArchived, material);
  const { id } = material;
  const sections = useMemo(
    () => [{ key: 'History', items: getStockHistory(tables, id).toReversed() }],
    [tables, id],
  );

  const deleteMaterial = () =>
    runCommand(
      removeMaterial,
      { id },
      {
        message: 'Material deleted',
        canUndo: true,
        closesScreen: true,
        onSuccess: navigateBack,
        onError: offerArchive,
      },
    );

  return (
    <ListScreen
      title={material.name}
      subtitle={MATERIAL_CATEGORY_LABELS[material.category]}
      headerActions={
        <>
          <IconAction
            icon="create-outline"
            accent="primary"
            label="Edit material"
            onPress={() => router.push(`/materials/${id}/edit`)}
          />
          <MenuButton
            title={material.name}
            actions={[
              {
                label: 'Remind me to restock',
                onPress: () =>
                  openLimitedEditor('reminder_limit', `/reminders/new?materialId=${id}`),
              },
              ...(listRecipesUsingMaterial(tables, id).length > 0
                ? [
                    {
                      label: 'Replace in recipes',
                      onPress: () => router.push(`/materials/${id}/replace`),
                    },
                  ]
                : []),
              archiveAction,
              { label: 'Delete', variant: 'danger', onPress: deleteMaterial },
            ]}
          />
        </>
      }
      header={<MaterialSummary material={material} />}
      sections={sections}
      getItemKey={({ movement }) => movement.id}
      renderItem={(entry) => <MovementItem material={material} entry={entry} />}
      emptyView={{
        icon: 'cart',
        title: 'No stock history yet',
        message: 'Add a purchase to give this material a cost.',
      }}
      footer={
        <ActionBar>
          <Button
            label="Adjust"
            variant="tinted"
            isFlexible
            onPress={() => router.push(`/materials/${id}/adjust`)}
          />
          <Button
            label="Add purchase"
            isFlexible
            onPress={() => router.push(`/purchases/new?materialId=${id}`)}
          />
        </ActionBar>
      }
    />
  );
}
