import { router } from 'expo-router';
import * as z from 'zod/mini';

import {
  correctPour,
  findCostOmissions,
  getBatchName,
  getBatchSize,
  getProducedBatch,
  getRow,
  isProduced,
  pourBatch,
  previewPour,
  type Batch,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  CountField,
  createQuantityInput,
  DateField,
  dateInputSchema,
  EditorScreen,
  QuantityField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Banner, Card } from '../ui';
import { NeedsList } from './needs-list';
import { useCureReminderOffer } from './use-cure-reminder-offer';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    actualCount: numbers.candleCount,
    wasteG: numbers.quantityOrZero,
    pourDate: dateInputSchema,
  });
}

/** Pours a planned batch, or corrects the pour of a produced one. */
export function PourEditor({ batch }: { batch: Batch }) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const { id } = batch;
  const { offerCureReminder } = useCureReminderOffer(id);
  const isCorrection = batch.status !== 'planned';
  const command = isCorrection ? correctPour : pourBatch;
  const { form, control, schema, values, submitStockCommand } = useEditor(createSchema, {
    actualCount: String(getBatchSize(batch)),
    wasteG: createQuantityInput(formatter, 'g', isProduced(batch) ? batch.wasteG : undefined),
    pourDate: !isCorrection && batch.pourDate > today ? today : batch.pourDate,
  });
  const pour = schema.safeParse(values).data;
  const previewTables = useCommandPreview(command, pour && { id, ...pour });
  const poured = previewTables && getProducedBatch(previewTables, id);

  async function savePour(fields: z.output<typeof schema>) {
    const change = await submitStockCommand(
      command,
      { id, ...fields },
      {
        navigate: () => router.dismissTo(`/batches/${id}`),
        message: isCorrection ? 'Pour corrected' : 'Pour saved',
        errorFields: {
          count_below_used: 'actualCount',
          future_date: 'pourDate',
          pour_after_use: 'pourDate',
        },
      },
    );
    if (change && !isCorrection) void offerCureReminder();
  }

  return (
    <EditorScreen
      title={isCorrection ? 'Correct pour' : 'Record the pour'}
      subtitle={getBatchName(tables, batch)}
      form={form}
      notice={describeAbsorbingCounts(tables, previewTables)}
      saveLabel={isCorrection ? 'Save' : 'Mark poured'}
      summary={{
        label: findCostOmissions(poured?.recipeSnapshot)
          ? INCOMPLETE_COST_LABEL
          : 'Cost per candle',
        value: poured && formatter.formatCurrency(poured.unitCost),
      }}
      onSave={savePour}
    >
      <Card>
        <CountField control={control} name="actualCount" label="Candles made" />
        <QuantityField
          control={control}
          name="wasteG"
          label="Wasted wax (optional)"
          hint="Spills and what stayed in the pot."
        />
        <DateField control={control} name="pourDate" label="Pour date" />
      </Card>
      {isCorrection && (
        <Banner
          accent="primary"
          message="Stock and cost are worked out again with the recipe saved with this batch, at the prices of its date."
        />
      )}
      {!isCorrection && pour && poured && (
        <NeedsList
          title="Taken from stock"
          preview={previewPour(tables, {
            batchId: id,
            recipe: getRow(tables, 'recipes', batch.recipeId),
            count: pour.actualCount,
            wasteG: pour.wasteG,
          })}
        />
      )}
    </EditorScreen>
  );
}
