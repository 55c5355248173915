import { useFieldArray, useFormState } from 'react-hook-form';

import { calculateBlendTotal } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { NumberField, useNumberSchemas } from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { Button, Card, Column, FieldError, Section } from '../ui';
import type { RecipeFormApi } from './recipe-form';

export function WaxBlendFields({ form }: { form: RecipeFormApi }) {
  const { control } = form;
  const { formatNumber, formatNumberInput } = useFormatter();
  const { waxPercent } = useNumberSchemas();
  const { fields, append, remove } = useFieldArray({ control, name: 'waxes' });
  const blendError = useFormState({ control }).errors.root?.blend?.message;
  const blendTotal = calculateBlendTotal(
    form
      .getValues('waxes')
      .map(({ percent }) => ({ percent: waxPercent.safeParse(percent).data ?? 0 })),
  );

  return (
    <Section title="Wax blend" value={`Total ${formatNumber(blendTotal)}%`}>
      <Card>
        {fields.map((field, index) => (
          <Column key={field.id} gap="sm">
            <MaterialPickerField
              control={control}
              name={`waxes.${index}.materialId`}
              label={index === 0 ? 'Wax' : `Wax ${index + 1}`}
              category="wax"
              isInitiallyOpen={index > 0 && field.materialId === ''}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
            <NumberField
              control={control}
              name={`waxes.${index}.percent`}
              label="Share of blend"
              suffix="%"
            />
          </Column>
        ))}
        {blendError !== undefined && blendTotal !== 100 && <FieldError message={blendError} />}
        <Button
          label="Add another wax"
          icon="add"
          variant="tinted"
          onPress={() =>
            append({
              materialId: '',
              percent: blendTotal < 100 ? formatNumberInput(100 - blendTotal) : '',
            })
          }
        />
      </Card>
    </Section>
  );
}
