import { router } from 'expo-router';

import { removeRecipe, setRecipeArchived, type Recipe } from '@/domain';
import { useArchiving } from '@/hooks/use-archiving';
import { useCommand } from '@/hooks/use-command';
import { usePaywall } from '@/hooks/use-paywall';

import { MenuButton } from '../ui';

/** Actions that leave the editor replace it, which triggers its prompt about unsaved changes. */
export function RecipeMenu({
  recipe,
  submitCommand,
}: {
  recipe: Recipe;
  submitCommand: ReturnType<typeof useCommand>;
}) {
  const { openLimitedEditor } = usePaywall();
  const { archiveAction, offerArchive } = useArchiving(setRecipeArchived, recipe);
  const { id } = recipe;
  return (
    <MenuButton
      title={recipe.name}
      actions={[
        { label: 'Plan a batch', onPress: () => router.replace(`/batches/new?recipeId=${id}`) },
        {
          label: 'Duplicate',
          onPress: () =>
            openLimitedEditor('recipe_limit', `/recipes/new?sourceId=${id}`, 'replace'),
        },
        archiveAction,
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () =>
            submitCommand(
              removeRecipe,
              { id },
              { message: 'Recipe deleted', canUndo: true, onError: offerArchive },
            ),
        },
      ]}
    />
  );
}
