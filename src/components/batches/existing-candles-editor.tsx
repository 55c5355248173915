import * as z from 'zod/mini';

import { saveOpeningStockBatch, type ProducedBatch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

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
import { Card } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    recipeId: createSelectionSchema('Choose a recipe.'),
    count: numbers.candleCount,
    unitCost: numbers.amount,
    date: dateInputSchema,
  });
}

export function ExistingCandlesEditor({ batch }: { batch: ProducedBatch }) {
  const { formatAmountInput } = useFormatter();
  const { form, control, submitCommand } = useEditor(createSchema, {
    recipeId: batch.recipeId,
    count: String(batch.actualCount),
    unitCost: formatAmountInput(batch.unitCost),
    date: batch.pourDate,
  });

  return (
    <EditorScreen
      title="Existing candles"
      form={form}
      onSave={(fields) =>
        submitCommand(
          saveOpeningStockBatch,
          { id: batch.id, ...fields },
          {
            message: 'Candles saved',
            errorFields: { count_below_used: 'count', future_date: 'date', pour_after_use: 'date' },
          },
        )
      }
    >
      <Card>
        <RecipePickerField control={control} name="recipeId" label="Recipe" />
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
