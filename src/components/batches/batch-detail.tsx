import { getBatchName, getBatchSize, isProduced, type Batch } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { formatCount } from '@/messages/phrases';

import { BatchBurnTests } from '../burn-tests/batch-burn-tests';
import { LinkedReminders } from '../reminders/linked-reminders';
import { ActionBar, Button, FigureCard, MenuButton, ScrollScreen } from '../ui';
import { getStatusBadge } from './batch-item';
import { BatchReview } from './batch-review';
import { PlannedBatchSummary } from './planned-batch-summary';
import { ProducedBatchSummary } from './produced-batch-summary';
import { useBatchActions } from './use-batch-actions';

export function BatchDetail({ batch }: { batch: Batch }) {
  const title = getBatchName(useTables(), batch);
  const [primaryAction, secondaryAction, ...menuActions] = useBatchActions(batch);
  return (
    <ScrollScreen
      title={title}
      headerActions={menuActions.length > 0 && <MenuButton title={title} actions={menuActions} />}
      footer={
        <ActionBar>
          {secondaryAction && <Button {...secondaryAction} variant="tinted" isFlexible />}
          <Button {...primaryAction} isFlexible />
        </ActionBar>
      }
    >
      {batch.status === 'planned' && <PlannedBatchSummary batch={batch} />}
      {batch.status === 'cancelled' && (
        <FigureCard
          label={formatDate(batch.pourDate)}
          value={formatCount(getBatchSize(batch), 'candle')}
          color="secondary"
          caption="This batch doesn’t count toward your stock or profit."
          badge={getStatusBadge(batch)}
        />
      )}
      {isProduced(batch) && <ProducedBatchSummary batch={batch} />}
      <LinkedReminders recordId={batch.id} />
      {batch.status !== 'planned' && batch.actualCount !== undefined && (
        <BatchReview batch={batch} />
      )}
      {isProduced(batch) && <BatchBurnTests batch={batch} />}
    </ScrollScreen>
  );
}
