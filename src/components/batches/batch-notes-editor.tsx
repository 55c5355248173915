import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  getBatchName,
  listRecipeBatches,
  saveBatchReview,
  type Batch,
  type Temperatures,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { convertTemperature, TEMPERATURE_UNITS } from '@/lib/units';
import { listOptions } from '@/messages/labels';

import {
  ChoiceField,
  createOptionalTextSchema,
  EditorScreen,
  noteInputSchema,
  NumberField,
  TextInputField,
  useEditor,
  useNumberSchemas,
  type NumberSchemas,
} from '../forms';
import { Card, Disclosure, FieldRow } from '../ui';

function createSchema({ optionalTemperature }: NumberSchemas) {
  return z.object({
    resultNotes: noteInputSchema,
    labelCode: createOptionalTextSchema(MAX_NAME_LENGTH),
    temperatures: z.object({
      unit: z.enum(TEMPERATURE_UNITS),
      oilAdded: optionalTemperature,
      poured: optionalTemperature,
      room: optionalTemperature,
    }),
  });
}

const READING_LABELS = listOptions({ oilAdded: 'Oil added at', poured: 'Poured at', room: 'Room' });

export function BatchNotesEditor({ batch }: { batch: Batch }) {
  const tables = useTables();
  const { formatNumber } = useFormatter();
  const { optionalTemperature } = useNumberSchemas();
  const formatReading = (value: number | undefined) =>
    value === undefined ? '' : formatNumber(value);
  const createTemperatureInputs = (temperatures: Temperatures | undefined) => ({
    unit: temperatures?.unit ?? (tables.settings.weightDisplay === 'oz' ? 'F' : 'C'),
    oilAdded: formatReading(temperatures?.oilAdded),
    poured: formatReading(temperatures?.poured),
    room: formatReading(temperatures?.room),
  });
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    resultNotes: batch.resultNotes ?? '',
    labelCode: batch.labelCode ?? '',
    temperatures: createTemperatureInputs(batch.temperatures),
  });
  const { unit } = values.temperatures;

  function prefillTemperatures() {
    const source = listRecipeBatches(tables, batch.recipeId).find(
      ({ temperatures }) => temperatures,
    );
    form.setValue('temperatures', createTemperatureInputs(source?.temperatures), {
      shouldDirty: true,
    });
  }

  function convertReadings(selectedUnit: Temperatures['unit']) {
    for (const { value: name } of selectedUnit === unit ? [] : READING_LABELS) {
      const reading = optionalTemperature.safeParse(values.temperatures[name]).data;
      if (reading !== undefined)
        form.setValue(
          `temperatures.${name}`,
          formatReading(convertTemperature(reading, selectedUnit)),
        );
    }
  }

  return (
    <EditorScreen
      title="Batch notes"
      subtitle={getBatchName(tables, batch)}
      form={form}
      onSave={(fields) => submitCommand(saveBatchReview, { id: batch.id, ...fields })}
    >
      <Card>
        <TextInputField
          control={control}
          name="resultNotes"
          label="How did it turn out?"
          hint="Tops, scent, burn, and what to change next time."
          multiline
          autoFocus
        />
        <Disclosure label="Label code" isExpanded={batch.labelCode !== undefined}>
          <TextInputField
            control={control}
            name="labelCode"
            label="Label code"
            hint="Search for it in Batches."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Disclosure>
        <Disclosure
          label="Temperatures"
          isExpanded={batch.temperatures !== undefined}
          onExpand={prefillTemperatures}
        >
          <ChoiceField
            control={control}
            name="temperatures.unit"
            label="Temperatures"
            options={listOptions({ C: '°C', F: '°F' })}
            onSelect={convertReadings}
          />
          <FieldRow>
            {READING_LABELS.map(({ value: name, label }) => (
              <NumberField
                key={name}
                control={control}
                name={`temperatures.${name}`}
                label={label}
                suffix={`°${unit}`}
              />
            ))}
          </FieldRow>
        </Disclosure>
      </Card>
    </EditorScreen>
  );
}
