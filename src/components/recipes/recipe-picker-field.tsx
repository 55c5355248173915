import { useWatch, type FieldValues } from 'react-hook-form';

import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';

import { PickerField, type PickerBinding } from '../forms';

/** Offers active recipes, plus the selected one even if it was archived. */
export function RecipePickerField<Values extends FieldValues>(binding: PickerBinding<Values>) {
  const tables = useTables();
  const { openLimitedEditor } = usePaywall();
  const selectedId: string = useWatch({ control: binding.control, name: binding.name });
  const recipes = sortByName(
    tables.recipes.filter(({ id, archived }) => !archived || id === selectedId),
  );
  return (
    <PickerField
      {...binding}
      options={recipes.map(({ id, name }) => ({ value: id, label: name }))}
      creation={{
        label: 'New recipe',
        openEditor: (newId, name) =>
          openLimitedEditor('recipe_limit', {
            pathname: '/recipes/new',
            params: { newId, name },
          }),
      }}
    />
  );
}
