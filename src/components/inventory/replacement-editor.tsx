import * as z from 'zod/mini';

import {
  canSubstitute,
  listRecipesUsingMaterial,
  replaceMaterialInRecipes,
  type Material,
} from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { toggleItem } from '@/lib/collections';
import { sortByName } from '@/lib/text-search';
import { formatCount } from '@/messages/phrases';

import { createSelectionSchema, EditorScreen, useEditor } from '../forms';
import { Card, CheckboxItem, ExpandableGroup, FieldError, Section } from '../ui';
import { MaterialPickerField } from './material-picker-field';

const createSchema = () =>
  z.object({
    substituteId: createSelectionSchema('Choose a material.'),
    recipeIds: z.array(z.string()).check(z.minLength(1, 'Tick at least one recipe.')),
  });

export function ReplacementEditor({ material }: { material: Material }) {
  const recipes = sortByName(listRecipesUsingMaterial(useTables(), material.id));
  const allIds = recipes.map(({ id }) => id);
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    substituteId: '',
    recipeIds: allIds,
  });
  const { recipeIds } = values;
  const error = form.formState.errors.recipeIds?.message;
  const setRecipeIds = (ids: string[]) =>
    form.setValue('recipeIds', ids, { shouldDirty: true, shouldValidate: ids.length > 0 });
  return (
    <EditorScreen
      title="Replace in recipes"
      subtitle={material.name}
      form={form}
      saveLabel="Replace"
      summary={{ label: 'Recipes', value: `${recipeIds.length} of ${recipes.length}` }}
      onSave={(fields) =>
        submitCommand(
          replaceMaterialInRecipes,
          { ...fields, materialId: material.id },
          {
            message: `Replaced in ${formatCount(recipeIds.length, 'recipe')}`,
            canUndo: true,
            errorFields: { unit_mismatch: 'substituteId', unit_not_allowed: 'substituteId' },
          },
        )
      }
    >
      <Card>
        <MaterialPickerField
          control={control}
          name="substituteId"
          label="Replace with"
          hint="Amounts stay the same. Poured batches don’t change."
          initialCategory={material.category}
          isSelectable={(other) => other.id !== material.id && canSubstitute(material, other)}
          isInitiallyOpen
        />
      </Card>
      <Section
        title="In these recipes"
        action={{
          label: recipeIds.length > 0 ? 'Select none' : 'Select all',
          onPress: () => setRecipeIds(recipeIds.length > 0 ? [] : allIds),
        }}
      >
        {error !== undefined && <FieldError message={error} />}
        <ExpandableGroup
          items={recipes}
          renderItem={({ id, name }) => (
            <CheckboxItem
              key={id}
              label={name}
              isChecked={recipeIds.includes(id)}
              onPress={() => setRecipeIds(toggleItem(recipeIds, id))}
            />
          )}
        />
      </Section>
    </EditorScreen>
  );
}
