import { router } from 'expo-router';

import type { AccentName } from '@/constants/theme';
import {
  findPlanShortage,
  getBatchName,
  getBatchSize,
  getCureProgress,
  type Batch,
  type BatchStatus,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { getBatchStatusLabel } from '@/messages/batch-messages';
import { formatCount, joinCaption } from '@/messages/phrases';

import { ListItem, type BadgeProps, type GlyphName } from '../ui';

const STATUS_STYLES: Record<BatchStatus, { icon: GlyphName; accent: AccentName }> = {
  planned: { icon: 'calendar', accent: 'primary' },
  poured: { icon: 'hourglass', accent: 'warning' },
  cured: { icon: 'flame', accent: 'success' },
  sold_out: { icon: 'checkmark-done', accent: 'secondary' },
  cancelled: { icon: 'close', accent: 'danger' },
};

export function getStatusBadge(batch: Batch): BadgeProps {
  return { label: getBatchStatusLabel(batch), accent: STATUS_STYLES[batch.status].accent };
}

export function formatCureProgress(remainingDays: number): string {
  return remainingDays === 0 ? 'Ready' : `Ready in ${formatCount(remainingDays, 'day')}`;
}

export function BatchItem({ batch }: { batch: Batch }) {
  const tables = useTables();
  const today = useToday();
  const progress = batch.status === 'poured' ? getCureProgress(batch, today) : undefined;
  const shortage = batch.status === 'planned' ? findPlanShortage(tables, batch) : undefined;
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
        batch.labelCode,
        shortage && (shortage === 'alone' ? 'Short of materials' : 'Short with other plans'),
      )}
      captionColor={shortage && (shortage === 'alone' ? 'danger' : 'warning')}
      badge={getStatusBadge(batch)}
      ratio={progress?.ratio}
      onPress={() => router.push(`/batches/${batch.id}`)}
    />
  );
}
