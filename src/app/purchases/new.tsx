import { PurchaseEditor } from '@/components/inventory/purchase-editor';
import { RANGES } from '@/constants/limits';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewPurchaseRoute() {
  const { getRecord, getNumber } = useRouteParams();
  return (
    <PurchaseEditor
      replacedExpense={getRecord('expenseId', 'expenses')}
      prefill={{
        materialId: getRecord('materialId', 'materials')?.id,
        quantity: getNumber('quantity', RANGES.positiveQuantity),
      }}
    />
  );
}
