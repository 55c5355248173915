import { router } from 'expo-router';

import { getBatchName, getRow, type Material, type ReplayEntry } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { ADJUSTMENT_REASON_LABELS } from '@/wording/labels';
import { joinCaption } from '@/wording/phrases';

import { ListItem } from '../ui';

const MOVEMENT_STYLES = {
  purchase: { title: 'Purchase', icon: 'cart', accent: 'success' },
  adjustment: { title: 'Adjustment', icon: 'options', accent: 'warning' },
  batch_use: { title: 'Used in batch', icon: 'flame', accent: 'primary' },
  batch_reversal: { title: 'Returned from batch', icon: 'arrow-undo', accent: 'secondary' },
} as const;

export function MovementItem({
  material,
  entry: { movement, onHand, isSkipped },
}: {
  material: Material;
  entry: ReplayEntry;
}) {
  const tables = useTables();
  const { formatQuantity, formatCurrency } = useFormatter();
  const { title, ...iconProps } = MOVEMENT_STYLES[movement.type];
  const { batchId, reason, totalCost, quantity } = movement;
  return (
    <ListItem
      {...iconProps}
      title={reason ? ADJUSTMENT_REASON_LABELS[reason] : title}
      caption={joinCaption(
        formatDate(movement.date),
        totalCost !== undefined && formatCurrency(totalCost),
        batchId && getBatchName(tables, getRow(tables, 'batches', batchId)),
      )}
      value={(quantity > 0 ? '+' : '') + formatQuantity(quantity, material.unit)}
      valueColor={isSkipped ? 'secondary' : 'text'}
      valueCaption={isSkipped ? 'Cancelled' : `${formatQuantity(onHand, material.unit)} left`}
      onPress={() => router.push(batchId ? `/batches/${batchId}` : `/movements/${movement.id}`)}
    />
  );
}
