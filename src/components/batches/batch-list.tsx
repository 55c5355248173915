import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  BATCH_STATUSES,
  formatBatchNumber,
  getRow,
  isListedBatch,
  type BatchStatus,
} from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { groupByKey } from '@/lib/collections';
import { filterByQuery } from '@/lib/text-search';
import { BATCH_STATUS_LABELS } from '@/messages/labels';

import { AppText, FilterChips, ListScreen, NO_MATCHES, SearchBox, TouchTarget } from '../ui';
import { BatchItem } from './batch-item';

const ADD_ACTION = { label: 'New batch', onPress: () => router.push('/batches/new') };

export function BatchList() {
  const tables = useTables();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<BatchStatus | 'all'>('all');
  const batches = useMemo(() => tables.batches.filter(isListedBatch).reverse(), [tables.batches]);
  const batchesByStatus = useMemo(() => groupByKey(batches, (batch) => batch.status), [batches]);
  const items = filterByQuery(
    status === 'all' ? batches : (batchesByStatus.get(status) ?? []),
    query,
    (batch) => [
      getRow(tables, 'recipes', batch.recipeId).name,
      formatBatchNumber(batch),
      batch.labelCode,
      batch.resultNotes,
    ],
  );
  const statusOptions = BATCH_STATUSES.map((value) => ({
    value,
    label: `${BATCH_STATUS_LABELS[value]} (${batchesByStatus.get(value)?.length ?? 0})`,
  }));

  return (
    <ListScreen
      title="Batches"
      placement="tab"
      headerActions={
        <TouchTarget onPress={() => router.push('/batches/opening-stock')}>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.2}>
            Add existing candles
          </AppText>
        </TouchTarget>
      }
      header={
        batches.length > 0 && (
          <>
            <SearchBox label="Search batches" query={query} onChange={setQuery} />
            <FilterChips<typeof status>
              label="Status"
              options={[{ value: 'all', label: `All (${batches.length})` }, ...statusOptions]}
              value={status}
              onChange={setStatus}
            />
          </>
        )
      }
      sections={[{ key: '', items }]}
      getItemKey={(batch) => batch.id}
      renderItem={(batch) => <BatchItem batch={batch} />}
      emptyView={
        batches.length > 0
          ? NO_MATCHES
          : {
              icon: 'flame',
              title: 'No batches yet',
              message: 'Plan a pour from a recipe to see what to weigh and what it costs.',
              action: ADD_ACTION,
            }
      }
      addAction={ADD_ACTION}
    />
  );
}
