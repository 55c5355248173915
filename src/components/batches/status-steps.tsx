import type { ProducedBatch } from '@/domain';
import { getBatchStatusLabel } from '@/messages/batch-messages';
import { BATCH_STATUS_LABELS } from '@/messages/labels';

import { AppText, Column, RatioBar, Row } from '../ui';

export function StatusSteps({ batch }: { batch: ProducedBatch }) {
  const steps = [
    { status: 'planned', isReached: true },
    { status: 'poured', isReached: true },
    { status: 'cured', isReached: batch.curedDate !== undefined },
    { status: 'sold_out', isReached: batch.status === 'sold_out' },
  ] as const;
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {steps.map(({ status, isReached }) => (
        <Column key={status} testID={isReached ? 'reached-step' : undefined} gap="xs" isFlexible>
          <RatioBar ratio={Number(isReached)} />
          <AppText variant={status === batch.status ? 'label' : 'caption'}>
            {status === batch.status ? getBatchStatusLabel(batch) : BATCH_STATUS_LABELS[status]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
