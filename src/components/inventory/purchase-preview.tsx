import { calculatePurchaseUnitCost, findRow, indexById, type Tables } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import type { InputUnit } from '@/lib/units';

import { ItemGroup, ValueRow } from '../ui';

interface PurchasePreviewProps {
  /** The previewed tables; absent while the form is incomplete. */
  tables: Tables | undefined;
  movementId: string;
  unit: InputUnit;
}

const PLACEHOLDER = '–';
const BLANK_LINE = '\u00a0';

/** Shows the effect of the purchase `movementId`. Placeholders keep the fields below it in position. */
export function PurchasePreview({ tables, movementId, unit }: PurchasePreviewProps) {
  const { formatCurrency, formatInUnit, formatUnitCost, formatBulkCost } = useFormatter();
  const movement = tables && indexById(tables.movements).get(movementId);
  const purchase = movement?.type === 'purchase' ? movement : undefined;
  const material = tables && findRow(tables, 'materials', purchase?.materialId);
  const unitCost = purchase ? calculatePurchaseUnitCost(purchase) : 0;
  const bulkCost = formatBulkCost(unitCost, unit);
  return (
    <ItemGroup>
      <ValueRow
        title="With shipping and tax"
        value={purchase ? formatCurrency(purchase.totalCost) : PLACEHOLDER}
      />
      <ValueRow
        title="Unit cost"
        value={purchase ? formatUnitCost(unitCost, unit) : PLACEHOLDER}
        valueCaption={bulkCost && (purchase ? bulkCost : BLANK_LINE)}
      />
      <ValueRow
        title="New average"
        value={material ? formatUnitCost(material.avgUnitCost, unit) : PLACEHOLDER}
        valueCaption={`${material ? formatInUnit(material.onHand, unit) : PLACEHOLDER} on hand`}
      />
    </ItemGroup>
  );
}
