import { useMemo } from 'react';
import * as z from 'zod/mini';

import { useRuntime } from '@/context/runtime';
import {
  calculateMaterialValue,
  getStockLevel,
  MATERIAL_CATEGORIES,
  saveStockCounts,
  type Material,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sumBy } from '@/lib/collections';
import { addQuantities } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByName } from '@/lib/text-search';
import { roundForDisplay } from '@/lib/units';
import { MATERIAL_CATEGORY_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import {
  DateField,
  dateInputSchema,
  QuantityBox,
  SaveBar,
  useEditor,
  useNumberSchemas,
  type QuantityInput,
} from '../forms';
import { Column, InputListScreen, InputRow, NO_MATCHES } from '../ui';
import { NO_MATERIALS } from './material-list';
import { useMaterialFilter } from './use-material-filter';

function createSchema() {
  return z.object({ date: dateInputSchema, counts: z.custom<Record<string, QuantityInput>>() });
}

export function StocktakeEditor() {
  const { generateId, overlays } = useRuntime();
  const tables = useTables();
  const numbers = useNumberSchemas();
  const { formatInUnit, formatCurrency } = useFormatter();
  const { form, control, values, submitStockCommand } = useEditor(createSchema, {
    date: useToday(),
    counts: {},
  });
  const { date, counts } = values;
  const materials = useMemo(
    () => sortByName(tables.materials).filter(({ archived, onHand }) => !archived || onHand !== 0),
    [tables.materials],
  );
  const { matches, searchBox, categoryChips } = useMaterialFilter(materials);
  const sections = useMemo(
    () =>
      MATERIAL_CATEGORIES.map((category) => ({
        key: MATERIAL_CATEGORY_LABELS[category],
        items: matches.filter((material) => material.category === category),
      })),
    [matches],
  );
  const parseInput = useMemo(
    () => memoizeByIdentity((input: QuantityInput) => numbers.optionalQuantity.safeParse(input)),
    [numbers],
  );

  function readCount(material: Material) {
    const input = counts[material.id] ?? { text: '', unit: material.displayUnit };
    const level = getStockLevel(tables, material.id, date);
    const { data: typed, error } = parseInput(input);
    // Typing the displayed amount confirms the stock, and must not book the rounding as a difference.
    const isAsExpected =
      typed !== undefined &&
      roundForDisplay(typed, input.unit) === roundForDisplay(level.onHand, input.unit);
    const counted = isAsExpected ? Math.max(level.onHand, 0) : typed;
    const difference =
      counted === undefined || isAsExpected ? 0 : addQuantities(counted, -level.onHand);
    return {
      material,
      input,
      counted,
      error:
        material.category === 'vessel' && (counted ?? 0) % 1 !== 0
          ? 'Enter a whole number.'
          : error?.issues[0]?.message,
      expectedText: formatInUnit(level.onHand, input.unit),
      differenceText:
        difference !== 0 && `${difference > 0 ? '+' : ''}${formatInUnit(difference, input.unit)}`,
      value: calculateMaterialValue(level, counted) - calculateMaterialValue(level),
    };
  }

  const rows = materials.filter(({ id }) => counts[id]?.text.trim()).map(readCount);
  const invalid = rows.find(({ error }) => error);
  const totalText = formatCurrency(sumBy(rows, ({ value }) => value));
  const errorMessage = invalid
    ? `${invalid.material.name}: ${invalid.error}`
    : rows.length === 0 && 'Enter what you counted.';

  async function confirmCounts() {
    if (errorMessage) return;
    const details = rows.flatMap(({ material, differenceText, value }) =>
      differenceText
        ? { label: material.name, caption: differenceText, value: formatCurrency(value) }
        : [],
    );
    const isConfirmed =
      details.length === 0 ||
      (await overlays.showDialog({
        title: `${formatCount(details.length, 'difference')}, worth ${totalText}`,
        message: `You counted ${formatCount(rows.length, 'material')}. The ones left blank stay as they are.${rows.some(({ value }) => value > 0) ? ' Stock that you found adds to your stock value, not to your profit.' : ''}`,
        details,
        actions: [{ value: 'save', label: 'Save the count' }],
        dismissLabel: 'Keep counting',
      }));
    if (!isConfirmed) return;
    await submitStockCommand(
      saveStockCounts,
      rows.map(({ material, counted = 0 }) => ({
        id: generateId(),
        materialId: material.id,
        date,
        countedQuantity: counted,
      })),
      { message: `${formatCount(rows.length, 'material')} counted`, canUndo: true },
    );
  }

  function renderMaterial(material: Material) {
    const { input, error, expectedText, differenceText, value } = readCount(material);
    return (
      <InputRow
        title={material.name}
        caption={
          error ??
          `Expected ${expectedText}${differenceText ? `\n${joinCaption(differenceText, formatCurrency(value))}` : ''}`
        }
        captionColor={error ? 'danger' : undefined}
      >
        <Column style={{ width: 144 }}>
          <QuantityBox
            key={material.id}
            frameProps={{ label: material.name, isLabelHidden: true }}
            value={input}
            hasError={error !== undefined}
            onChange={(typed) =>
              form.setValue(
                'counts',
                { ...form.getValues('counts'), [material.id]: typed },
                { shouldDirty: true },
              )
            }
          />
        </Column>
      </InputRow>
    );
  }

  return (
    <InputListScreen
      title="Stocktake"
      subtitle="Leave blank what you don’t count."
      header={
        materials.length > 0 && (
          <>
            <DateField control={control} name="date" label="Counted on" />
            {categoryChips && searchBox}
            {categoryChips}
          </>
        )
      }
      sections={sections}
      getItemKey={({ id }) => id}
      renderItem={renderMaterial}
      emptyView={materials.length > 0 ? NO_MATCHES : NO_MATERIALS}
      footer={
        materials.length > 0 && (
          <SaveBar
            error={(form.formState.isSubmitted && errorMessage) || undefined}
            summary={{ label: `${rows.length} of ${materials.length} counted`, value: totalText }}
            onPress={form.handleSubmit(confirmCounts)}
          />
        )
      }
    />
  );
}
