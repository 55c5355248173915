import * as z from 'zod/mini';

import {
  CATEGORY_UNITS,
  DEFAULT_DENSITY,
  isMaterialReferenced,
  MATERIAL_CATEGORIES,
  saveMaterial,
  type Material,
  type MaterialCategory,
} from '@/domain';
import { changeStockUnit, createQuantityInput, type NumberSchemas } from '@/forms/number-schemas';
import { nameInputSchema, noteInputSchema } from '@/forms/text-schemas';
import { useToday } from '@/hooks/use-current-time';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { STOCK_UNITS, type StockUnit } from '@/lib/units';
import { listOptions, MATERIAL_CATEGORY_LABELS } from '@/wording/labels';

import {
  AmountField,
  ChoiceField,
  EditorScreen,
  NumberField,
  QuantityField,
  TextInputField,
} from '../editors';
import { Card, Section } from '../ui';

const UNIT_OPTIONS = listOptions<StockUnit>({ g: 'Weight', ml: 'Volume', pcs: 'Pieces' });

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
  prefill?: { newId?: string; name?: string; category?: MaterialCategory };
}

export function MaterialEditor({ material, prefill }: MaterialEditorProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const id = useRecordId(material?.id ?? prefill?.newId);
  const openingStockId = useRecordId();
  const category = material?.category ?? prefill?.category ?? 'wax';
  const unit = material?.unit ?? CATEGORY_UNITS[category][0];
  const { form, control, values, runAndClose } = useEditor(createSchema, {
    name: material?.name ?? prefill?.name ?? '',
    category,
    unit,
    densityGPerMl: formatter.formatNumberInput(material?.densityGPerMl ?? DEFAULT_DENSITY, 2),
    openingQuantity: createQuantityInput(formatter, unit),
    openingCost: '',
    reorderLevel: createQuantityInput(formatter, unit, material?.reorderLevel),
    supplierNote: material?.supplierNote ?? '',
  });
  const isUnitLocked = material !== undefined && isMaterialReferenced(tables, id);
  const selectableUnits = isUnitLocked ? [unit] : CATEGORY_UNITS[values.category];

  function applyUnit(selectedUnit: StockUnit) {
    form.setValue('unit', selectedUnit);
    if (selectedUnit !== 'ml') form.resetField('densityGPerMl');
    for (const name of ['openingQuantity', 'reorderLevel'] as const)
      form.setValue(name, changeStockUnit(formatter, values[name], selectedUnit));
  }

  return (
    <EditorScreen
      title={material ? 'Edit material' : 'New material'}
      form={form}
      onSave={({ openingQuantity: quantity, openingCost: totalCost = 0, ...fields }) =>
        runAndClose(
          saveMaterial,
          {
            ...fields,
            id,
            openingStock:
              quantity > 0 ? { id: openingStockId, quantity, totalCost, date: today } : undefined,
          },
          {
            message: 'Material saved',
            getErrorField: ({ code }) => code === 'unit_not_allowed' && 'category',
          },
        )
      }
    >
      <Card>
        <TextInputField control={control} name="name" label="Name" autoFocus={!material} />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={listOptions(MATERIAL_CATEGORY_LABELS)}
          onSelect={(selected) => isUnitLocked || applyUnit(CATEGORY_UNITS[selected][0])}
        />
        <ChoiceField
          control={control}
          name="unit"
          label="Measured by"
          hint={
            isUnitLocked ? 'Fixed, because recipes or stock entries use this material.' : undefined
          }
          options={UNIT_OPTIONS.filter(({ value }) => selectableUnits.includes(value))}
          onSelect={applyUnit}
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
      {!material && (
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
        </Card>
      </Section>
    </EditorScreen>
  );
}
