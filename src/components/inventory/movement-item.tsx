import { router } from 'expo-router';

import {
  getBatchName,
  getRow,
  hasPrice,
  listBatchCostLines,
  type Material,
  type ReplayEntry,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { ADJUSTMENT_REASON_LABELS } from '@/messages/labels';
import { joinCaption } from '@/messages/phrases';

import { ListItem } from '../ui';

const MOVEMENT_STYLES = {
  purchase: { title: 'Purchase', icon: 'cart', accent: 'success' },
  opening_stock: { title: 'Opening stock', icon: 'flag', accent: 'success' },
  count: { title: 'Count', icon: 'clipboard', accent: 'warning' },
  adjustment: { title: 'Adjustment', icon: 'options', accent: 'warning' },
  batch_use: { title: 'Used in batch', icon: 'flame', accent: 'primary' },
  batch_reversal: { title: 'Returned from batch', icon: 'arrow-undo', accent: 'secondary' },
} as const;

export function MovementItem({
  material,
  entry: { movement, quantity, loss, onHand, isSkipped },
}: {
  material: Material;
  entry: ReplayEntry;
}) {
  const tables = useTables();
  const today = useToday();
  const { formatInUnit, formatCurrency } = useFormatter();
  const { title, ...iconProps } = MOVEMENT_STYLES[movement.type];
  const batch = 'batchId' in movement ? getRow(tables, 'batches', movement.batchId) : undefined;
  const cost = hasPrice(movement)
    ? movement.totalCost
    : batch &&
      listBatchCostLines(tables, batch.id).find((line) => line.materialId === material.id)?.cost;
  return (
    <ListItem
      {...iconProps}
      title={movement.type === 'adjustment' ? ADJUSTMENT_REASON_LABELS[movement.reason] : title}
      caption={joinCaption(
        formatDate(movement.date),
        cost !== undefined && formatCurrency(cost),
        loss > 0 && `${formatCurrency(loss)} lost`,
        loss < 0 && `Cancels a loss of ${formatCurrency(-loss)}`,
        batch && getBatchName(tables, batch),
      )}
      value={(quantity > 0 ? '+' : '') + formatInUnit(quantity, material.displayUnit)}
      valueColor={isSkipped ? 'secondary' : 'text'}
      valueCaption={isSkipped ? 'Cancelled' : `${formatInUnit(onHand, material.displayUnit)} left`}
      badge={movement.date > today ? { label: 'Future date', accent: 'warning' } : undefined}
      onPress={() => router.push(batch ? `/batches/${batch.id}` : `/movements/${movement.id}`)}
    />
  );
}
