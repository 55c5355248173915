import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { calculateRecipeCosting, findRow, type Recipe } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';
import { filterByQuery, sortByName } from '@/lib/text-search';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { joinCaption } from '@/messages/phrases';

import { createArchiveSections, ListItem, ListScreen, NO_MATCHES, SearchBox } from '../ui';

function RecipeListItem({ recipe }: { recipe: Recipe }) {
  const tables = useTables();
  const { formatCurrency, formatQuantity } = useFormatter();
  const { unitCost, omissions } = useMemo(
    () => calculateRecipeCosting(tables, recipe),
    [tables, recipe],
  );
  return (
    <ListItem
      icon="book"
      title={recipe.name}
      caption={joinCaption(
        findRow(tables, 'materials', recipe.vesselMaterialId)?.name ?? 'No vessel',
        formatQuantity(recipe.fillWeightG, 'g'),
      )}
      value={formatCurrency(unitCost)}
      valueColor={omissions ? 'warning' : 'text'}
      valueCaption={omissions ? INCOMPLETE_COST_LABEL : 'cost each'}
      onPress={() => router.push(`/recipes/${recipe.id}`)}
    />
  );
}

export function RecipeList() {
  const tables = useTables();
  const { openLimitedEditor } = usePaywall();
  const [query, setQuery] = useState('');
  const recipes = useMemo(() => sortByName(tables.recipes), [tables.recipes]);
  const action = {
    label: 'New recipe',
    onPress: () => openLimitedEditor('recipe_limit', '/recipes/new'),
  };
  return (
    <ListScreen
      title="Recipes"
      placement="tab"
      header={
        recipes.length > 0 && <SearchBox label="Search recipes" query={query} onChange={setQuery} />
      }
      sections={createArchiveSections(filterByQuery(recipes, query, ({ name }) => name))}
      getItemKey={(recipe) => recipe.id}
      renderItem={(recipe) => <RecipeListItem recipe={recipe} />}
      emptyView={
        recipes.length > 0
          ? NO_MATCHES
          : {
              icon: 'book',
              title: 'No recipes yet',
              message: 'Write down what goes into one candle and see what it costs.',
              action,
            }
      }
      addAction={action}
    />
  );
}
