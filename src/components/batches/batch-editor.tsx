import type { Batch } from '@/domain';

import { OpeningStockEditor } from './opening-stock-editor';
import { PlanEditor } from './plan-editor';
import { PourEditor } from './pour-editor';

export function BatchEditor({ batch }: { batch: Batch }) {
  if (batch.isOpeningStock) return <OpeningStockEditor batch={batch} />;
  return batch.status === 'planned' ? <PlanEditor batch={batch} /> : <PourEditor batch={batch} />;
}
