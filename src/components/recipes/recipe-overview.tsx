import { router } from 'expo-router';

import {
  calculatePriceMargin,
  calculateRecipeCosting,
  calculateWeighOut,
  getCandleStock,
  removeRecipe,
  setRecipeArchived,
  type Recipe,
} from '@/domain';
import { useArchiving } from '@/hooks/use-archiving';
import { useCommand } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';
import { describeRecipeSize, formatMargin } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';

import { BurnTestComparison } from '../burn-tests/burn-test-comparison';
import {
  ActionBar,
  Button,
  CountsCard,
  FigureCard,
  IconAction,
  ItemGroup,
  MenuButton,
  ScrollScreen,
  Section,
  ValueRow,
} from '../ui';
import { CostLines, CostOmissionsBanner } from './cost-lines';
import { ProductionLimitRow } from './production-limit-row';
import { RecipeHistory } from './recipe-history';

function RecipeActions({ recipe }: { recipe: Recipe }) {
  const runCommand = useCommand();
  const { openLimitedEditor } = usePaywall();
  const { archiveAction, offerArchive } = useArchiving(setRecipeArchived, recipe);
  const { id } = recipe;
  return (
    <>
      <IconAction
        icon="create-outline"
        accent="primary"
        label="Edit recipe"
        onPress={() => router.push(`/recipes/${id}/edit`)}
      />
      <MenuButton
        title={recipe.name}
        actions={[
          {
            label: 'Duplicate',
            onPress: () => openLimitedEditor('recipe_limit', `/recipes/new?sourceId=${id}`),
          },
          archiveAction,
          {
            label: 'Delete',
            variant: 'danger',
            onPress: () =>
              runCommand(
                removeRecipe,
                { id },
                {
                  message: 'Recipe deleted',
                  canUndo: true,
                  closesScreen: true,
                  onSuccess: navigateBack,
                  onError: offerArchive,
                },
              ),
          },
        ]}
      />
    </>
  );
}

export function RecipeOverview({ recipe }: { recipe: Recipe }) {
  const tables = useTables();
  const { formatCurrency, formatQuantity, formatNumber } = useFormatter();
  const { id, defaultPrice } = recipe;
  const { unitCost, lines, omissions } = calculateRecipeCosting(tables, recipe);
  const { waxG, fragranceG } = calculateWeighOut(recipe);
  const { ready, curing, planned } = getCandleStock(tables, id, useToday());
  return (
    <ScrollScreen
      title={recipe.name}
      headerActions={<RecipeActions recipe={recipe} />}
      footer={
        <ActionBar>
          <Button
            label="Plan a batch"
            isFlexible
            onPress={() => router.push(`/batches/new?recipeId=${id}`)}
          />
        </ActionBar>
      }
    >
      <FigureCard
        label="Cost per candle"
        value={formatCurrency(unitCost)}
        caption={describeRecipeSize(tables, recipe, useFormatter())}
        badge={recipe.archived ? { label: 'Archived', accent: 'secondary' } : undefined}
      />
      <CostOmissionsBanner omissions={omissions} />
      <ItemGroup>
        <ValueRow
          title="Selling price"
          value={defaultPrice === undefined ? 'Not set' : formatCurrency(defaultPrice)}
          valueCaption={formatMargin(calculatePriceMargin(defaultPrice ?? 0, { unitCost }))}
          onPress={() => router.push(`/recipes/${id}/edit`)}
        />
        <ValueRow title="Wax per candle" value={formatQuantity(waxG, 'g')} />
        <ValueRow
          title="Fragrance per candle"
          value={formatQuantity(fragranceG, 'g')}
          valueCaption={`${formatNumber(recipe.fragranceLoadPct)}% load`}
        />
        {recipe.notes !== undefined && <ValueRow title="Notes" note={recipe.notes} />}
      </ItemGroup>
      <Section title="Cost">
        <CostLines lines={lines} total={unitCost} totalLabel="Cost per candle" />
      </Section>
      <Section title="Stock">
        <CountsCard counts={{ Ready: ready, Curing: curing, Planned: planned }} />
        <ProductionLimitRow formula={recipe} />
      </Section>
      <RecipeHistory recipeId={id} />
      <BurnTestComparison recipeId={id} />
    </ScrollScreen>
  );
}
