import { useMemo } from 'react';
import { useFieldArray } from 'react-hook-form';
import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useRuntime } from '@/context/runtime';
import { findRow, getNameKey, getRow, listRecipeSizes, saveScentRecipes } from '@/domain';
import { useChangeEffect } from '@/hooks/use-change-effect';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { describeRecipeSize, formatCount, joinCaption } from '@/messages/phrases';

import {
  EditorScreen,
  nameInputSchema,
  TextInputField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Banner, Card, CheckboxItem, ExpandableGroup, FieldError, Section } from '../ui';
import { OilFields } from './oil-fields';
import { createOilsSchema, EMPTY_OIL } from './recipe-form';

function createSchema(numbers: NumberSchemas) {
  return z
    .object({
      fragrances: createOilsSchema(numbers),
      scent: z.string(),
      recipes: z
        .array(z.object({ id: z.string(), sourceId: z.string(), name: nameInputSchema }))
        .check(z.minLength(1, 'Tick at least one size.')),
    })
    .check(
      z.refine(({ fragrances }) => fragrances.length > 0, {
        path: ['fragrances', 0, 'materialId'],
        message: 'Choose an oil.',
      }),
    );
}

/** Copies the ticked sizes with other oils. Each prefilled name follows its source until it is edited. */
export function ScentEditor() {
  const { generateId } = useRuntime();
  const tables = useTables();
  const formatter = useFormatter();
  const sizes = useMemo(() => listRecipeSizes(tables), [tables]);
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    fragrances: [EMPTY_OIL],
    scent: '',
    recipes: [],
  });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'recipes',
    keyName: 'fieldKey',
  });
  const sizeErrors = form.formState.errors.recipes;
  const sizeError = sizeErrors?.root?.message ?? sizeErrors?.message;
  const { scent } = values;
  const oilNames = values.fragrances
    .flatMap(
      ({ materialId }) =>
        findRow(tables, 'materials', materialId)?.name.replace(
          /(?: fragrance| essential)? oil$/i,
          '',
        ) ?? [],
    )
    .join(' & ');

  function createName(scentName: string, sourceId: string): string {
    const { vesselMaterialId, fillWeightG } = getRow(tables, 'recipes', sourceId);
    const size =
      findRow(tables, 'materials', vesselMaterialId)?.name ??
      formatter.formatQuantity(fillWeightG, 'g');
    return `${scentName.trim()} ${size}`.trim().slice(0, MAX_NAME_LENGTH);
  }

  useChangeEffect(oilNames, (previous) => scent === previous && form.setValue('scent', oilNames));
  useChangeEffect(scent, (previous) =>
    values.recipes.forEach(({ sourceId, name }, index) => {
      if (name === createName(previous, sourceId))
        form.setValue(`recipes.${index}.name`, createName(scent, sourceId));
    }),
  );

  return (
    <EditorScreen
      title="New scent"
      form={form}
      summary={{ label: 'New recipes', value: String(fields.length) }}
      onSave={(input) =>
        submitCommand(saveScentRecipes, input, {
          message: `${formatCount(input.recipes.length, 'recipe')} saved`,
          canUndo: true,
          errorFields: {
            duplicate_name: ({ name }) =>
              `recipes.${input.recipes.findLastIndex((recipe) => getNameKey(recipe.name) === getNameKey(String(name)))}.name`,
          },
        })
      }
    >
      <Card>
        <OilFields control={control} isRequired />
        <TextInputField control={control} name="scent" label="Scent name" />
      </Card>
      <Section title="Sizes to copy">
        {sizes.length === 0 && (
          <Banner message="Write one scented recipe first, to copy its size." />
        )}
        <ExpandableGroup
          items={sizes}
          renderItem={(source) => {
            const index = fields.findIndex(({ sourceId }) => sourceId === source.id);
            return (
              <CheckboxItem
                key={source.id}
                label={describeRecipeSize(tables, source, formatter)}
                caption={joinCaption(
                  `As ${source.name}`,
                  `${formatter.formatNumber(source.fragranceLoadPct)}% load`,
                )}
                isChecked={index >= 0}
                onPress={() =>
                  index >= 0
                    ? remove(index)
                    : append({
                        id: generateId(),
                        sourceId: source.id,
                        name: createName(scent, source.id),
                      })
                }
              />
            );
          }}
        />
        {fields.length === 0 && sizeError !== undefined && <FieldError message={sizeError} />}
      </Section>
      {fields.length > 0 && (
        <Section title="Names">
          <Card>
            {fields.map(({ fieldKey }, index) => (
              <TextInputField
                key={fieldKey}
                control={control}
                name={`recipes.${index}.name`}
                label={`Name ${index + 1}`}
              />
            ))}
          </Card>
        </Section>
      )}
    </EditorScreen>
  );
}
