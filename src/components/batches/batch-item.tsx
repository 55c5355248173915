import { router } from 'expo-router';

import type { AccentName } from '@/constants/theme';
import {
  getBatchName,
  getBatchSize,
  getCureProgress,
  type Batch,
  type BatchStatus,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { BATCH_STATUS_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { ListItem, type BadgeProps, type GlyphName } from '../ui';

const STATUS_STYLES: Record<BatchStatus, { icon: GlyphName; accent: AccentName }> = {
  planned: { icon: 'calendar', accent: 'primary' },
  poured: { icon: 'hourglass', accent: 'warning' },
  cured: { icon: 'flame', accent: 'success' },
  sold_out: { icon: 'checkmark-done', accent: 'secondary' },
  cancelled: { icon: 'close', accent: 'danger' },
};

export function getStatusBadge(status: BatchStatus): BadgeProps {
  return { label: BATCH_STATUS_LABELS[status], accent: STATUS_STYLES[status].accent };
}

export function formatCureProgress(remainingDays: number): string {
  return remainingDays === 0 ? 'Ready' : `Ready in ${formatCount(remainingDays, 'day')}`;
}

export function BatchItem({ batch }: { batch: Batch }) {
  const tables = useTables();
  const today = useToday();
  const progress = batch.status === 'poured' ? getCureProgress(batch, today) : undefined;
  const countText =
    batch.unitsRemaining > 0
      ? `${batch.unitsRemaining} left`
      : formatCount(getBatchSize(batch), 'candle');
  return (
    <ListItem
      {...STATUS_STYLES[batch.status]}
      title={getBatchName(tables, batch)}
      caption={joinCaption(
        progress ? formatCureProgress(progress.remainingDays) : formatDate(batch.pourDate),
        countText,
      )}
      badge={getStatusBadge(batch.status)}
      ratio={progress?.ratio}
      onPress={() => router.push(`/batches/${batch.id}`)}
    />
  );
}
