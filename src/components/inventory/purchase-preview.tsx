import { calculatePurchaseUnitCost, findRow, getRow, type Tables } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { ItemGroup, ValueRow } from '../ui';

/** Shows the effect of the purchase `movementId` in the previewed `tables`. */
export function PurchasePreview({
  tables,
  movementId,
  hasShipping,
}: {
  tables: Tables;
  movementId: string;
  hasShipping: boolean;
}) {
  const { formatCurrency, formatQuantity, formatUnitCost, formatBulkCost } = useFormatter();
  const purchase = findRow(tables, 'movements', movementId);
  if (!purchase) return null;
  const { unit, avgUnitCost, onHand } = getRow(tables, 'materials', purchase.materialId);
  const unitCost = calculatePurchaseUnitCost(purchase);
  return (
    <ItemGroup>
      {hasShipping && (
        <ValueRow title="With shipping and tax" value={formatCurrency(purchase.totalCost ?? 0)} />
      )}
      <ValueRow
        title="Unit cost"
        value={formatUnitCost(unitCost, unit)}
        valueCaption={formatBulkCost(unitCost, unit)}
      />
      <ValueRow
        title="New average"
        value={formatUnitCost(avgUnitCost, unit)}
        valueCaption={`${formatQuantity(onHand, unit)} on hand`}
      />
    </ItemGroup>
  );
}
