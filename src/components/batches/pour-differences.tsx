import { getRow, listPourDifferences, type ProducedBatch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { addQuantities } from '@/lib/decimal';

import { ItemGroup, Section, ValueRow } from '../ui';

export function PourDifferences({ batch }: { batch: ProducedBatch }) {
  const tables = useTables();
  const { formatQuantity } = useFormatter();
  const differences = listPourDifferences(batch);
  if (differences.length === 0) return null;
  return (
    <Section title="Different from the recipe">
      <ItemGroup>
        {differences.map(({ materialId, quantity, recipeQuantity }) => {
          const { name, unit } = getRow(tables, 'materials', materialId);
          const difference = addQuantities(quantity, -recipeQuantity);
          return (
            <ValueRow
              key={materialId}
              title={name}
              caption={
                recipeQuantity > 0
                  ? `Recipe: ${formatQuantity(recipeQuantity, unit)}`
                  : 'Not in the recipe'
              }
              value={
                quantity === 0
                  ? 'Not used'
                  : (difference > 0 ? '+' : '') + formatQuantity(difference, unit)
              }
            />
          );
        })}
      </ItemGroup>
    </Section>
  );
}
