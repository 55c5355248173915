import { useDeferredValue } from 'react';

import {
  findCostChange,
  findCostOmissions,
  getCureProgress,
  listBatchCostLines,
  type Batch,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { joinCaption } from '@/wording/phrases';

import { CostLines, CostOmissionsBanner } from '../recipes/cost-lines';
import { Banner, FigureCard, Section } from '../ui';
import { formatCureProgress, getStatusBadge } from './batch-item';
import { BatchSales } from './batch-sales';
import { BatchUnitCounts, BatchWriteOffs } from './batch-units';
import { StatusSteps } from './status-steps';
import { useRecalculationOffer } from './use-recalculation-offer';

export function ProducedBatchSummary({ batch }: { batch: Batch }) {
  const tables = useTables();
  const today = useToday();
  const { formatCurrency, formatQuantity } = useFormatter();
  const { offerRecalculation } = useRecalculationOffer();
  // Replaying each material's history is kept out of the screen's first frame.
  const hasRendered = useDeferredValue(true, false);
  const costChange = hasRendered ? findCostChange(tables, batch) : undefined;
  const caption = joinCaption(
    `${batch.isOpeningStock ? 'Existing candles, added' : 'Poured'} ${formatDate(batch.pourDate)}`,
    batch.status === 'poured' && formatCureProgress(getCureProgress(batch, today).remainingDays),
  );
  return (
    <>
      <FigureCard
        label="Cost per candle"
        value={formatCurrency(batch.unitCost ?? 0)}
        caption={caption}
        badge={getStatusBadge(batch.status)}
      >
        <StatusSteps batch={batch} />
      </FigureCard>
      <CostOmissionsBanner omissions={findCostOmissions(batch.recipeSnapshot)} />
      {costChange && (
        <Banner
          accent="primary"
          message={`Your purchases have changed since this pour. They now give ${formatCurrency(costChange.unitCost)} per candle.`}
          action={{ label: 'Recalculate cost', onPress: () => offerRecalculation([costChange]) }}
        />
      )}
      <BatchUnitCounts batch={batch} />
      {!batch.isOpeningStock && (
        <Section
          title="Cost breakdown"
          value={batch.wasteG ? `Includes ${formatQuantity(batch.wasteG, 'g')} waste` : undefined}
        >
          <CostLines
            lines={listBatchCostLines(tables, batch.id)}
            total={batch.totalCost ?? 0}
            totalLabel="Batch cost"
          />
        </Section>
      )}
      <BatchSales batch={batch} />
      <BatchWriteOffs batch={batch} />
    </>
  );
}
