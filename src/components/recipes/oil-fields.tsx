import { useFieldArray, useWatch, type Control, type FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-formatter';
import { sumBy } from '@/lib/collections';
import { roundDecimal } from '@/lib/decimal';

import { NumberField, useNumberSchemas } from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { Column, TextButton } from '../ui';
import { EMPTY_OIL } from './recipe-form';

interface OilValues {
  fragrances: (typeof EMPTY_OIL)[];
}

/** One picker for a single oil. Parts appear only with a second one. */
export function OilFields<Values extends OilValues>(props: {
  control: Control<Values, unknown, FieldValues>;
  isRequired?: boolean;
}) {
  // Control is invariant in its form's type, so a part of two forms cannot be typed without a cast.
  const control = props.control as unknown as Control<OilValues, unknown, FieldValues>;
  const { formatNumber } = useFormatter();
  const numbers = useNumberSchemas();
  const { fields, append, remove } = useFieldArray({ control, name: 'fragrances' });
  const parts = useWatch({ control, name: 'fragrances' }).map(
    (oil) => numbers.parts.safeParse(oil.parts).data ?? 0,
  );
  const totalParts = sumBy(parts, (value) => value);
  const isBlend = fields.length > 1;
  return (
    <>
      {fields.map((field, index) => (
        <Column key={field.id} gap="sm">
          <MaterialPickerField
            control={control}
            name={`fragrances.${index}.materialId`}
            label={index === 0 ? 'Fragrance' : `Fragrance ${index + 1}`}
            category="fragrance"
            isOptional={!isBlend && !props.isRequired}
            isInitiallyOpen={field.materialId === '' && (index > 0 || props.isRequired)}
            onRemove={isBlend ? () => remove(index) : undefined}
          />
          {(isBlend || totalParts === 0) && (
            <NumberField
              control={control}
              name={`fragrances.${index}.parts`}
              label="Parts"
              hint={`${formatNumber(roundDecimal((100 * (parts[index] ?? 0)) / (totalParts || 1), 1))}% of the fragrance`}
            />
          )}
        </Column>
      ))}
      <TextButton icon="add" label="Blend in another oil" onPress={() => append(EMPTY_OIL)} />
    </>
  );
}
