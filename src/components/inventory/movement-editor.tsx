import { Redirect } from 'expo-router';

import { getRow, getSupplierOrder, type StockMovement } from '@/domain';
import { useTables } from '@/hooks/use-tables';

import { AdjustmentEditor } from './adjustment-editor';
import { OpeningStockEditor } from './opening-stock-editor';
import { PurchaseEditor } from './purchase-editor';

export function MovementEditor({ movement }: { movement: StockMovement }) {
  const tables = useTables();
  const material = getRow(tables, 'materials', movement.materialId);
  if ('batchId' in movement) return <Redirect href={`/batches/${movement.batchId}`} />;
  if (movement.type === 'purchase')
    return (
      <PurchaseEditor order={getSupplierOrder(tables, movement.orderId)} openedLine={movement} />
    );
  return movement.type === 'opening_stock' ? (
    <OpeningStockEditor material={material} openingStock={movement} />
  ) : (
    <AdjustmentEditor material={material} adjustment={movement} />
  );
}
