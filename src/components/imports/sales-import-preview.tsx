import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '@/context/runtime';
import {
  calculateProfitChange,
  planSalesImport,
  summarizeSalesFile,
  type SalesImportInput,
  type SalesImportPlan,
  type SkippedRows,
  type TableChange,
  type Tables,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useSteps } from '@/hooks/use-steps';
import { useTables } from '@/hooks/use-tables';
import { groupByKey, sortByKey } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { logFailure } from '@/lib/logging';
import { describeError } from '@/messages/error-messages';
import {
  formatRowNumbers,
  IMPORT_SOURCE_LABELS,
  SKIP_REASON_LABELS,
} from '@/messages/import-messages';
import { describeAmounts, formatCount, formatPeriod, joinCaption } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';

import { SaveBar } from '../forms';
import { FigureCard, ItemGroup, ListItem, ScrollScreen, Section, ValueRow } from '../ui';
import { ProgressFooter } from './progress-footer';
import { SalesImportOptions } from './sales-import-options';

interface SalesImportPreviewProps {
  input: SalesImportInput;
  onChange(changed: Partial<SalesImportInput>): void;
  onEditMatches(): void;
  onConfirm(change: TableChange): void;
}

export function SalesImportPreview({
  input,
  onChange,
  onEditMatches,
  onConfirm,
}: SalesImportPreviewProps) {
  const { services, generateId } = useRuntime();
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const { progress, startSteps } = useSteps();
  const [planned, setPlanned] = useState<{
    input: SalesImportInput;
    tables: Tables;
    plan?: SalesImportPlan;
    errorMessage?: string;
  }>();
  useEffect(() => {
    startSteps(planSalesImport(tables, input, { now: services.clock.getNow(), generateId })).then(
      (plan) => plan && setPlanned({ input, tables, plan }),
      (error: unknown) => {
        logFailure('planSalesImport', error);
        setPlanned({
          input,
          tables,
          errorMessage: describeError(error) ?? 'This file couldn’t be imported.',
        });
      },
    );
  }, [tables, input, startSteps, services, generateId]);

  const { file } = input;
  const { plan, errorMessage } = planned ?? {};
  const { startDate, endDate, orderCount, itemCount, revenue, tax, refunds, fees, expenses } =
    useMemo(() => summarizeSalesFile(file), [file]);
  const formatAmounts = (amounts: Record<string, MinorUnits>) =>
    describeAmounts(amounts, formatCurrency);
  const profitChange = useMemo(() => plan && calculateProfitChange(plan.change), [plan]);
  const change = plan && plan.change.next !== plan.change.previous ? plan.change : undefined;

  return (
    <ScrollScreen
      title={IMPORT_SOURCE_LABELS[file.source]}
      subtitle={
        startDate &&
        endDate &&
        joinCaption(
          formatPeriod({ startDate, endDate }),
          file.currency !== tables.settings.currencySymbol && file.currency,
        )
      }
      footer={
        planned?.input === input && planned.tables === tables ? (
          <SaveBar
            saveLabel={change ? 'Import' : 'Close'}
            notice={change ? undefined : 'This file has nothing new to import.'}
            error={errorMessage}
            onPress={() => (change ? onConfirm(change) : navigateBack())}
          />
        ) : (
          <ProgressFooter label="Working it out" ratio={progress ?? 0} onCancel={navigateBack} />
        )
      }
    >
      <ItemGroup>
        <ListItem
          title={`In the file: ${joinCaption(formatCount(orderCount, 'order'), itemCount > 0 && formatCount(itemCount, 'item'))}`}
          caption={formatAmounts({ revenue, tax, refunds, fees, expenses })}
        />
      </ItemGroup>
      {plan && profitChange && (
        <>
          <FigureCard
            label="Your profit changes by"
            value={`${profitChange.profit > 0 ? '+' : ''}${formatCurrency(profitChange.profit)}`}
            caption={joinCaption(
              plan.addedOrderCount > 0 && formatCount(plan.addedOrderCount, 'new sale'),
              formatAmounts({
                revenue: profitChange.revenue,
                fees: profitChange.fees,
                cost: profitChange.costOfGoodsSold,
                expenses: profitChange.expenses,
              }),
            )}
          />
          <SalesImportOptions
            input={input}
            plan={plan}
            feeChange={profitChange.fees}
            onChange={onChange}
            onEditMatches={onEditMatches}
          />
          <SkippedRowList skippedRows={plan.skippedRows} />
        </>
      )}
    </ScrollScreen>
  );
}

function SkippedRowList({ skippedRows }: { skippedRows: readonly SkippedRows[] }) {
  const groups = useMemo(
    () =>
      Array.from(
        groupByKey(skippedRows, ({ reason, column }) =>
          joinCaption(SKIP_REASON_LABELS[reason], column),
        ),
        ([title, group]) => ({
          title,
          rowNumbers: sortByKey(
            group.flatMap(({ rowNumbers }) => rowNumbers),
            Number,
          ),
        }),
      ),
    [skippedRows],
  );
  if (groups.length === 0) return null;
  return (
    <Section title="Skipped rows">
      <ItemGroup>
        {groups.map(({ title, rowNumbers }) => (
          <ValueRow
            key={title}
            title={title}
            caption={formatRowNumbers(rowNumbers)}
            value={String(rowNumbers.length)}
          />
        ))}
      </ItemGroup>
    </Section>
  );
}
