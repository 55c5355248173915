import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { calculateWeighOut, convertWaterToFill, DEFAULT_WATER_FACTOR } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { usePaywall } from '@/hooks/use-paywall';
import { listOptions } from '@/messages/labels';

import {
  ChoiceField,
  CountField,
  createQuantityInput,
  EditorScreen,
  NumberField,
  QuantityField,
  useNumberSchemas,
  type NumberSchemas,
} from '../forms';
import { AppText, Card, Column, FieldRow, FigureText, ItemGroup, ValueRow } from '../ui';

const MEASURE_OPTIONS = listOptions({ fill: 'Fill weight', water: 'Water weight' });

function createSchema(numbers: NumberSchemas) {
  return z.object({
    measure: z.enum(['fill', 'water']),
    weightG: numbers.positiveQuantity,
    waterFactor: numbers.waterFactor,
    count: numbers.candleCount,
    fragranceLoadPct: numbers.fragranceLoad,
  });
}

function getFormula({
  measure,
  weightG,
  waterFactor,
  fragranceLoadPct,
}: z.output<ReturnType<typeof createSchema>>) {
  return {
    fillWeightG: measure === 'water' ? convertWaterToFill(weightG, waterFactor) : weightG,
    fragranceLoadPct,
  };
}

/** Stores nothing, so leaving it asks no question. */
export function WeighOutCalculator() {
  const formatter = useFormatter();
  const { formatScaleWeight, formatNumber } = formatter;
  const { openLimitedEditor } = usePaywall();
  const numbers = useNumberSchemas();
  const schema = useMemo(() => createSchema(numbers), [numbers]);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      measure: 'fill' as const,
      weightG: createQuantityInput(formatter, 'g'),
      waterFactor: formatter.formatNumberInput(DEFAULT_WATER_FACTOR),
      count: '1',
      fragranceLoadPct: '',
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const parsed = schema.safeParse(values).data;
  const result = parsed && calculateWeighOut(getFormula(parsed), parsed.count);
  const isWater = values.measure === 'water';

  return (
    <EditorScreen
      title="Calculator"
      form={form}
      saveLabel="Save as recipe"
      onSave={(fields) =>
        openLimitedEditor('recipe_limit', { pathname: '/recipes/new', params: getFormula(fields) })
      }
    >
      <Card>
        <FieldRow>
          {Object.entries({ Wax: result?.waxG, Fragrance: result?.fragranceG }).map(
            ([label, weightG]) => (
              <Column key={label} accessible>
                <AppText variant="label" color="secondary">
                  {label}
                </AppText>
                <FigureText
                  testID="weigh-out"
                  color="primary"
                  value={weightG === undefined ? '–' : formatScaleWeight(weightG)}
                />
              </Column>
            ),
          )}
        </FieldRow>
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="measure"
          label="Start from"
          options={MEASURE_OPTIONS}
          onSelect={(measure) => measure === 'fill' && form.resetField('waterFactor')}
        />
        <QuantityField
          control={control}
          name="weightG"
          label={isWater ? 'Water in one vessel' : 'Fill of one candle'}
          autoFocus
        />
        {isWater && (
          <NumberField
            control={control}
            name="waterFactor"
            label="Wax to water factor"
            hint="Wax is lighter than water. Your supplier may list this as specific gravity."
          />
        )}
        <FieldRow>
          <CountField control={control} name="count" label="Number of candles" />
          <NumberField
            control={control}
            name="fragranceLoadPct"
            label="Fragrance load"
            suffix="%"
          />
        </FieldRow>
      </Card>
      {parsed && result && (
        <ItemGroup>
          <ValueRow
            title="Fill per candle"
            value={formatScaleWeight(getFormula(parsed).fillWeightG)}
          />
          <ValueRow
            title="Load"
            caption="Share of the wax"
            value={`${formatNumber(parsed.fragranceLoadPct)}%`}
          />
          <ValueRow
            title="Content"
            caption="Share of the fill"
            value={`${formatNumber(result.contentPercent)}%`}
          />
        </ItemGroup>
      )}
    </EditorScreen>
  );
}
