import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useRuntime } from '@/context/runtime';
import {
  countAvailableUnits,
  findRow,
  getCandleStock,
  getRow,
  saveSale,
  summarizeSalesDay,
  type Batch,
  type Sale,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sumBy } from '@/lib/collections';
import { formatCount, joinCaption } from '@/messages/phrases';

import { DateField, useEditor, useNumberSchemas } from '../forms';
import { OutletPickerField } from '../outlets/outlet-picker-field';
import {
  Column,
  InputListScreen,
  NO_MATCHES,
  Row,
  SearchBox,
  TextButton,
  type EmptyViewProps,
} from '../ui';
import { ProductRow } from './product-row';
import { calculateSaleAmounts, createEntryReader } from './sale-amounts';
import { SaleEntrySheet } from './sale-entry-sheet';
import { EXTRA_FIELD_NAMES, SaleExtrasSheet } from './sale-extras-sheet';
import { SaleFooter } from './sale-footer';
import {
  createBlankValues,
  createSaleEntry,
  createSaleSchema,
  createStoredValues,
  getTaxMode,
  type SaleEntry,
} from './sale-form';
import { useProductRows, type ProductRowData } from './use-product-rows';
import { canKeepPrice, hasPaymentChoice, useSaleSubmission } from './use-sale-submission';

interface SaleEditorProps {
  sale?: Sale;
  prefill?: { batch: Batch; qty?: number };
}

const ERROR_FIELDS = {
  future_date: 'root.sale',
  date_before_pour: 'root.sale',
  refund_before_sale: 'root.sale',
  empty_sale: 'root.sale',
  insufficient_units: 'root.sale',
  discount_too_large: 'discount',
  tax_too_large: 'tax',
} as const;

const NO_PRODUCTS: EmptyViewProps = {
  icon: 'flame',
  title: 'No candles to sell',
  message: 'Write a recipe, and it appears here.',
  action: { label: 'New recipe', onPress: () => router.replace('/recipes/new') },
};

