import * as z from 'zod/mini';

import { MELT_POOL_VALUES, saveBurnTest, SOOT_VALUES, type Burn, type BurnTest } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { listOptions, MELT_POOL_LABELS, SOOT_LABELS } from '@/messages/labels';

import {
  ChoiceField,
  createQuantityInput,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  noteInputSchema,
  NumberField,
  QuantityField,
  TextInputField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Card, FieldRow, Section } from '../ui';

const NOT_NOTED = { '': 'Not noted' };
const SCENT_THROW_OPTIONS = [
  ...listOptions(NOT_NOTED),
  ...['1', '2', '3', '4', '5'].map((value) => ({ value, label: value })),
];

function createSchema(numbers: NumberSchemas) {
  return z.object({
    hours: numbers.burnHours,
    weightAfterG: numbers.optionalPositiveQuantity,
    meltPool: z.enum(['', ...MELT_POOL_VALUES]),
    soot: z.enum(['', ...SOOT_VALUES]),
    scentThrow: z.string(),
    date: dateInputSchema,
    note: noteInputSchema,
  });
}

/** Edits the burn at `index`, or adds one. */
export function BurnEditor({
  burnTest,
  index = burnTest.burns.length,
}: {
  burnTest: BurnTest;
  index?: number;
}) {
  const formatter = useFormatter();
  const today = useToday();
  const burn = burnTest.burns[index];
  const hours = (burn ?? burnTest.burns.at(-1))?.hours;
  const { form, control, submitCommand } = useEditor(createSchema, {
    hours: hours === undefined ? '' : formatter.formatNumberInput(hours),
    weightAfterG: createQuantityInput(formatter, 'g', burn?.weightAfterG),
    meltPool: burn?.meltPool ?? '',
    soot: burn?.soot ?? '',
    scentThrow: String(burn?.scentThrow ?? ''),
    date: burn?.date ?? today,
    note: burn?.note ?? '',
  });
  const spliceBurns = (...replacements: Burn[]) => ({
    ...burnTest,
    burns: burnTest.burns.toSpliced(index, 1, ...replacements),
  });

  return (
    <EditorScreen
      title={`Burn ${index + 1}`}
      subtitle={burnTest.wick}
      form={form}
      onSave={({ meltPool, soot, scentThrow, ...fields }) =>
        submitCommand(
          saveBurnTest,
          spliceBurns({
            ...fields,
            meltPool: meltPool || undefined,
            soot: soot || undefined,
            scentThrow: Number(scentThrow) || undefined,
          }),
          {
            message: 'Burn saved',
            errorFields: {
              future_date: 'date',
              burn_before_start: 'date',
              weight_increased: 'weightAfterG',
            },
          },
        )
      }
      headerActions={
        burn && (
          <DeleteAction
            label="Delete burn"
            onPress={() =>
              submitCommand(saveBurnTest, spliceBurns(), { message: 'Burn deleted', canUndo: true })
            }
          />
        )
      }
    >
      <Card>
        <FieldRow>
          <NumberField control={control} name="hours" label="Hours lit" />
          <QuantityField control={control} name="weightAfterG" label="Weight after" />
        </FieldRow>
        <DateField control={control} name="date" label="Date" />
      </Card>
      <Section title="What you saw (optional)">
        <Card>
          <ChoiceField
            control={control}
            name="meltPool"
            label="Melt pool"
            options={listOptions({ ...NOT_NOTED, ...MELT_POOL_LABELS })}
          />
          <ChoiceField
            control={control}
            name="soot"
            label="Soot"
            options={listOptions({ ...NOT_NOTED, ...SOOT_LABELS })}
          />
          <ChoiceField
            control={control}
            name="scentThrow"
            label="Scent throw"
            hint="From 1, faint, to 5, strong."
            options={SCENT_THROW_OPTIONS}
          />
          <TextInputField control={control} name="note" label="Note" multiline />
        </Card>
      </Section>
    </EditorScreen>
  );
}
