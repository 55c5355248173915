import * as z from 'zod/mini';

import {
  calculateRecipeCosting,
  getRow,
  saveOpeningStockBatch,
  type ProducedBatch,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';

import {
  AmountField,
  CountField,
  createSelectionSchema,
  DateField,
  dateInputSchema,
  EditorScreen,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { RecipePickerField } from '../recipes/recipe-picker-field';
import { Banner, Card } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    recipeId: createSelectionSchema('Choose a recipe.'),
    count: numbers.candleCount,
    unitCost: numbers.amount,
    date: dateInputSchema,
  });
}

export function ExistingCandlesEditor({ batch }: { batch?: ProducedBatch }) {
  const tables = useTables();
  const { formatAmountInput } = useFormatter();
  const today = useToday();
  const id = useRecordId(batch?.id);
  const { form, control, submitCommand } = useEditor(createSchema, {
    recipeId: batch?.recipeId ?? '',
    count: String(batch?.actualCount ?? ''),
    unitCost: formatAmountInput(batch?.unitCost),
    date: batch?.pourDate ?? today,
  });

  function prefillUnitCost(recipeId: string) {
    if (batch || form.getFieldState('unitCost').isDirty) return;
    const { unitCost, omissions } = calculateRecipeCosting(
      tables,
      getRow(tables, 'recipes', recipeId),
    );
    form.setValue('unitCost', omissions ? '' : formatAmountInput(unitCost));
  }

  return (
    <EditorScreen
      title="Existing candles"
      form={form}
      onSave={(fields) =>
        submitCommand(
          saveOpeningStockBatch,
          { id, ...fields },
          {
            message: 'Candles saved',
            errorFields: { count_below_used: 'count', future_date: 'date', pour_after_use: 'date' },
          },
        )
      }
    >
      <Banner
        accent="primary"
        message="For candles you made before using Pourbook. They’re ready to sell, and nothing is taken from your materials."
      />
      <Card>
        <RecipePickerField
          control={control}
          name="recipeId"
          label="Recipe"
          onSelect={prefillUnitCost}
        />
        <CountField control={control} name="count" label="Number of candles" />
        <AmountField
          control={control}
          name="unitCost"
          label="Cost per candle"
          hint="What the materials for one candle cost you."
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
    </EditorScreen>
  );
}
