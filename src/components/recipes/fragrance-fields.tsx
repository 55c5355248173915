import { calculateWeighOut } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { NumberField, useNumberSchemas } from '../forms';
import { Card, ItemGroup, Section, ValueRow } from '../ui';
import { OilFields } from './oil-fields';
import type { RecipeFormApi } from './recipe-form';

export function FragranceFields({ form }: { form: RecipeFormApi }) {
  const { formatQuantity } = useFormatter();
  const numbers = useNumberSchemas();
  const fillWeightG = numbers.positiveQuantity.safeParse(form.getValues('fillWeightG')).data;
  const fragranceLoadPct = numbers.fragranceLoad.safeParse(form.getValues('fragranceLoadPct')).data;
  const weights =
    fillWeightG !== undefined &&
    fragranceLoadPct !== undefined &&
    calculateWeighOut({ fillWeightG, fragranceLoadPct });
  return (
    <Section title="Fragrance">
      <Card>
        <OilFields control={form.control} />
        <NumberField
          control={form.control}
          name="fragranceLoadPct"
          label="Fragrance load"
          suffix="%"
          hint="Percent of the wax weight, from 0 to 15."
        />
        {weights && (
          <ItemGroup>
            <ValueRow title="Wax per candle" value={formatQuantity(weights.waxG, 'g')} />
            <ValueRow
              title="Fragrance per candle"
              value={formatQuantity(weights.fragranceG, 'g')}
            />
          </ItemGroup>
        )}
      </Card>
    </Section>
  );
}
