import { Redirect } from 'expo-router';

import { isProduced, type Batch } from '@/domain';

import { ExistingCandlesEditor } from './existing-candles-editor';
import { PlanEditor } from './plan-editor';
import { PourEditor } from './pour-editor';

export function BatchEditor({ batch }: { batch: Batch }) {
  if (batch.status === 'planned') return <PlanEditor batch={batch} />;
  if (!isProduced(batch) || batch.placeholder) return <Redirect href={`/batches/${batch.id}`} />;
  return batch.isOpeningStock ? (
    <ExistingCandlesEditor batch={batch} />
  ) : (
    <PourEditor batch={batch} />
  );
}
