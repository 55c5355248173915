import { useState } from 'react';
import * as z from 'zod/mini';

import { useRuntime } from '@/context/runtime';
import {
  CATEGORY_UNITS,
  DEFAULT_DENSITY,
  isMaterialReferenced,
  MATERIAL_CATEGORIES,
  saveMaterial,
  type Material,
  type MaterialCategory,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { STOCK_UNITS, type StockUnit } from '@/lib/units';
import { listOptions, MATERIAL_CATEGORY_LABELS } from '@/messages/labels';

import {
  adaptQuantityInput,
  AmountField,
  ChoiceField,
  createQuantityInput,
  EditorScreen,
  NameField,
  nameInputSchema,
  noteInputSchema,
  NumberField,
  QuantityField,
  TextInputField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Button, Card, Disclosure, Section } from '../ui';

const UNIT_OPTIONS = listOptions<StockUnit>({ g: 'Weight', ml: 'Volume', pcs: 'Pieces' });

const QUANTITY_FIELD_NAMES = ['openingQuantity', 'reorderLevel', 'packSize'] as const;

function createSchema(numbers: NumberSchemas) {
  return z
    .object({
      name: nameInputSchema,
      category: z.enum(MATERIAL_CATEGORIES),
      unit: z.enum(STOCK_UNITS),
      densityGPerMl: numbers.density,
      openingQuantity: numbers.quantityOrZero,
      openingCost: numbers.optionalAmount,
      reorderLevel: numbers.quantityOrZero,
      packSize: numbers.quantityOrZero,
      supplierNote: noteInputSchema,
    })
    .check(
      z.refine(
        ({ openingQuantity, openingCost }) => openingQuantity === 0 || openingCost !== undefined,
        { path: ['openingCost'], message: 'Enter what it cost, or 0 if it was free.' },
      ),
      z.refine(({ openingQuantity, openingCost }) => openingQuantity > 0 || !openingCost, {
        path: ['openingQuantity'],
        message: 'Enter how much you have.',
      }),
    );
}

interface MaterialEditorProps {
  material?: Material;
  isForPurchase?: boolean;
  prefill?: { newId?: string; name?: string; category?: MaterialCategory };
}

export function MaterialEditor({ material, isForPurchase, prefill }: MaterialEditorProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const { generateId } = useRuntime();
  const [id, setId] = useState(() => material?.id ?? prefill?.newId ?? generateId());
  const category = material?.category ?? prefill?.category ?? 'wax';
  const unit = material?.unit ?? CATEGORY_UNITS[category][0];
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    name: material?.name ?? prefill?.name ?? '',
    category,
    unit,
    densityGPerMl: formatter.formatNumberInput(material?.densityGPerMl ?? DEFAULT_DENSITY, 2),
    openingQuantity: createQuantityInput(formatter, unit),
    openingCost: '',
    reorderLevel: createQuantityInput(
      formatter,
      unit,
      material?.reorderLevel,
      material?.displayUnit,
    ),
    packSize: createQuantityInput(formatter, unit, material?.packSize, material?.displayUnit),
    supplierNote: material?.supplierNote ?? '',
  });
  const isUnitLocked = material !== undefined && isMaterialReferenced(tables, id);
  const selectableUnits = isUnitLocked ? [unit] : CATEGORY_UNITS[values.category];

  const [isUnitChosen, setIsUnitChosen] = useState(material !== undefined);

  function applyUnit(selectedUnit: StockUnit) {
    form.setValue('unit', selectedUnit);
    if (selectedUnit !== 'ml') form.resetField('densityGPerMl');
    for (const name of QUANTITY_FIELD_NAMES) {
      const input = adaptQuantityInput(values[name], createQuantityInput(formatter, selectedUnit));
      if (input.text !== values[name].text && values[name].storedQuantity !== 0)
        form.setError(name, {
          message: `This was ${values[name].text} ${values[name].unit}. Enter it in the new unit.`,
        });
      form.setValue(name, input);
    }
  }

  /** A category's default unit never replaces one that was chosen or typed in. */
  function applyCategory(selected: MaterialCategory) {
    const isUnitInUse =
      isUnitChosen || QUANTITY_FIELD_NAMES.some((name) => values[name].text !== '');
    const units = CATEGORY_UNITS[selected];
    if (!isUnitLocked && !(isUnitInUse && units.includes(values.unit))) applyUnit(units[0]);
  }

  function saveFields(
    { openingCost: totalCost = 0, ...fields }: z.output<ReturnType<typeof createSchema>>,
    staysOpen = false,
  ) {
    const { openingQuantity: quantity } = fields;
    const openingStock = {
      id: generateId(),
      quantity,
      totalCost,
      date: today,
      inputUnit: values.openingQuantity.unit,
    };
    // The category and units carry over, since a shelf is entered one kind at a time.
    const nextValues = {
      ...values,
      name: '',
      openingCost: '',
      supplierNote: '',
      densityGPerMl: formatter.formatNumberInput(DEFAULT_DENSITY, 2),
    };
    for (const name of QUANTITY_FIELD_NAMES)
      nextValues[name] = { text: '', unit: values[name].unit };
    const change = submitCommand(
      saveMaterial,
      {
        ...fields,
        id,
        packSize: fields.packSize || undefined,
        openingStock: quantity > 0 ? openingStock : undefined,
      },
      {
        message: staysOpen ? `${fields.name} saved` : 'Material saved',
        nextValues: staysOpen ? nextValues : undefined,
        errorFields: {
          unit_not_allowed: 'category',
          duplicate_name: 'name',
          fractional_vessel: () =>
            QUANTITY_FIELD_NAMES.find((name) => fields[name] % 1 !== 0) ?? 'category',
        },
      },
    );
    if (!change || !staysOpen) return;
    setId(generateId());
    setIsUnitChosen(false);
  }

  return (
    <EditorScreen
      key={id}
      title={material ? 'Edit material' : 'New material'}
      form={form}
      onSave={saveFields}
      secondaryButton={
        !material &&
        !prefill?.newId && (
          <Button
            label="Save and add another"
            variant="tinted"
            onPress={form.handleSubmit((fields) => saveFields(fields, true))}
          />
        )
      }
    >
      <Card>
        <NameField
          tableName="materials"
          recordId={id}
          control={control}
          name="name"
          label="Name"
          autoFocus={!material}
        />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={listOptions(MATERIAL_CATEGORY_LABELS)}
          onSelect={applyCategory}
        />
        <ChoiceField
          control={control}
          name="unit"
          label="Measured by"
          hint={
            isUnitLocked ? 'Fixed, because recipes or stock entries use this material.' : undefined
          }
          options={UNIT_OPTIONS.filter(({ value }) => selectableUnits.includes(value))}
          onSelect={(selected) => {
            setIsUnitChosen(true);
            applyUnit(selected);
          }}
        />
        {values.unit === 'ml' && (
          <NumberField
            control={control}
            name="densityGPerMl"
            label="Density"
            suffix="g per ml"
            hint="Recipes go by weight. Your supplier may list this as specific gravity."
          />
        )}
      </Card>
      {!material && !isForPurchase && (
        <Section title="Already on your shelf (optional)">
          <Card>
            <QuantityField control={control} name="openingQuantity" label="Amount you have" />
            <AmountField control={control} name="openingCost" label="What that amount cost" />
          </Card>
        </Section>
      )}
      <Section title="Restocking (optional)">
        <Card>
          <QuantityField
            control={control}
            name="reorderLevel"
            label="Reorder level"
            hint="Shown as low at or below this amount."
          />
          <TextInputField control={control} name="supplierNote" label="Supplier note" multiline />
          <Disclosure label="Sold in packs" isExpanded={material?.packSize !== undefined}>
            <QuantityField
              control={control}
              name="packSize"
              label="Pack size"
              hint="The restock list rounds up to whole packs."
            />
          </Disclosure>
        </Card>
      </Section>
    </EditorScreen>
  );
}
