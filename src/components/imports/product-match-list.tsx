import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { RANGES } from '@/constants/limits';
import { useRuntime } from '@/context/runtime';
import { createRecipeRanker, getRow, type MatchChoice, type SourceProduct } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';
import { formatCount, joinCaption, truncateNote } from '@/messages/phrases';

import { SaveBar, useNumberSchemas } from '../forms';
import {
  Column,
  InputListScreen,
  InputRow,
  ListItem,
  NO_MATCHES,
  OptionSheet,
  Stepper,
} from '../ui';

interface ProductMatchListProps {
  products: readonly SourceProduct[];
  onChange(productKeys: readonly string[], match: MatchChoice): void;
  onContinue(): void;
}

const NOT_A_CANDLE = { value: 'none', label: 'Not a candle' };

export function ProductMatchList({ products, onChange, onContinue }: ProductMatchListProps) {
  const { overlays } = useRuntime();
  const tables = useTables();
  const numbers = useNumberSchemas();
  const [openProduct, setOpenProduct] = useState<SourceProduct>();
  const [countTexts, setCountTexts] = useState<ReadonlyMap<string, string>>(new Map());
  const rankRecipes = useMemo(() => createRecipeRanker(tables.recipes), [tables.recipes]);
  const unmatched = products.filter(({ match }) => !match);
  const hasInvalidCount = ({ productKey, match }: SourceProduct) =>
    match?.recipeId !== undefined &&
    countTexts.has(productKey) &&
    !numbers.candleCount.safeParse(countTexts.get(productKey)).success;
  const invalid = products.find(hasInvalidCount);

  async function confirmMatches() {
    if (invalid) return;
    if (unmatched.length > 0) {
      const answer = await overlays.showDialog({
        title: `${formatCount(unmatched.length, 'product has', 'products have')} no recipe`,
        message: 'What isn’t a candle counts as income, with no cost or stock.',
        details: unmatched.map(({ name, qty }) => ({ label: name, value: `${qty} sold` })),
        actions: [{ value: 'other', label: 'These aren’t candles' }],
        dismissLabel: 'Keep matching',
      });
      if (!answer) return;
      onChange(
        unmatched.map(({ productKey }) => productKey),
        { candlesPerItem: 1 },
      );
    }
    onContinue();
  }

  function renderProduct(product: SourceProduct) {
    const { productKey, name, qty, match, isConfirmed } = product;
    const recipeId = match?.recipeId;
    const matchText = recipeId ? getRow(tables, 'recipes', recipeId).name : NOT_A_CANDLE.label;
    return (
      <Column key={productKey}>
        <ListItem
          title={match ? matchText : 'Choose a recipe'}
          caption={joinCaption(name, `${qty}\u00a0sold`)}
          badge={
            isConfirmed
              ? undefined
              : match
                ? { label: 'Suggested', accent: 'primary' }
                : { label: 'To do', accent: 'warning' }
          }
          onPress={() => setOpenProduct(product)}
        />
        {recipeId && (
          <InputRow caption="Candles in each">
            <Stepper
              label={name}
              value={countTexts.get(productKey) ?? String(match.candlesPerItem)}
              hasError={hasInvalidCount(product)}
              onChange={(text) => {
                setCountTexts(new Map(countTexts).set(productKey, text));
                onChange([productKey], {
                  recipeId,
                  candlesPerItem: numbers.candleCount.safeParse(text).data ?? 1,
                });
              }}
            />
          </InputRow>
        )}
      </Column>
    );
  }

  return (
    <>
      <InputListScreen
        title="Match products"
        subtitle="Pourbook remembers these for the next file."
        sections={[{ key: '', items: products }]}
        getItemKey={({ productKey }) => productKey}
        renderItem={renderProduct}
        emptyView={NO_MATCHES}
        footer={
          <SaveBar
            saveLabel="Continue"
            summary={{
              label: 'Matched',
              value: `${products.length - unmatched.length} of ${products.length}`,
            }}
            error={
              invalid &&
              `${truncateNote(invalid.name)}: enter 1 to ${RANGES.candleCount.max} candles in each.`
            }
            onPress={confirmMatches}
          />
        }
      />
      {openProduct && (
        <OptionSheet
          title={truncateNote(openProduct.name) ?? ''}
          isSearchable
          options={[
            NOT_A_CANDLE,
            ...Array.from(
              new Set([
                ...rankRecipes(openProduct.name).map(({ recipe }) => recipe),
                ...sortByName(tables.recipes),
              ]),
              ({ id, name }) => ({ value: id, label: name }),
            ),
          ]}
          selectedValue={openProduct.match && (openProduct.match.recipeId ?? NOT_A_CANDLE.value)}
          createAction={{ label: 'New recipe', onPress: () => router.push('/recipes/new') }}
          onSelect={(value) =>
            onChange([openProduct.productKey], {
              recipeId: value === NOT_A_CANDLE.value ? undefined : value,
              candlesPerItem: openProduct.match?.candlesPerItem ?? 1,
            })
          }
          onClose={() => setOpenProduct(undefined)}
        />
      )}
    </>
  );
}
