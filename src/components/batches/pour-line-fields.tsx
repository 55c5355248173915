import { useFieldArray } from 'react-hook-form';

import { SPACING } from '@/constants/theme';
import { canSubstitute, findRow, type PourPreview } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

import { adaptQuantityInput, QuantityField, type QuantityInput } from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { CostOmissionsBanner } from '../recipes/cost-lines';
import { Column, ItemGroup, ListItem, Section, TextButton } from '../ui';
import { NeedItem, ShortageBanner, UnassignedFragranceItem } from './needs-list';
import { createLineInput, type PourFormApi } from './pour-form';

interface PourLineFieldsProps {
  form: PourFormApi;
  formulaMaterialIds: readonly string[];
  /** The last valid preview. */
  preview: PourPreview | undefined;
}

/** The lines of a pour. Tapping one opens its material and amount in place. */
export function PourLineFields({ form, formulaMaterialIds, preview }: PourLineFieldsProps) {
  const { control } = form;
  const tables = useTables();
  const formatter = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: 'edits' });
  const edits = form.getValues('edits');
  const findMaterial = (id: string | undefined) => findRow(tables, 'materials', id);
  const findLine = (id: string | undefined) =>
    preview?.lines.find((line) => line.material.id === id);
  const getEditIndex = (id: string) => fields.findIndex((field) => field.formulaMaterialId === id);
  const usedIds = new Set([
    ...formulaMaterialIds.filter((id) => getEditIndex(id) < 0),
    ...edits.map((edit) => edit.materialId),
  ]);
  const appendEdit = (id: string, quantity?: number) =>
    append({
      formulaMaterialId: id,
      materialId: id,
      quantity: createLineInput(formatter, findMaterial(id), quantity),
    });

  function renderEdit(index: number) {
    const field = fields[index];
    const edit = edits[index];
    if (!field || !edit) return null;
    const original = findMaterial(field.formulaMaterialId);
    const line = findLine(edit.materialId);
    const quantityName = `edits.${index}.quantity` as const;
    const setQuantity = (input: QuantityInput) =>
      form.setValue(quantityName, input, { shouldDirty: true });
    return (
      <Column key={field.id} testID="pour-line-edit">
        {line ? (
          <NeedItem line={line} />
        ) : (
          original && <ListItem title={original.name} value="Not used" valueColor="secondary" />
        )}
        <Column
          gap="sm"
          style={{ padding: SPACING.lg, paddingTop: original || line ? 0 : SPACING.lg }}
        >
          <MaterialPickerField
            control={control}
            name={`edits.${index}.materialId`}
            label="Material used"
            initialCategory={original?.category}
            isSelectable={(material) =>
              !usedIds.has(material.id) && (!original || canSubstitute(original, material))
            }
            isInitiallyOpen={field.materialId === ''}
            onSelect={(id) =>
              setQuantity(
                adaptQuantityInput(edit.quantity, createLineInput(formatter, findMaterial(id))),
              )
            }
            onRemove={() =>
              original ? setQuantity({ text: '0', unit: edit.quantity.unit }) : remove(index)
            }
          />
          <QuantityField
            control={control}
            name={quantityName}
            label="Amount used"
            hint={original && 'Leave blank to follow the recipe.'}
          />
          {original && <TextButton label="Back to the recipe" onPress={() => remove(index)} />}
        </Column>
      </Column>
    );
  }

  const { unassignedFragranceG } = preview ?? {};
  return (
    <Section
      title="Taken from stock"
      action={{ label: 'Add a line', onPress: () => appendEdit('') }}
    >
      <ItemGroup>
        {formulaMaterialIds.map((id) => {
          const line = findLine(id);
          return (
            renderEdit(getEditIndex(id)) ??
            (line && <NeedItem key={id} line={line} onPress={() => appendEdit(id)} />)
          );
        })}
        {unassignedFragranceG !== undefined && (
          <UnassignedFragranceItem
            weightG={unassignedFragranceG}
            onPress={() => appendEdit('', unassignedFragranceG)}
          />
        )}
        {fields.map(
          (field, index) =>
            !formulaMaterialIds.includes(field.formulaMaterialId) && renderEdit(index),
        )}
      </ItemGroup>
      <ShortageBanner preview={preview} />
      <CostOmissionsBanner omissions={preview?.omissions} />
    </Section>
  );
}
