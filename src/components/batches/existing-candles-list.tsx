import { router } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod/mini';

import { SIZES } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';
import { calculateRecipeCosting, saveOpeningStockBatches, type Recipe } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sumBy } from '@/lib/collections';
import { filterByQuery, sortByName } from '@/lib/text-search';
import { formatCount } from '@/messages/phrases';

import {
  DateField,
  dateInputSchema,
  NUMERIC_INPUT_PROPS,
  SaveBar,
  useCurrencyAffix,
  useEditor,
  useNumberSchemas,
} from '../forms';
import {
  Banner,
  Column,
  InputListScreen,
  InputRow,
  NO_MATCHES,
  SearchBox,
  Stepper,
  TextBox,
} from '../ui';

function createSchema() {
  return z.object({
    date: dateInputSchema,
    entries: z.custom<Record<string, { count?: string; unitCost?: string }>>(),
  });
}

/** Enters the candles of several recipes that were made before the app was in use. */
export function ExistingCandlesList() {
  const { generateId } = useRuntime();
  const tables = useTables();
  const numbers = useNumberSchemas();
  const { formatAmountInput, formatCurrency } = useFormatter();
  const currencyAffix = useCurrencyAffix();
  const [query, setQuery] = useState('');
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    date: useToday(),
    entries: {},
  });
  const { entries } = values;
  const { isSubmitted } = form.formState;
  const recipes = sortByName(tables.recipes).filter(({ archived }) => !archived);
  function readEntry(recipe: Recipe) {
    const costing = calculateRecipeCosting(tables, recipe);
    const {
      count: countText = '',
      unitCost: costText = costing.omissions ? '' : formatAmountInput(costing.unitCost),
    } = entries[recipe.id] ?? {};
    const count = numbers.countOrZero.safeParse(countText);
    const unitCost = numbers.amount.safeParse(costText);
    const costError = costText.trim()
      ? unitCost.error?.issues[0]?.message
      : 'Enter what one candle cost you.';
    return {
      recipe,
      countText,
      costText,
      count: count.data ?? 0,
      unitCost: unitCost.data ?? 0,
      countError: count.error?.issues[0]?.message,
      costError,
    };
  }

  const rows = recipes
    .filter(({ id }) => entries[id])
    .map(readEntry)
    .filter(({ count, countError }) => count > 0 || countError);
  const invalid = rows.find(({ countError, costError }) => countError ?? costError);
  const errorMessage = invalid
    ? `${invalid.recipe.name}: ${invalid.countError ?? invalid.costError}`
    : rows.length === 0 && 'Enter how many candles you have.';

  function renderRecipe(recipe: Recipe) {
    const { id, name } = recipe;
    const { count, countText, costText, countError, costError } = readEntry(recipe);
    const updateEntry = (changed: (typeof entries)[string]) =>
      form.setValue(
        'entries',
        { ...entries, [id]: { ...entries[id], ...changed } },
        { shouldDirty: true },
      );
    return (
      <Column key={id}>
        <InputRow title={name} caption={countError} captionColor="danger">
          <Stepper
            label={name}
            value={countText}
            hasError={countError !== undefined}
            onChange={(text) => updateEntry({ count: text })}
          />
        </InputRow>
        {count > 0 && (
          <InputRow caption="Cost per candle">
            <Column style={{ width: SIZES.rowField }}>
              <TextBox
                {...NUMERIC_INPUT_PROPS}
                {...currencyAffix}
                aria-label={`Cost per candle, ${name}`}
                value={costText}
                hasError={isSubmitted && costError !== undefined}
                onChangeText={(text) => updateEntry({ unitCost: text })}
              />
            </Column>
          </InputRow>
        )}
      </Column>
    );
  }

  return (
    <InputListScreen
      title="Existing candles"
      header={
        <>
          <Banner
            accent="primary"
            message="For candles you made before using Pourbook. They’re ready to sell from this date, and nothing is taken from your materials."
          />
          <DateField control={control} name="date" label="Date" />
          {recipes.length > 6 && (
            <SearchBox label="Search recipes" query={query} onChange={setQuery} />
          )}
        </>
      }
      sections={[{ key: '', items: filterByQuery(recipes, query, ({ name }) => name) }]}
      getItemKey={({ id }) => id}
      renderItem={renderRecipe}
      emptyView={
        recipes.length > 0
          ? NO_MATCHES
          : {
              icon: 'book',
              title: 'No recipes yet',
              message: 'Write a recipe for each kind of candle, then count them here.',
              action: { label: 'New recipe', onPress: () => router.push('/recipes/new') },
            }
      }
      footer={
        <SaveBar
          error={(isSubmitted && errorMessage) || undefined}
          summary={{
            label: formatCount(
              sumBy(rows, ({ count }) => count),
              'candle',
            ),
            value: formatCurrency(sumBy(rows, ({ count, unitCost }) => count * unitCost)),
          }}
          onPress={form.handleSubmit(
            ({ date }) =>
              errorMessage ||
              submitCommand(
                saveOpeningStockBatches,
                rows.map(({ recipe, count, unitCost }) => ({
                  id: generateId(),
                  recipeId: recipe.id,
                  count,
                  unitCost,
                  date,
                })),
                { message: 'Candles saved', canUndo: true },
              ),
          )}
        />
      }
    />
  );
}
