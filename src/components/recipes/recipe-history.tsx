import { router } from 'expo-router';

import { findCostOmissions, formatBatchNumber, listRecipeBatches } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { formatTemperatures } from '@/messages/batch-messages';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { joinCaption } from '@/messages/phrases';

import { ExpandableGroup, ListItem, Section } from '../ui';

export function RecipeHistory({ recipeId }: { recipeId: string }) {
  const { formatCurrency } = useFormatter();
  const batches = listRecipeBatches(useTables(), recipeId);
  if (batches.length === 0) return null;
  return (
    <Section title="Past batches" value={String(batches.length)}>
      <ExpandableGroup
        items={batches}
        renderItem={(batch) => (
          <ListItem
            key={batch.id}
            title={joinCaption(formatBatchNumber(batch), formatDate(batch.pourDate))}
            caption={joinCaption(
              formatTemperatures(batch.temperatures),
              batch.rating ? `Rated ${batch.rating} of 5` : 'Not rated',
            )}
            note={batch.resultNotes}
            value={formatCurrency(batch.unitCost)}
            valueCaption={
              findCostOmissions(batch.recipeSnapshot) ? INCOMPLETE_COST_LABEL : 'cost each'
            }
            onPress={() => router.push(`/batches/${batch.id}`)}
          />
        )}
      />
    </Section>
  );
}
