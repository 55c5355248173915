import {
  findCostOmissions,
  getCureProgress,
  listBatchCostLines,
  type ProducedBatch,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { joinCaption } from '@/messages/phrases';

import { CostLines, CostOmissionsBanner } from '../recipes/cost-lines';
import { Banner, FigureCard, Section } from '../ui';
import { formatCureProgress, getStatusBadge } from './batch-item';
import { BatchSales } from './batch-sales';
import { BatchUnitCounts, BatchWriteOffs } from './batch-units';
import { PourDifferences } from './pour-differences';
import { StatusSteps } from './status-steps';

export function ProducedBatchSummary({ batch }: { batch: ProducedBatch }) {
  const tables = useTables();
  const today = useToday();
  const { formatCurrency, formatQuantity } = useFormatter();

  const caption = joinCaption(
    `${batch.recipeSnapshot ? 'Poured' : 'Existing candles, added'} ${formatDate(batch.pourDate)}`,
    batch.status === 'poured' && formatCureProgress(getCureProgress(batch, today).remainingDays),
  );
  return (
    <>
      <FigureCard
        label="Cost per candle"
        value={formatCurrency(batch.unitCost)}
        caption={caption}
        badge={getStatusBadge(batch)}
      >
        <StatusSteps batch={batch} />
      </FigureCard>
      <CostOmissionsBanner omissions={findCostOmissions(batch.recipeSnapshot)} />

      {batch.placeholder && (
        <Banner
          accent={batch.placeholder.isCostIncomplete ? 'warning' : 'primary'}
          message={`These were sold with no pour logged, so they have the recipe’s cost${batch.placeholder.isCostIncomplete ? ', which was incomplete' : ''}. Log a pour on or before this date to replace them.`}
        />
      )}
      <BatchUnitCounts batch={batch} />
      {batch.recipeSnapshot && (
        <Section
          title="Cost breakdown"
          value={batch.wasteG ? `Includes ${formatQuantity(batch.wasteG, 'g')} waste` : undefined}
        >
          <CostLines
            lines={listBatchCostLines(tables, batch.id)}
            total={batch.totalCost}
            totalLabel="Batch cost"
          />
        </Section>
      )}
      <PourDifferences batch={batch} />
      <BatchSales batch={batch} />
      <BatchWriteOffs batch={batch} />
    </>
  );
}
