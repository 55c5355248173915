import { router } from 'expo-router';
import * as z from 'zod/mini';

import {
  describeRecordedPour,
  findRow,
  isPourOrPlan,
  planAndPourBatch,
  planBatch,
  previewPour,
  setRecipeArchived,
  type Batch,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  CountField,
  createSelectionSchema,
  DateField,
  dateInputSchema,
  EditorScreen,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { ProductionLimitRow } from '../recipes/production-limit-row';
import { RecipePickerField } from '../recipes/recipe-picker-field';
import { Banner, Button, Card, FieldRow, ItemGroup, ValueRow } from '../ui';
import { NeedsList } from './needs-list';
import { usePourOffers } from './use-pour-offers';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    recipeId: createSelectionSchema('Choose a recipe.'),
    plannedCount: numbers.candleCount,
    cureDays: numbers.optionalCureDays,
    pourDate: dateInputSchema,
  });
}

interface PlanEditorProps {
  batch?: Batch;
  prefill?: Partial<Pick<Batch, 'recipeId' | 'plannedCount' | 'cureDays'>>;
}

export function PlanEditor({ batch, prefill }: PlanEditorProps) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const today = useToday();
  const runCommand = useCommand();
  const id = useRecordId(batch?.id);
  const { offerAfterPour } = usePourOffers(id);
  const { defaultCureDays } = tables.settings;
  const source = batch ?? prefill;
  const { form, control, schema, values, submitCommand, submitStockCommand } = useEditor(
    createSchema,
    {
      recipeId: source?.recipeId ?? '',
      plannedCount: String(source?.plannedCount ?? ''),
      cureDays: String(source?.cureDays ?? defaultCureDays),
      pourDate: batch?.pourDate ?? today,
    },
  );
  const recipe = findRow(tables, 'recipes', values.recipeId);
  const count = schema.shape.plannedCount.safeParse(values.plannedCount).data;

  const createPlanInput = ({ cureDays = defaultCureDays, ...fields }: z.output<typeof schema>) => ({
    id,
    cureDays,
    ...fields,
  });
  const parsed = schema.safeParse(values).data;
  const pouredTables = useCommandPreview(
    planAndPourBatch,
    parsed && parsed.pourDate < today ? createPlanInput(parsed) : undefined,
  );
  const preview = pouredTables
    ? describeRecordedPour(pouredTables, id)
    : recipe &&
      count !== undefined &&
      previewPour(tables, { batchId: id, recipe, count, wasteG: 0 });
  const submitOptions = {
    navigate: batch ? undefined : () => router.replace(`/batches/${id}`),
    errorFields: { future_date: 'pourDate', recipe_archived: 'recipeId' },
  } as const;

  async function savePour(fields: z.output<typeof schema>) {
    const options = { ...submitOptions, message: 'Pour saved' };
    if (await submitStockCommand(planAndPourBatch, createPlanInput(fields), options))
      void offerAfterPour();
  }

  function prefillCount(recipeId: string) {
    const lastBatch = tables.batches.findLast(
      (candidate) => candidate.recipeId === recipeId && isPourOrPlan(candidate),
    );
    if (lastBatch && values.plannedCount === '')
      form.setValue('plannedCount', String(lastBatch.plannedCount));
  }

  return (
    <EditorScreen
      title={batch ? 'Edit batch' : 'New batch'}
      form={form}
      notice={describeAbsorbingCounts(tables, pouredTables)}
      saveLabel="Save and mark poured"
      onSave={savePour}
      secondaryButton={
        <Button
          label="Save"
          variant="tinted"
          isFlexible
          onPress={form.handleSubmit((fields) =>
            submitCommand(planBatch, createPlanInput(fields), submitOptions),
          )}
        />
      }
    >
      {recipe?.archived && recipe.id !== batch?.recipeId && (
        <Banner
          message={`${recipe.name} is archived.`}
          action={{
            label: 'Unarchive it',
            onPress: () =>
              runCommand(
                setRecipeArchived,
                { id: recipe.id, archived: false },
                { onSuccess: () => form.clearErrors('recipeId') },
              ),
          }}
        />
      )}
      <Card>
        <RecipePickerField
          control={control}
          name="recipeId"
          label="Recipe"
          isInitiallyOpen={!source?.recipeId}
          onSelect={prefillCount}
        />
        <FieldRow>
          <CountField control={control} name="plannedCount" label="Number of candles" />
          <CountField
            control={control}
            name="cureDays"
            label="Cure days"
            placeholder={String(defaultCureDays)}
          />
        </FieldRow>
        <DateField control={control} name="pourDate" label="Pour date" />
      </Card>
      {preview && (
        <>
          <NeedsList title="Materials needed" preview={preview} />
          <ItemGroup>
            <ValueRow
              isTotal
              title="Estimated cost"
              value={formatCurrency(preview.totalCost)}
              valueCaption={`${formatCurrency(preview.unitCost)} per candle`}
            />
          </ItemGroup>
        </>
      )}
      {recipe && <ProductionLimitRow formula={recipe} />}
    </EditorScreen>
  );
}
