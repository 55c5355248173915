import { router } from 'expo-router';

import { RANGES } from '@/constants/limits';
import { saveBatchReview, type Batch } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { formatTemperatures } from '@/messages/batch-messages';
import { formatCount, joinCaption } from '@/messages/phrases';

import { AppText, Button, Card, Icon, Row, Section, TouchTarget } from '../ui';

const RATINGS = Array.from({ length: RANGES.rating.max }, (_, index) => index + 1);

export function BatchReview({ batch }: { batch: Batch }) {
  const runCommand = useCommand();
  const saveRating = (rating: number | undefined) =>
    runCommand(saveBatchReview, { id: batch.id, rating });
  const details = joinCaption(
    batch.labelCode && `Label code ${batch.labelCode}`,
    formatTemperatures(batch.temperatures),
  );
  return (
    <Section
      title="How it turned out"
      action={
        batch.rating ? { label: 'Clear rating', onPress: () => saveRating(undefined) } : undefined
      }
    >
      <Card>
        <Row role="radiogroup" aria-label="Rating" gap="xs">
          {RATINGS.map((rating) => (
            <TouchTarget
              key={rating}
              role="radio"
              aria-label={formatCount(rating, 'star')}
              aria-checked={rating === batch.rating}
              onPress={() => saveRating(rating)}
            >
              <Icon
                name={rating <= (batch.rating ?? 0) ? 'star' : 'star-outline'}
                color="primary"
                size={30}
              />
            </TouchTarget>
          ))}
        </Row>
        {batch.resultNotes !== undefined && <AppText>{batch.resultNotes}</AppText>}
        {details !== '' && <AppText variant="caption">{details}</AppText>}
        <Button
          label={batch.resultNotes || details ? 'Edit notes' : 'Add notes'}
          variant="tinted"
          onPress={() => router.push(`/batches/${batch.id}/notes`)}
        />
      </Card>
    </Section>
  );
}
