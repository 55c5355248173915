import { router } from 'expo-router';
import { useMemo } from 'react';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { calculateMonthlyProfit } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { formatDate, type Period } from '@/lib/calendar';

import { AppText, Card, Row, Section, TouchTarget } from '../ui';

const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = 20;
/** The share of a month's slot that its bar fills. */
const BAR_RATIO = 0.64;

export function ProfitChart({ period }: { period: Period }) {
  const tables = useTables();
  const colors = useThemeColors();
  const { formatCurrency } = useFormatter();
  const today = useToday();
  const endDate = period.endDate < today ? period.endDate : today;
  const months = useMemo(() => calculateMonthlyProfit(tables, endDate), [tables, endDate]);

  const profits = months.map(({ profit }) => profit);
  const [lowest, highest] = [Math.min(...profits), Math.max(...profits)];
  const [scaleMin, scaleMax] = [Math.min(lowest, 0), Math.max(highest, 1)];
  const getY = (amount: number) => 1 + ((scaleMax - amount) / (scaleMax - scaleMin)) * PLOT_HEIGHT;
  const getX = (slotCount: number) => `${(slotCount / months.length) * 100}%`;
  const isSelected = (month: Period) =>
    month.startDate <= period.endDate && month.endDate >= period.startDate;
  const description = months
    .map((month) => `${formatDate(month.period.startDate, 'MMMM')} ${formatCurrency(month.profit)}`)
    .join(', ');

  return (
    <Section title="Profit by month">
      <TouchTarget
        aria-label={`Profit by month, opens sales. ${description}`}
        onPress={() => router.push('/sales')}
      >
        <Card aria-hidden style={{ gap: SPACING.sm, pointerEvents: 'none' }}>
          <Row gap="xs" style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
            <AppText variant="caption">Best {formatCurrency(highest)}</AppText>
            <AppText variant="caption">Lowest {formatCurrency(lowest)}</AppText>
          </Row>
          <Svg width="100%" height={PLOT_HEIGHT + LABEL_HEIGHT}>
            {months.map(({ period: month, profit }, index) => (
              <Rect
                key={month.startDate}
                x={getX(index + (1 - BAR_RATIO) / 2)}
                width={getX(BAR_RATIO)}
                y={getY(Math.max(profit, 0))}
                height={Math.abs(getY(profit) - getY(0))}
                rx={3}
                fill={profit < 0 ? colors.danger : colors.primary}
                fillOpacity={isSelected(month) ? 1 : 0.4}
              />
            ))}
            <Line x1={0} x2="100%" y1={getY(0)} y2={getY(0)} stroke={colors.fieldBorder} />
            {months.map(({ period: month }, index) => (
              <SvgText
                key={month.startDate}
                x={getX(index + 0.5)}
                y={PLOT_HEIGHT + LABEL_HEIGHT - SPACING.xs}
                textAnchor="middle"
                fontSize={10}
                fontFamily={isSelected(month) ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
                fill={isSelected(month) ? colors.text : colors.secondary}
              >
                {formatDate(month.startDate, 'MMM')}
              </SvgText>
            ))}
          </Svg>
        </Card>
      </TouchTarget>
    </Section>
  );
}
