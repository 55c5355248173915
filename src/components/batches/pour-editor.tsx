import { router } from 'expo-router';

import {
  correctPour,
  describeRecordedPour,
  getBatchName,
  getBatchSize,
  getRow,
  isProduced,
  pourBatch,
  type Batch,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useLastDefined } from '@/hooks/use-last-defined';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  CountField,
  createQuantityInput,
  DateField,
  EditorScreen,
  QuantityField,
  useEditor,
} from '../forms';
import { Banner, Card, Disclosure, TextButton } from '../ui';
import { createLineInput, createPourMapper, createPourSchema, type PourFields } from './pour-form';
import { PourLineFields } from './pour-line-fields';
import { usePourOffers } from './use-pour-offers';

/** Pours a planned batch, or corrects the pour of a produced one. */
export function PourEditor({ batch }: { batch: Batch }) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const { id } = batch;
  const { offerAfterPour, offerSaleMove } = usePourOffers(id);
  const isCorrection = isProduced(batch);
  const command: typeof correctPour = isCorrection ? correctPour : pourBatch;
  const storedEdits = createPourMapper(tables, batch, false)
    .listEdits()
    .map((edit) => ({
      ...edit,
      quantity: createLineInput(
        formatter,
        getRow(tables, 'materials', edit.materialId),
        edit.quantity,
      ),
    }));
  const { form, control, schema, values, submitStockCommand } = useEditor(createPourSchema, {
    actualCount: String(getBatchSize(batch)),
    wasteG: createQuantityInput(formatter, 'g', isCorrection ? batch.wasteG : undefined),
    pourDate: isCorrection ? batch.pourDate : today,
    cureDays: String(batch.cureDays),
    usesCurrentRecipe: false,
    edits: storedEdits,
  });
  const { usesCurrentRecipe } = values;
  const { formulaMaterialIds, createPourInput } = createPourMapper(
    tables,
    batch,
    usesCurrentRecipe,
  );
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(command, parsed && createPourInput(parsed));
  const preview = previewTables && describeRecordedPour(previewTables, id);
  const lastPreview = useLastDefined(preview);

  async function savePour(fields: PourFields) {
    const getEditIndex = (materialId: unknown) =>
      fields.edits.findIndex((edit) => edit.materialId === materialId);
    const change = await submitStockCommand(command, createPourInput(fields), {
      navigate: () => router.dismissTo(`/batches/${id}`),
      message: isCorrection ? 'Pour corrected' : 'Pour saved',
      errorFields: {
        count_below_used: 'actualCount',
        future_date: 'pourDate',
        pour_after_use: 'pourDate',
        fractional_vessel: ({ materialId }) => `edits.${getEditIndex(materialId)}.quantity`,
        unit_mismatch: ({ substituteId }) => `edits.${getEditIndex(substituteId)}.materialId`,
      },
    });
    if (change) void (isCorrection ? offerSaleMove() : offerAfterPour());
  }

  function toggleRecipeSource() {
    form.setValue('edits', usesCurrentRecipe ? storedEdits : []);
    form.setValue('usesCurrentRecipe', !usesCurrentRecipe, { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={isCorrection ? 'Correct pour' : 'Record the pour'}
      subtitle={getBatchName(tables, batch)}
      form={form}
      notice={describeAbsorbingCounts(tables, previewTables)}
      saveLabel={isCorrection ? 'Save' : 'Mark poured'}
      summary={{
        label: preview?.omissions ? INCOMPLETE_COST_LABEL : 'Cost per candle',
        value: preview && formatter.formatCurrency(preview.unitCost),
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
        {!isCorrection && batch.pourDate < today && values.pourDate !== batch.pourDate && (
          <TextButton
            label={`Poured on ${formatDate(batch.pourDate)}, as planned`}
            onPress={() => form.setValue('pourDate', batch.pourDate, { shouldDirty: true })}
          />
        )}
        {isCorrection && (
          <Disclosure label="Change cure days">
            <CountField control={control} name="cureDays" label="Cure days" />
          </Disclosure>
        )}
      </Card>
      <PourLineFields form={form} formulaMaterialIds={formulaMaterialIds} preview={lastPreview} />
      {isCorrection && (
        <Banner
          accent="primary"
          message={
            usesCurrentRecipe
              ? 'These lines follow today’s recipe and densities, at the prices of the pour date.'
              : 'These lines follow the recipe saved with this batch, at the prices of the pour date.'
          }
          action={{
            label: usesCurrentRecipe ? 'Use the saved recipe' : 'Use the current recipe',
            onPress: toggleRecipeSource,
          }}
        />
      )}
    </EditorScreen>
  );
}
