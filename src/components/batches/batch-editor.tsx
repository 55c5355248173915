import { useState } from 'react';

import type { Batch } from '@/domain';

import { OpeningStockEditor } from './opening-stock-editor';
import { PlanEditor } from './plan-editor';
import { PourEditor } from './pour-editor';

/** Selects the editor by the batch's state at mount, which saving can change. */
export function BatchEditor({ batch }: { batch: Batch }) {
  const [isPlanned] = useState(batch.status === 'planned');
  if (batch.isOpeningStock) return <OpeningStockEditor batch={batch} />;
  return isPlanned ? <PlanEditor batch={batch} /> : <PourEditor batch={batch} />;
}
