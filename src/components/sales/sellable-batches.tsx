import { useState } from 'react';

import { getBatchName, type Batch, type SellableBatch } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { filterByQuery } from '@/lib/text-search';
import { joinCaption } from '@/messages/phrases';

import { AppText, ExpandableGroup, ListItem, SearchBox } from '../ui';

interface SellableBatchesProps {
  batches: readonly SellableBatch[];
  countAddedUnits(batchId: string): number;
  onAdd(batch: Batch): void;
}

const MIN_SEARCHABLE_COUNT = 8;

export function SellableBatches({ batches, countAddedUnits, onAdd }: SellableBatchesProps) {
  const tables = useTables();
  const [query, setQuery] = useState('');
  const matches = filterByQuery(batches, query, ({ batch }) => getBatchName(tables, batch));
  return (
    <>
      {batches.length >= MIN_SEARCHABLE_COUNT && (
        <SearchBox label="Search batches" query={query} onChange={setQuery} />
      )}
      {matches.length === 0 && (
        <AppText color="secondary">No batch with candles left matches.</AppText>
      )}
      <ExpandableGroup
        items={matches}
        renderItem={({ batch, availableCount }) => {
          const addedCount = countAddedUnits(batch.id);
          return (
            <ListItem
              key={batch.id}
              icon="add"
              title={getBatchName(tables, batch)}
              caption={joinCaption(
                `${availableCount} available`,
                batch.status === 'poured' && 'Not marked cured',
              )}
              value={addedCount > 0 ? `× ${addedCount}` : ''}
              valueVariant="heading"
              valueColor="primary"
              onPress={() => onAdd(batch)}
            />
          );
        }}
      />
    </>
  );
}
