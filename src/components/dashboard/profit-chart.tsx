import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { recordPress } from '@/context/last-press';
import { calculateMonthlyProfit, findFirstProfitDate } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { formatDate, type IsoDate, type Period } from '@/lib/calendar';
import { joinCaption } from '@/messages/phrases';

import { AppText, Card, IconAction, Row, Section, TouchTarget } from '../ui';

const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = 20;
/** The share of a month's slot that its bar fills. */
const BAR_RATIO = 0.64;
const MONTH_COUNT = 12;

const getX = (slotCount: number) => `${(slotCount / MONTH_COUNT) * 100}%`;

interface MonthBarProps {
  index: number;
  startDate: IsoDate;
  zeroY: number;
  valueY: number;
  isSelected: boolean;
}

const MonthBar = memo(function MonthBar({
  index,
  startDate,
  zeroY,
  valueY,
  isSelected,
}: MonthBarProps) {
  const colors = useThemeColors();
  return (
    <>
      <Rect
        x={getX(index + (1 - BAR_RATIO) / 2)}
        width={getX(BAR_RATIO)}
        y={Math.min(valueY, zeroY)}
        height={Math.abs(valueY - zeroY)}
        rx={3}
        fill={valueY > zeroY ? colors.danger : colors.primary}
        fillOpacity={isSelected ? 1 : 0.4}
      />
      <SvgText
        x={getX(index + 0.5)}
        y={PLOT_HEIGHT + LABEL_HEIGHT - SPACING.xs}
        textAnchor="middle"
        fontSize={10}
        fontFamily={isSelected ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
        fill={isSelected ? colors.text : colors.secondary}
      >
        {formatDate(startDate, 'MMM')}
      </SvgText>
    </>
  );
});

export function ProfitChart({ endDate }: { endDate: IsoDate }) {
  const tables = useDeferredValue(useTables());
  const colors = useThemeColors();
  const { formatCurrency } = useFormatter();

  const months = useMemo(() => calculateMonthlyProfit(tables, endDate), [tables, endDate]);

  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1);
  const firstDate = useMemo(() => findFirstProfitDate(tables), [tables]);
  const profits = months
    .filter((month) => firstDate && month.period.endDate >= firstDate)
    .map(({ profit }) => profit);
  const selected = months[selectedIndex];
  if (!selected || profits.length === 0) return null;

  const openSales = (month: Period) => router.push({ pathname: '/sales', params: { ...month } });
  const stepMonth = (step: number) =>
    setSelectedIndex((selectedIndex + step + MONTH_COUNT) % MONTH_COUNT);
  const [lowest, highest] = [Math.min(...profits), Math.max(...profits)];
  const [scaleMin, scaleMax] = [Math.min(lowest, 0), Math.max(highest, 1)];
  const getY = (amount: number) => 1 + ((scaleMax - amount) / (scaleMax - scaleMin)) * PLOT_HEIGHT;
  return (
    <Section title="Profit by month">
      <Card style={{ gap: SPACING.sm, paddingBottom: SPACING.xs }}>
        <Row gap="xs" style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
          <AppText variant="caption">Best {formatCurrency(highest)}</AppText>
          <AppText variant="caption">Lowest {formatCurrency(lowest)}</AppText>
        </Row>
        <View aria-hidden>
          <Svg width="100%" height={PLOT_HEIGHT + LABEL_HEIGHT}>
            {months.map(({ period: month, profit }, index) => (
              <MonthBar
                key={month.startDate}
                index={index}
                startDate={month.startDate}
                zeroY={getY(0)}
                valueY={getY(profit)}
                isSelected={index === selectedIndex}
              />
            ))}
            <Line x1={0} x2="100%" y1={getY(0)} y2={getY(0)} stroke={colors.fieldBorder} />
          </Svg>
          <View style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}>
            {months.map((month, index) => (
              <Pressable
                key={index}
                testID="month-bar"
                tabIndex={-1}
                onPressIn={() => setSelectedIndex(index)}
                onPress={(event) => {
                  recordPress(event);
                  openSales(month.period);
                }}
                style={{ flex: 1 }}
              />
            ))}
          </View>
        </View>
        <Row gap="xs">
          <IconAction
            isRepeatable
            icon="chevron-back"
            label="Earlier month"
            onPress={() => stepMonth(-1)}
          />
          <TouchTarget
            accessibilityHint="Opens that month’s sales"
            onPress={() => openSales(selected.period)}
            style={{ flex: 1 }}
          >
            <AppText variant="strong" color="primary" align="center" aria-live="polite">
              {joinCaption(
                formatDate(selected.period.startDate, 'MMM YYYY'),
                formatCurrency(selected.profit),
              )}
            </AppText>
          </TouchTarget>
          <IconAction
            isRepeatable
            icon="chevron-forward"
            label="Later month"
            onPress={() => stepMonth(1)}
          />
        </Row>
      </Card>
    </Section>
  );
}
