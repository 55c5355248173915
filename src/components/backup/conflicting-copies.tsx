import { calculateProfit, calculateStockTotal, RECORD_TABLE_NAMES, type Tables } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { ALL_TIME } from '@/lib/calendar';
import { TABLE_LABELS } from '@/messages/labels';

import { Button, ItemGroup, Section, ValueRow } from '../ui';

interface ConflictingCopiesProps {
  copies: readonly [Tables, Tables];
  onKeep(label: string, tables: Tables): void;
}

/** Shows what tells two copies of the records apart, each with a button that keeps it. */
export function ConflictingCopies({ copies, onKeep }: ConflictingCopiesProps) {
  const { formatCurrency } = useFormatter();
  const differingNames = RECORD_TABLE_NAMES.filter(
    (name) => JSON.stringify(copies[0][name]) !== JSON.stringify(copies[1][name]),
  );
  return copies.map((tables, index) => {
    const label = `Keep copy ${index + 1}`;
    return (
      <Section key={label} title={`Copy ${index + 1}`}>
        <ItemGroup>
          {differingNames.map((name) => (
            <ValueRow
              key={name}
              title={TABLE_LABELS[name]}
              caption="These differ"
              value={String(tables[name].length)}
            />
          ))}
          <ValueRow
            title="Profit, all time"
            value={formatCurrency(calculateProfit(tables, ALL_TIME).profit)}
          />
          <ValueRow title="Stock value" value={formatCurrency(calculateStockTotal(tables))} />
        </ItemGroup>
        <Button label={label} variant="tinted" onPress={() => onKeep(label, tables)} />
      </Section>
    );
  });
}
