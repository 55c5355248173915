import { splitFillWeight } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { NumberField, useNumberSchemas } from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { Card, ItemGroup, Section, ValueRow } from '../ui';
import type { RecipeFormApi } from './recipe-form';

export function FragranceFields({ form }: { form: RecipeFormApi }) {
  const { formatQuantity } = useFormatter();
  const numbers = useNumberSchemas();
  const fillWeightG = numbers.positiveQuantity.safeParse(
    form.getValues('formula.fillWeightG'),
  ).data;
  const fragranceLoadPct = numbers.fragranceLoad.safeParse(
    form.getValues('formula.fragranceLoadPct'),
  ).data;
  const weights =
    fillWeightG !== undefined &&
    fragranceLoadPct !== undefined &&
    splitFillWeight({ fillWeightG, fragranceLoadPct });
  return (
    <Section title="Fragrance">
      <Card>
        <MaterialPickerField
          control={form.control}
          name="formula.fragranceMaterialId"
          label="Fragrance"
          category="fragrance"
          isOptional
        />
        <NumberField
          control={form.control}
          name="formula.fragranceLoadPct"
          label="Fragrance load"
          suffix="%"
          hint="Percent of the wax weight, from 0 to 15."
        />
        {weights && (
          <ItemGroup>
            <ValueRow title="Wax per candle" value={formatQuantity(weights.waxG.toNumber(), 'g')} />
            <ValueRow
              title="Fragrance per candle"
              value={formatQuantity(weights.fragranceG.toNumber(), 'g')}
            />
          </ItemGroup>
        )}
      </Card>
    </Section>
  );
}
