import type { Batch } from '@/domain';
import { BATCH_STATUS_LABELS } from '@/messages/labels';

import { AppText, Column, RatioBar, Row } from '../ui';

const STEP_STATUSES = ['planned', 'poured', 'cured', 'sold_out'] as const;

export function StatusSteps({ batch }: { batch: Batch }) {
  const currentIndex = STEP_STATUSES.findIndex((status) => status === batch.status);
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {STEP_STATUSES.map((status, index) => (
        <Column key={status} gap="xs" isFlexible>
          <RatioBar ratio={index <= currentIndex ? 1 : 0} />
          <AppText variant={index === currentIndex ? 'label' : 'caption'}>
            {BATCH_STATUS_LABELS[status]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
