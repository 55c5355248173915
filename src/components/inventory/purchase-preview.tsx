import { calculatePurchaseUnitCost, findRow, getRow, type Tables } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { ItemGroup, ValueRow } from '../ui';

/** Shows the effect of the purchase `movementId` in the previewed `tables`. */
export function PurchasePreview({ tables, movementId }: { tables: Tables; movementId: string }) {
  const { formatCurrency, formatInUnit, formatUnitCost, formatBulkCost } = useFormatter();
  const purchase = findRow(tables, 'movements', movementId);
  if (purchase?.type !== 'purchase') return null;
  const { displayUnit, avgUnitCost, onHand } = getRow(tables, 'materials', purchase.materialId);
  const unitCost = calculatePurchaseUnitCost(purchase);
  return (
    <ItemGroup>
      {purchase.shippingShare > 0 && (
        <ValueRow title="With shipping and tax" value={formatCurrency(purchase.totalCost)} />
      )}
      <ValueRow
        title="Unit cost"
        value={formatUnitCost(unitCost, displayUnit)}
        valueCaption={formatBulkCost(unitCost, displayUnit)}
      />
      <ValueRow
        title="New average"
        value={formatUnitCost(avgUnitCost, displayUnit)}
        valueCaption={`${formatInUnit(onHand, displayUnit)} on hand`}
      />
    </ItemGroup>
  );
}
