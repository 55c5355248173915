import { Redirect } from 'expo-router';

import { getRow, type StockMovement } from '@/domain';
import { useTables } from '@/hooks/use-tables';

import { AdjustmentEditor } from './adjustment-editor';
import { PurchaseEditor } from './purchase-editor';

export function MovementEditor({ movement }: { movement: StockMovement }) {
  const material = getRow(useTables(), 'materials', movement.materialId);
  if (movement.batchId) return <Redirect href={`/batches/${movement.batchId}`} />;
  return movement.type === 'purchase' ? (
    <PurchaseEditor purchase={movement} />
  ) : (
    <AdjustmentEditor material={material} adjustment={movement} />
  );
}
