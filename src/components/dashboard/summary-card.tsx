import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, SUMMARY_GRADIENT } from '@/constants/theme';
import { calculateMarginPercent, type ProfitEstimate } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import type { Period } from '@/lib/calendar';
import { formatMargin, joinCaption } from '@/messages/phrases';

import { listProfitParts } from '../profit/profit-parts';
import { AppText, FigureText, Icon, Row, TouchTarget } from '../ui';

export function SummaryCard({
  estimate,
  period,
  onOpenReport,
}: {
  estimate: ProfitEstimate;
  period: Period;
  onOpenReport(): void;
}) {
  const { formatCurrency } = useFormatter();
  return (
    <LinearGradient
      colors={SUMMARY_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <TouchTarget onPress={onOpenReport}>
        <Row gap="xs">
          <AppText variant="label" color="onGradient" style={styles.label}>
            {joinCaption('Estimated profit', formatMargin(calculateMarginPercent(estimate)))}
          </AppText>
          <AppText variant="label" color="onGradient">
            Report
          </AppText>
          <Icon name="chevron-forward" color="onGradient" size={14} />
        </Row>
        <FigureText
          testID="estimated-profit"
          color="onGradient"
          value={formatCurrency(estimate.profit)}
        />
      </TouchTarget>
      <View style={styles.parts}>
        {listProfitParts(estimate, period).map(({ title, amount, onPress }) => (
          <TouchTarget key={title} onPress={onPress} style={styles.part}>
            <AppText variant="caption" color="onGradient">
              {title}
            </AppText>
            <AppText variant="strong" color="onGradient" isNumeric>
              {formatCurrency(amount)}
            </AppText>
          </TouchTarget>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
  label: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  part: {
    flexGrow: 1,
    flexBasis: '45%',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: 'rgba(18, 14, 26, 0.22)',
  },
});
