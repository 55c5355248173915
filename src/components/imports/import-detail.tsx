import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime';
import { calculateProfitChange, removeImport, type ImportRecord } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { IMPORT_SOURCE_LABELS } from '@/messages/import-messages';
import { formatCount, formatPeriod } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';

import { DeleteAction, SaveBar } from '../forms';
import { Banner, CountsCard, ItemGroup, ListItem, ScrollScreen } from '../ui';

export function ImportDetail({ record }: { record: ImportRecord }) {
  const { records, overlays } = useRuntime();
  const tables = useTables();
  const runCommand = useCommand();
  const { formatCurrency } = useFormatter();
  const { id, source, date, period, refunds = [], months = [], materialIds = [] } = record;
  const counts = {
    Materials: materialIds.length,
    Sales: tables.sales.filter(({ origin }) => origin?.importId === id).length,
    Orders: new Set(months.flatMap(({ orders }) => orders.map(({ saleId }) => saleId))).size,
    Refunds: refunds.length + sumBy(months, (month) => month.refunds.length),
    Expenses: sumBy(months, ({ expenses }) => expenses.length),
  };

  async function confirmRemoval() {
    const next = records.tryCommand(removeImport, { id });
    // Running a rejected command reports its error.
    const isConfirmed =
      !next ||
      (await overlays.showDialog({
        title: 'Remove this import?',
        message:
          source === 'materials'
            ? `This deletes ${formatCount(tables.materials.length - next.materials.length, 'material')}. Those that you have used, bought or counted since will stay.`
            : `Everything it added goes, with your edits to it. Your profit changes by ${formatCurrency(calculateProfitChange({ previous: tables, next }).profit)}.`,
        actions: [{ value: 'remove', label: 'Remove import', variant: 'danger' }],
      }));
    if (isConfirmed)
      runCommand(
        removeImport,
        { id },
        { message: 'Import removed', canUndo: true, closesScreen: true, onSuccess: navigateBack },
      );
  }

  return (
    <ScrollScreen
      title={IMPORT_SOURCE_LABELS[source]}
      subtitle={`Imported on ${formatDate(date)}`}
      headerActions={<DeleteAction label="Remove import" onPress={confirmRemoval} />}
      footer={
        <SaveBar
          saveLabel="Import another file"
          onPress={() =>
            router.replace(source === 'materials' ? '/imports/materials' : '/imports/sales')
          }
        />
      }
    >
      <CountsCard
        counts={Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0))}
      />
      {period && (
        <ItemGroup>
          <ListItem
            icon="cash"
            accent="success"
            title="Sales"
            caption={formatPeriod(period)}
            onPress={() =>
              router.push({ pathname: '/sales', params: { ...period, outletId: record.outletId } })
            }
          />
          {counts.Expenses > 0 && (
            <ListItem
              icon="wallet"
              accent="warning"
              title="Expenses"
              caption={formatPeriod(period)}
              onPress={() => router.push({ pathname: '/expenses', params: { ...period } })}
            />
          )}
        </ItemGroup>
      )}
      {source === 'etsy_items' && (
        <Banner
          accent="primary"
          message="Etsy’s real fees, postage and refunds are in its monthly statements. Import those too."
        />
      )}
    </ScrollScreen>
  );
}
