import * as z from 'zod/mini';

import {
  calculateAmountPaid,
  countReturnedUnits,
  getBatchName,
  getRow,
  removeRefund,
  saveRefund,
  type Refund,
  type Sale,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { describeVenue, joinCaption } from '@/messages/phrases';

import {
  AmountField,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { AppText, Card, Column, FieldError, Row, Section, Stepper } from '../ui';

function createSchema({ amountOrZero, countOrZero }: NumberSchemas) {
  return z.object({
    amount: amountOrZero,
    feesReturned: amountOrZero,
    date: dateInputSchema,
    returnedCounts: z.array(countOrZero),
  });
}

export function RefundEditor({ sale, refund }: { sale: Sale; refund?: Refund }) {
  const tables = useTables();
  const today = useToday();
  const { formatAmountInput, formatCurrency } = useFormatter();
  const ids = { id: useRecordId(refund?.id), saleId: sale.id };
  const otherRefunds = (sale.refunds ?? []).filter(({ id }) => id !== ids.id);
  const refundable = calculateAmountPaid(sale) - sumBy(otherRefunds, ({ amount }) => amount);
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    amount: formatAmountInput(refund?.amount ?? refundable),
    feesReturned: formatAmountInput(refund?.feesReturned || undefined),
    date: refund?.date ?? today,
    returnedCounts: sale.lines.map(({ id }) =>
      String(countReturnedUnits({ refunds: refund && [refund] }, id)),
    ),
  });
  const { errors } = form.formState;

  return (
    <EditorScreen
      title="Refund"
      subtitle={joinCaption(`Sale of ${formatDate(sale.date)}`, describeVenue(tables, sale))}
      form={form}
      headerActions={
        refund && (
          <DeleteAction
            label="Delete refund"
            onPress={() =>
              submitCommand(removeRefund, ids, { message: 'Refund deleted', canUndo: true })
            }
          />
        )
      }
      onSave={({ returnedCounts, ...fields }) =>
        submitCommand(
          saveRefund,
          {
            ...refund,
            ...ids,
            ...fields,
            returnedLines: sale.lines
              .map(({ id }, index) => ({ lineId: id, qty: returnedCounts[index] ?? 0 }))
              .filter(({ qty }) => qty > 0),
          },
          {
            message: 'Refund saved',
            errorFields: {
              empty_refund: 'amount',
              refund_too_large: 'amount',
              fees_returned_too_large: 'feesReturned',
              future_date: 'date',
              refund_before_sale: 'date',
              return_too_large: ({ lineId }) =>
                `returnedCounts.${sale.lines.findIndex(({ id }) => id === lineId)}`,
            },
          },
        )
      }
    >
      <Card>
        <AmountField
          control={control}
          name="amount"
          label="Amount refunded"
          hint={`Up to ${formatCurrency(refundable)}${sale.tax ? ', with tax' : ''}.`}
        />
        {sale.fees > 0 && (
          <AmountField control={control} name="feesReturned" label="Fees you got back (optional)" />
        )}
        <DateField
          control={control}
          name="date"
          label="Date"
          hint="The refund counts on this date. The sale stays as it was."
        />
      </Card>
      {sale.lines.length > 0 && (
        <Section title="Candles back in stock">
          <Card>
            {sale.lines.map(({ id, batchId, qty, unitPrice }, index) => {
              const name = getBatchName(tables, getRow(tables, 'batches', batchId));
              const error = errors.returnedCounts?.[index]?.message;
              return (
                <Row key={id}>
                  <Column isFlexible>
                    <AppText variant="strong">{name}</AppText>
                    {error ? (
                      <FieldError message={error} />
                    ) : (
                      <AppText variant="caption">
                        Up to {qty - countReturnedUnits({ refunds: otherRefunds }, id)}, sold at{' '}
                        {formatCurrency(unitPrice)}
                      </AppText>
                    )}
                  </Column>
                  <Stepper
                    label={name}
                    value={values.returnedCounts[index] ?? ''}
                    hasError={error !== undefined}
                    onChange={(text) =>
                      form.setValue(`returnedCounts.${index}`, text, {
                        shouldDirty: true,
                        shouldValidate: true,
                      })
                    }
                  />
                </Row>
              );
            })}
          </Card>
        </Section>
      )}
    </EditorScreen>
  );
}
