import { getRow, previewPour, type Batch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { FigureCard, ItemGroup, ValueRow } from '../ui';
import { getStatusBadge } from './batch-item';
import { NeedsList } from './needs-list';

export function PlannedBatchSummary({ batch }: { batch: Batch }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const recipe = getRow(tables, 'recipes', batch.recipeId);
  const preview = previewPour(tables, {
    batchId: batch.id,
    recipe,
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
        badge={getStatusBadge(batch)}
      />
      <NeedsList title="What to weigh" preview={preview} isLarge />
      <ItemGroup>
        {recipe.notes !== undefined && <ValueRow title="Recipe notes" note={recipe.notes} />}
        <ValueRow title="Cure time" value={formatCount(batch.cureDays, 'day')} />
      </ItemGroup>
    </>
  );
}
