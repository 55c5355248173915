import { useMemo, useState } from 'react';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  calculateBlendTotal,
  calculateRecipeCosting,
  findRow,
  listFormulaMaterialIds,
  saveRecipe,
  type Recipe,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';

import {
  createQuantityInput,
  EditorScreen,
  NameField,
  QuantityField,
  TextInputField,
  useEditor,
  useNumberSchemas,
} from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { useMaterialUnit } from '../inventory/use-material-unit';
import { Card, Section } from '../ui';
import { CostLines, CostOmissionsBanner } from './cost-lines';
import { ExtraFields } from './extra-fields';
import { FragranceFields } from './fragrance-fields';
import { ProductionLimitRow } from './production-limit-row';
import { createFormulaSchema, createRecipeSchema, EMPTY_OIL } from './recipe-form';
import { RecipePriceFields } from './recipe-price-fields';
import { WaxBlendFields } from './wax-blend-fields';

interface RecipeEditorProps {
  recipe?: Recipe;
  /** `source` is a recipe to duplicate. */
  prefill?: { newId?: string; name?: string; source?: Recipe } & Partial<
    Pick<Recipe, 'fillWeightG' | 'fragranceLoadPct'>
  >;
}

const COPY_SUFFIX = ' copy';

export function RecipeEditor({ recipe, prefill }: RecipeEditorProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const { createInput } = useMaterialUnit('weighing');
  const id = useRecordId(recipe?.id ?? prefill?.newId);
  const source = recipe ?? prefill?.source;
  const copyName =
    prefill?.source &&
    prefill.source.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  const [defaultWaxId] = useState(() => {
    const [first, second] = tables.materials.filter(
      ({ category, archived }) => category === 'wax' && !archived,
    );
    return first && !second ? first.id : '';
  });
  const { fillWeightG, fragranceLoadPct } = source ?? prefill ?? {};
  const { form, control, values, submitCommand } = useEditor(createRecipeSchema, {
    name: recipe?.name ?? copyName ?? prefill?.name ?? '',
    vesselMaterialId: source?.vesselMaterialId ?? '',
    fillWeightG: createQuantityInput(formatter, 'g', fillWeightG),
    waxes: (source?.waxes ?? [{ materialId: defaultWaxId, percent: 100 }]).map(
      ({ materialId, percent }) => ({
        materialId,
        percent: formatter.formatNumberInput(percent),
      }),
    ),
    fragrances: source?.fragrances.length
      ? source.fragrances.map(({ materialId, parts }) => ({
          materialId,
          parts: formatter.formatNumberInput(parts),
        }))
      : [EMPTY_OIL],
    fragranceLoadPct:
      fragranceLoadPct === undefined ? '' : formatter.formatNumberInput(fragranceLoadPct),
    extras: (source?.extras ?? []).map(({ materialId, qtyPerUnit }) => ({
      materialId,
      qtyPerUnit: createInput(materialId, qtyPerUnit),
    })),
    defaultPrice: formatter.formatAmountInput(source?.defaultPrice),
    notes: source?.notes ?? '',
  });
  const numbers = useNumberSchemas();
  const formula = useMemo(() => createFormulaSchema(numbers), [numbers]).safeParse(values).data;
  const isCostable =
    formula &&
    calculateBlendTotal(formula.waxes) === 100 &&
    listFormulaMaterialIds(formula).every((materialId) => findRow(tables, 'materials', materialId));
  const costing = isCostable ? calculateRecipeCosting(tables, formula) : undefined;

  return (
    <EditorScreen
      title={recipe ? 'Edit recipe' : 'New recipe'}
      subtitle={recipe?.archived ? 'Archived' : undefined}
      form={form}
      summary={{
        label: costing?.omissions ? INCOMPLETE_COST_LABEL : 'Cost per candle',
        value: costing && formatter.formatCurrency(costing.unitCost),
      }}
      onSave={(fields) =>
        submitCommand(
          saveRecipe,
          { id, ...fields },
          {
            message: 'Recipe saved',
            errorFields: { wax_blend_total: 'root.blend', duplicate_name: 'name' },
          },
        )
      }
    >
      <Card>
        <NameField
          tableName="recipes"
          recordId={id}
          control={control}
          name="name"
          label="Name"
          autoFocus={!recipe}
        />
        <MaterialPickerField
          control={control}
          name="vesselMaterialId"
          label="Vessel"
          category="vessel"
          isOptional
        />
        <QuantityField
          control={control}
          name="fillWeightG"
          label="Fill weight"
          hint="Wax and fragrance together, for one candle."
        />
      </Card>
      <WaxBlendFields form={form} />
      <FragranceFields form={form} />
      <ExtraFields form={form} />
      {formula && costing && (
        <Section title="Cost">
          <CostOmissionsBanner omissions={costing.omissions} />
          <CostLines lines={costing.lines} total={costing.unitCost} totalLabel="Cost per candle" />
          <ProductionLimitRow formula={formula} />
        </Section>
      )}
      <RecipePriceFields form={form} costing={costing} />
      <Card>
        <TextInputField control={control} name="notes" label="Notes (optional)" multiline />
      </Card>
    </EditorScreen>
  );
}
