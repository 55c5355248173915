import { listAbsorbingCounts, type Tables } from '@/domain';
import { useTables } from '@/hooks/use-tables';
import { describeAbsorbingCount } from '@/messages/ledger-messages';

import { Banner } from '../ui';

/** Says which later counts keep the change in `previewTables` from reaching today's stock. */
export function AbsorbingCountNotice({ previewTables }: { previewTables: Tables | undefined }) {
  const tables = useTables();
  const counts = previewTables
    ? listAbsorbingCounts({ previous: tables, next: previewTables })
    : [];
  if (counts.length === 0) return null;
  return (
    <Banner
      accent="primary"
      message={counts.map((count) => describeAbsorbingCount(tables, count)).join('\n')}
    />
  );
}
