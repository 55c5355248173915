import { getRow, previewPour, type Batch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { FigureCard } from '../ui';
import { getStatusBadge } from './batch-item';
import { NeedsList } from './needs-list';

export function PlannedBatchSummary({ batch }: { batch: Batch }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const preview = previewPour(tables, {
    batchId: batch.id,
    recipe: getRow(tables, 'recipes', batch.recipeId),
    count: batch.plannedCount,
    wasteG: 0,
  });
  return (
    <>
      <FigureCard
        label={`To pour on ${formatDate(batch.pourDate)}`}
        value={formatCount(batch.plannedCount, 'candle')}
        caption={joinCaption(
          `About ${formatCurrency(preview.unitCost)} each, ${formatCurrency(preview.totalCost)} in all`,
          preview.omissions && INCOMPLETE_COST_LABEL,
        )}
        badge={getStatusBadge(batch.status)}
      />
      <NeedsList title="What to weigh" preview={preview} isLarge />
    </>
  );
}
