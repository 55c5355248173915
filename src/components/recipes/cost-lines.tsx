import { router } from 'expo-router';

import { getKnownUnitCost, getRow, type CostLine, type CostOmissions } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import type { MinorUnits } from '@/lib/decimal';

import { Banner, ItemGroup, ValueRow } from '../ui';

export function CostOmissionsBanner({ omissions }: { omissions: CostOmissions | undefined }) {
  const tables = useTables();
  if (!omissions) return null;
  const reasons = omissions.unpricedMaterialIds.map((id) => {
    const material = getRow(tables, 'materials', id);
    const isPriced = getKnownUnitCost(tables, material) !== undefined;
    return `${material.name} (${isPriced ? 'Correct pour will price it' : 'no purchase to price it from'})`;
  });
  if (omissions.isFragranceMissing) reasons.push('fragrance (none chosen)');
  return <Banner message={`This cost leaves out ${reasons.join(', ')}.`} />;
}

export function CostLines({
  lines,
  total,
  totalLabel,
}: {
  lines: readonly CostLine[];
  total: MinorUnits;
  totalLabel: string;
}) {
  const tables = useTables();
  const { formatCurrency, formatQuantity } = useFormatter();
  return (
    <ItemGroup>
      {lines.map(({ materialId, quantity, cost }) => {
        const { name, unit } = getRow(tables, 'materials', materialId);
        return (
          <ValueRow
            key={materialId}
            title={name}
            caption={formatQuantity(quantity, unit)}
            value={formatCurrency(cost)}
            ratio={total > 0 ? cost / total : 0}
            onPress={() => router.push(`/materials/${materialId}`)}
          />
        );
      })}
      <ValueRow isTotal title={totalLabel} value={formatCurrency(total)} />
    </ItemGroup>
  );
}
