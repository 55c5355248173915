import * as z from 'zod/mini';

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
} from '../forms';
import { MaterialPickerField } from '../inventory/material-picker-field';
import { useMaterialUnit } from '../inventory/use-material-unit';
import { Card, Section } from '../ui';
import { CostLines, CostOmissionsBanner } from './cost-lines';
import { ExtraFields } from './extra-fields';
import { FragranceFields } from './fragrance-fields';
import { ProductionLimitRow } from './production-limit-row';
import { createRecipeSchema } from './recipe-form';
import { RecipeHistory } from './recipe-history';
import { RecipeMenu } from './recipe-menu';
import { RecipePriceFields } from './recipe-price-fields';
import { WaxBlendFields } from './wax-blend-fields';

interface RecipeEditorProps {
  recipe?: Recipe;
  /** `source` is a recipe to duplicate. */
  prefill?: { newId?: string; name?: string; source?: Recipe };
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
  const [firstWax, secondWax] = tables.materials.filter(
    ({ category, archived }) => category === 'wax' && !archived,
  );
  const waxes = source?.waxes ?? [
    { materialId: firstWax && !secondWax ? firstWax.id : '', percent: 100 },
  ];
  const { form, control, schema, values, submitCommand } = useEditor(createRecipeSchema, {
    name: recipe?.name ?? copyName ?? prefill?.name ?? '',
    formula: {
      vesselMaterialId: source?.vesselMaterialId ?? '',
      fillWeightG: createQuantityInput(formatter, 'g', source?.fillWeightG),
      waxes: waxes.map(({ materialId, percent }) => ({
        materialId,
        percent: formatter.formatNumberInput(percent),
      })),
      fragranceMaterialId: source?.fragrances[0]?.materialId ?? '',
      fragranceLoadPct: source ? formatter.formatNumberInput(source.fragranceLoadPct) : '',
      extras: (source?.extras ?? []).map(({ materialId, qtyPerUnit }) => ({
        materialId,
        qtyPerUnit: createInput(materialId, qtyPerUnit),
      })),
    },
    defaultPrice: formatter.formatAmountInput(source?.defaultPrice),
    notes: source?.notes ?? '',
  });
  const createFormula = ({
    fragranceMaterialId,
    ...fields
  }: z.output<typeof schema>['formula']) => ({
    ...fields,
    fragrances: fragranceMaterialId ? [{ materialId: fragranceMaterialId, parts: 1 }] : [],
  });
  const formulaFields = schema.shape.formula.safeParse(values.formula).data;
  const formula = formulaFields && createFormula(formulaFields);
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
          { id, ...fields, ...createFormula(fields.formula) },
          {
            message: 'Recipe saved',
            errorFields: { wax_blend_total: 'root.blend', duplicate_name: 'name' },
          },
        )
      }
      headerActions={recipe && <RecipeMenu recipe={recipe} submitCommand={submitCommand} />}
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
          name="formula.vesselMaterialId"
          label="Vessel"
          category="vessel"
          isOptional
        />
        <QuantityField
          control={control}
          name="formula.fillWeightG"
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
      {recipe && <RecipeHistory recipeId={id} />}
    </EditorScreen>
  );
}
