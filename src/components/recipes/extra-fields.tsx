import { useFieldArray } from 'react-hook-form';

import { QuantityField } from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { useMaterialUnit } from '../inventory/use-material-unit';
import { Button, Card, Column, Section } from '../ui';
import type { RecipeFormApi } from './recipe-form';

export function ExtraFields({ form }: { form: RecipeFormApi }) {
  const { control } = form;
  const { createInput, changeMaterial } = useMaterialUnit('weighing');
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  return (
    <Section title="Wick, dye, label and more">
      <Card>
        {fields.map((field, index) => {
          const quantityName = `extras.${index}.qtyPerUnit` as const;
          return (
            <Column key={field.id} gap="sm">
              <MaterialPickerField
                control={control}
                name={`extras.${index}.materialId`}
                label={`Component ${index + 1}`}
                initialCategory="wick"
                isInitiallyOpen={field.materialId === ''}
                onSelect={(materialId) =>
                  form.setValue(
                    quantityName,
                    changeMaterial(form.getValues(quantityName), materialId),
                  )
                }
                onRemove={() => remove(index)}
              />
              <QuantityField control={control} name={quantityName} label="Amount per candle" />
            </Column>
          );
        })}
        <Button
          label="Add component"
          icon="add"
          variant="tinted"
          onPress={() => append({ materialId: '', qtyPerUnit: createInput('', 1) })}
        />
      </Card>
    </Section>
  );
}
