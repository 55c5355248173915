import { useFormatter } from '@/hooks/use-formatter';
import type { MinorUnits } from '@/lib/decimal';

import { ItemGroup, ValueRow } from '../ui';

interface DeductionListProps {
  /** Keyed by label. Zero amounts are left out. */
  additions?: Record<string, MinorUnits>;
  deductions?: Record<string, MinorUnits>;
  totalLabel: string;
  total: MinorUnits;
}

/** A small statement: amounts, then amounts taken off, then what results. */
export function DeductionList({
  additions = {},
  deductions = {},
  totalLabel,
  total,
}: DeductionListProps) {
  const { formatCurrency } = useFormatter();
  const renderRows = (amounts: Record<string, MinorUnits>, sign: 1 | -1) =>
    Object.entries(amounts).map(
      ([title, amount]) =>
        amount !== 0 && (
          <ValueRow key={title} title={title} value={formatCurrency(sign * amount)} />
        ),
    );
  return (
    <ItemGroup>
      {renderRows(additions, 1)}
      {renderRows(deductions, -1)}
      <ValueRow isTotal title={totalLabel} value={formatCurrency(total)} />
    </ItemGroup>
  );
}