export function SaleEditor({ sale, prefill }: SaleEditorProps) {
  const { generateId } = useRuntime();
  const tables = useTables();
  const formatter = useFormatter();
  const numbers = useNumberSchemas();
  const today = useToday();
  const confirmSale = useSaleSubmission();
  const [initialValues] = useState(() => {
    const last = tables.sales.findLast(({ origin }) => !origin);
    const blank = createBlankValues(tables, {
      id: generateId(),
      venue: last?.outletId ?? last?.channel ?? 'market',
      date: today,
    });
    const entries = prefill
      ? [
          createSaleEntry(prefill.batch.recipeId, {
            batchId: prefill.batch.id,
            qty: String(prefill.qty ?? 1),
          }),
        ]
      : [];
    return { ...blank, entries };
  });
  const storedValues = useMemo(
    () => sale && createStoredValues(tables, sale, formatter),
    [tables, sale, formatter],
  );
  const { form, control, schema, values, submitCommand } = useEditor(
    createSaleSchema,
    storedValues ?? initialValues,
  );
  const { entries, venue, date } = values;
  const outlet = findRow(tables, 'outlets', venue);
  const { readEntry, findListPrice } = useMemo(
    () => createEntryReader(tables, outlet, numbers),
    [tables, outlet, numbers],
  );
  const lines = entries.map(readEntry);
  const fields = schema.safeParse(values).data;
  const amounts = fields && calculateSaleAmounts(fields, lines, outlet);

  const [query, setQuery] = useState('');
  const [openKey, setOpenKey] = useState(lines.find(({ error }) => error)?.entry.key);
  const [areExtrasOpen, setAreExtrasOpen] = useState(false);
  /** Set while the list shows only what was in the sale. */
  const [reviewedKeys, setReviewedKeys] = useState<ReadonlySet<string>>();
  const rows = useProductRows(entries, query);
  const sections = useMemo(
    () => [
      { key: '', items: reviewedKeys ? rows.filter(({ key }) => reviewedKeys.has(key)) : rows },
    ],
    [rows, reviewedKeys],
  );
  const candleCount = sumBy(lines, ({ qty }) => qty);
  function filterProducts(text: string, keys?: ReadonlySet<string>) {
    setQuery(text);
    setReviewedKeys(keys);
  }
  const hasSaved = !sale && values.id !== initialValues.id;
  const day = useMemo(
    () => (hasSaved ? summarizeSalesDay(tables, date, outlet?.id ?? '') : undefined),
    [hasSaved, tables, date, outlet],
  );

  const updateEntries = useCallback(
    (update: (current: SaleEntry[]) => SaleEntry[]) => {
      form.clearErrors('root');
      form.setValue('entries', update(form.getValues('entries')), { shouldDirty: true });
    },
    [form],
  );
  const changeQuantity = useCallback(
    (key: string, recipeId: string, qty: string) =>
      updateEntries((current) => {
        if (current.some((entry) => entry.key === key))
          return current.flatMap((entry) =>
            entry.key !== key ? entry : qty === '0' ? [] : { ...entry, qty },
          );
        if (findListPrice(recipeId) === undefined) setOpenKey(key);
        return [...current, createSaleEntry(recipeId, { qty })];
      }),
    [updateEntries, findListPrice],
  );

  const createSaveHandler = (staysOpen: boolean) =>
    form.handleSubmit(
      async (submitted) => {
        const invalid = lines.find(({ error }) => error);
        if (invalid)
          return form.setError('root.sale', {
            message: `${getRow(tables, 'recipes', invalid.entry.recipeId).name}: ${invalid.error}`,
          });
        const input = await confirmSale({ fields: submitted, lines, outlet, storedSale: sale });
        const options = staysOpen
          ? { nextValues: createBlankValues(tables, { id: generateId(), venue, date }) }
          : { message: 'Sale saved' };
        if (
          input &&
          submitCommand(saveSale, input, { ...options, errorFields: ERROR_FIELDS }) &&
          staysOpen
        )
          filterProducts('');
      },
      (errors) => setAreExtrasOpen(EXTRA_FIELD_NAMES.some((name) => errors[name])),
    );

  function renderProduct({ key, recipe }: ProductRowData) {
    const line = lines.find(({ entry }) => entry.key === key);
    const price = line && !line.error ? line.unitPrice : findListPrice(recipe.id);
    const missingCount =
      sumBy(lines, ({ entry, qty }) => (entry.recipeId === recipe.id ? qty : 0)) -
      countAvailableUnits(tables, recipe.id, date, sale);
    const { ready, curing } = getCandleStock(tables, recipe.id, today);
    return (
      <ProductRow
        entryKey={key}
        recipe={recipe}
        priceText={price === undefined ? 'No price yet' : formatter.formatCurrency(price)}
        stockText={
          missingCount > 0
            ? `${missingCount} missing`
            : joinCaption(`${ready} ready`, curing > 0 && `${curing} curing`)
        }
        isShort={missingCount > 0}
        qty={line?.entry.qty}
        error={line?.error}
        onChangeQuantity={changeQuantity}
        onOpen={setOpenKey}
      />
    );
  }

  const { errors } = form.formState;
  const openEntry = entries.find(({ key }) => key === openKey);
  return (
    <>
      <InputListScreen
        title={sale ? 'Edit sale' : 'New sale'}
        subtitle={
          day &&
          `${date === today ? 'Today' : 'That day'}: ${formatCount(day.saleCount, 'sale')}, ${formatter.formatCurrency(day.takings)}`
        }
        headerActions={
          reviewedKeys ? (
            <TextButton label="Show all" onPress={() => filterProducts('')} />
          ) : (
            candleCount > 0 && (
              <TextButton
                label={`${candleCount} added`}
                onPress={() => filterProducts('', new Set(entries.map(({ key }) => key)))}
              />
            )
          )
        }
        toolbar={
          <>
            <Row gap="sm" align="flex-start">
              <Column isFlexible>
                <OutletPickerField
                  control={control}
                  name="venue"
                  label="Sold at"
                  isLabelHidden
                  includesChannels
                  onSelect={(id) =>
                    values.tax === '' &&
                    form.setValue('taxMode', getTaxMode(findRow(tables, 'outlets', id)))
                  }
                />
              </Column>
              <Column style={{ width: 156 }}>
                <DateField control={control} name="date" label="Date" isLabelHidden />
              </Column>
            </Row>
            {(query !== '' || rows.length > 6) && (
              <SearchBox label="Search candles" query={query} onChange={filterProducts} />
            )}
          </>
        }
        scrollKey={`${values.id}:${query}:${reviewedKeys?.size}`}
        sections={sections}
        getItemKey={({ key }) => key}
        renderItem={renderProduct}
        emptyView={query === '' ? NO_PRODUCTS : NO_MATCHES}
        footer={
          <SaleFooter
            key={values.id}
            form={form}
            amounts={amounts}
            hasPaymentChoice={hasPaymentChoice(outlet, sale)}
            error={
              (
                errors.root?.sale ??
                errors.total ??
                (areExtrasOpen ? undefined : (errors.discount ?? errors.tax))
              )?.message
            }
            onOpenExtras={() => setAreExtrasOpen(true)}
            onSave={createSaveHandler(false)}
            onSaveAndNext={sale ? undefined : createSaveHandler(true)}
          />
        }
      />
      {openEntry && (
        <SaleEntrySheet
          entry={openEntry}
          listPrice={findListPrice(openEntry.recipeId)}
          canKeepPrice={canKeepPrice(venue, outlet)}
          storedSale={sale}
          onChange={(changed) =>
            updateEntries((current) =>
              current.map((entry) => (entry.key === openKey ? { ...entry, ...changed } : entry)),
            )
          }
          onAddAnother={() => {
            const key = generateId();
            updateEntries((current) => [...current, createSaleEntry(openEntry.recipeId, { key })]);
            setOpenKey(key);
          }}
          onClose={() => setOpenKey(undefined)}
        />
      )}
      {areExtrasOpen && (
        <SaleExtrasSheet form={form} amounts={amounts} onClose={() => setAreExtrasOpen(false)} />
      )}
    </>
  );
}
