import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  calculateRevenue,
  findRow,
  listSellableBatches,
  removeSale,
  saveSale,
  type Batch,
  type DomainErrorParameters,
  type Sale,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { CHANNEL_LABELS, listOptions } from '@/messages/labels';

import {
  AmountField,
  ChoiceField,
  DateField,
  DeleteAction,
  EditorScreen,
  TextInputField,
  useEditor,
} from '../forms';
import { Card, EmptyView, ScrollScreen, Section } from '../ui';
import { createSaleSchema } from './sale-form';
import { SaleLineFields } from './sale-line-fields';
import { useSaleLineFactory } from './use-sale-line-factory';

export function SaleEditor({
  sale,
  prefill,
}: {
  sale?: Sale;
  prefill?: { batch: Batch; qty?: number };
}) {
  const tables = useTables();
  const { formatAmountInput, formatCurrency } = useFormatter();
  const createLine = useSaleLineFactory();
  const today = useToday();
  const id = useRecordId(sale?.id);
  const batches = useMemo(() => listSellableBatches(tables, sale), [tables, sale]);
  const [prefilledLines] = useState(() =>
    prefill ? [createLine(prefill.batch, prefill.qty)] : [],
  );
  const channelSource = sale ?? tables.sales.at(-1);
  const { form, control, schema, values, submitCommand } = useEditor(createSaleSchema, {
    lines:
      sale?.lines.map((line) => ({
        ...line,
        qty: String(line.qty),
        unitPrice: formatAmountInput(line.unitPrice),
      })) ?? prefilledLines,
    channel: channelSource?.channel ?? 'market',
    channelLabel: findRow(tables, 'outlets', channelSource?.outletId)?.name ?? '',
    fees: formatAmountInput(sale?.fees),
    date: sale?.date ?? today,
    note: sale?.note ?? '',
  });
  const lines = schema.shape.lines.safeParse(values.lines).data;

  const errorFields = {
    future_date: 'date',
    date_before_pour: 'date',
    insufficient_units: (parameters: DomainErrorParameters) =>
      `lines.${values.lines.findLastIndex(({ batchId }) => batchId === parameters.batchId)}.qty` as const,
  } as const;

  if (batches.length === 0 && values.lines.length === 0) {
    return (
      <ScrollScreen title="New sale">
        <EmptyView
          icon="flame"
          title="No candles to sell"
          message="A sale needs a poured batch with candles left."
          action={{ label: 'New batch', onPress: () => router.replace('/batches/new') }}
        />
      </ScrollScreen>
    );
  }

  return (
    <EditorScreen
      title={sale ? 'Edit sale' : 'New sale'}
      form={form}
      summary={{ label: 'Total', value: lines && formatCurrency(calculateRevenue(lines)) }}
      onSave={(fields) =>
        submitCommand(saveSale, { id, ...fields }, { message: 'Sale saved', errorFields })
      }
      headerActions={
        sale && (
          <DeleteAction
            label="Delete sale"
            onPress={() =>
              submitCommand(removeSale, { id }, { message: 'Sale deleted', canUndo: true })
            }
          />
        )
      }
    >
      <SaleLineFields form={form} batches={batches} />
      <Section title="Details">
        <Card>
          <ChoiceField
            control={control}
            name="channel"
            label="Channel"
            options={listOptions(CHANNEL_LABELS)}
            onSelect={(channel) => {
              // A prefilled label belongs to the channel that it was copied from.
              if (sale || form.getFieldState('channelLabel').isDirty) return;
              form.setValue(
                'channelLabel',
                tables.outlets.findLast((outlet) => outlet.channel === channel)?.name ?? '',
              );
            }}
          />
          <TextInputField
            control={control}
            name="channelLabel"
            label="Market or shop name (optional)"
          />
          <AmountField
            control={control}
            name="fees"
            label="Fees (optional)"
            hint="Card or marketplace fees for the whole sale."
          />
          <DateField control={control} name="date" label="Date" />
          <TextInputField control={control} name="note" label="Note (optional)" multiline />
        </Card>
      </Section>
    </EditorScreen>
  );
}
