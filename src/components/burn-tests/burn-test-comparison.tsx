import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, TEXT_STYLES } from '@/constants/theme';
import {
  formatBatchNumber,
  getRow,
  listRecipeBurnTests,
  summarizeBurnTest,
  type Burn,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { MELT_POOL_LABELS, SOOT_LABELS } from '@/messages/labels';
import { truncateNote } from '@/messages/phrases';

import { AppText, Badge, Card, Column, Row, Section, TouchTarget } from '../ui';
import { BurnChart, getSeriesColor } from './burn-chart';

const COLUMN_WIDTH = 140;

/** A recipe's burn tests side by side, newest first. */
export function BurnTestComparison({ recipeId }: { recipeId: string }) {
  const tables = useTables();
  const { formatQuantity, formatNumber } = useFormatter();
  const tests = listRecipeBurnTests(tables, recipeId).map((burnTest) => ({
    ...burnTest,
    ...summarizeBurnTest(tables, burnTest),
  }));
  if (tests.length === 0) return null;
  return (
    <Section title="Burn tests" value={String(tests.length)}>
      <Card>
        <BurnChart series={tests.map(({ points }) => points)} />
        <ScrollView
          horizontal
          testID="horizontal-scroller"
          contentContainerStyle={{ gap: SPACING.md }}
        >
          {tests.map(
            (
              { id, batchId, wick, burns, verdict, gramsPerHour, estimatedHours, totalHours },
              index,
            ) => {
              const findLatest = <Key extends keyof Burn>(key: Key) =>
                burns.findLast((burn) => burn[key])?.[key];
              const [meltPool, soot, scentThrow] = [
                findLatest('meltPool'),
                findLatest('soot'),
                findLatest('scentThrow'),
              ];
              const facts = {
                'Burn time': estimatedHours && `About ${estimatedHours} h`,
                'Per hour': gramsPerHour && formatQuantity(gramsPerHour, 'g'),
                'Lit so far': `${formatNumber(totalHours)} h`,
                'Last melt pool': meltPool && MELT_POOL_LABELS[meltPool],
                'Last soot': soot && SOOT_LABELS[soot],
                'Last scent throw': scentThrow && `${scentThrow} of 5`,
                'Your verdict': truncateNote(verdict),
              };
              return (
                <TouchTarget
                  key={id}
                  testID="burn-test-column"
                  onPress={() => router.push(`/burn-tests/${id}`)}
                  style={styles.column}
                >
                  <Row gap="xs">
                    <Badge label={String(index + 1)} accent={getSeriesColor(index)} />
                    <AppText variant="caption">
                      Batch {formatBatchNumber(getRow(tables, 'batches', batchId))}
                    </AppText>
                  </Row>
                  <AppText variant="strong" color="primary" numberOfLines={2} style={styles.wick}>
                    {wick}
                  </AppText>
                  {Object.entries(facts).map(([label, value]) => (
                    <Column key={label}>
                      <AppText variant="caption">{label}</AppText>
                      <AppText variant="strong">{value || '–'}</AppText>
                    </Column>
                  ))}
                </TouchTarget>
              );
            },
          )}
        </ScrollView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, justifyContent: 'flex-start', gap: SPACING.sm },
  wick: { minHeight: 2 * TEXT_STYLES.strong.lineHeight },
});
