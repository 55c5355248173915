import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  calculatePriceMargin,
  calculateRecipeCosting,
  getCandleStock,
  type Recipe,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';
import { filterByQuery, sortByName } from '@/lib/text-search';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { describeRecipeSize, formatMargin, joinCaption } from '@/messages/phrases';

import {
  createArchiveSections,
  IconAction,
  ListItem,
  ListScreen,
  NO_MATCHES,
  SearchBox,
  TextButton,
} from '../ui';

function RecipeListItem({ recipe }: { recipe: Recipe }) {
  const tables = useTables();
  const formatter = useFormatter();
  const { formatCurrency } = formatter;
  const { defaultPrice } = recipe;
  const { ready } = getCandleStock(tables, recipe.id, useToday());
  const { unitCost, omissions } = calculateRecipeCosting(tables, recipe);
  return (
    <ListItem
      icon="book"
      title={recipe.name}
      caption={`${describeRecipeSize(tables, recipe, formatter)}\n${joinCaption(
        defaultPrice !== undefined && formatCurrency(defaultPrice),
        formatMargin(calculatePriceMargin(defaultPrice ?? 0, { unitCost })),
        `${ready}\u00a0ready`,
      )}`}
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
      headerActions={
        <>
          {tables.recipes.some(
            ({ archived, fragranceLoadPct }) => !archived && fragranceLoadPct > 0,
          ) && (
            <TextButton
              label="New scent"
              onPress={() => openLimitedEditor('recipe_limit', '/recipes/new-scent')}
            />
          )}
          <IconAction
            icon="calculator"
            accent="primary"
            label="Calculator"
            onPress={() => router.push('/calculator')}
          />
        </>
      }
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
