import { findProductionLimit, type Formula } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { formatCount } from '@/messages/phrases';

import { ItemGroup, ValueRow } from '../ui';

export function ProductionLimitRow({ formula }: { formula: Formula }) {
  const limit = findProductionLimit(useTables(), formula);
  if (!limit) return null;
  return (
    <ItemGroup>
      <ValueRow
        title="Your stock allows"
        caption={`Limited by ${limit.material.name}`}
        value={formatCount(limit.count, 'candle')}
      />
    </ItemGroup>
  );
}
