import { updateInstallation } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { describeStockChanges, STOCK_CHANGE_MESSAGE } from '@/messages/ledger-messages';

import { Banner, Button, ExpandableGroup, Section, ValueRow } from '../ui';

/** Lists the amounts on hand that an upgrade changed, until the maker acknowledges them. */
export function StockChangeNotice() {
  const tables = useTables();
  const runCommand = useCommand();
  const changes = describeStockChanges(
    tables,
    tables.installation.stockChanges ?? [],
    useFormatter(),
  );
  if (changes.length === 0) return null;
  return (
    <Section title="Stock after this update">
      <Banner accent="primary" message={STOCK_CHANGE_MESSAGE} />
      <ExpandableGroup
        items={changes}
        renderItem={({ label, value }, index) => (
          <ValueRow key={index} title={label} value={value} />
        )}
      />
      <Button
        label="Got it"
        variant="tinted"
        onPress={() => runCommand(updateInstallation, { stockChanges: undefined })}
      />
    </Section>
  );
}
