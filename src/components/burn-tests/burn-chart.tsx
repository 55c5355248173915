import { Fragment } from 'react';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, type AccentName } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText, Column, Row } from '../ui';

type Point = { hours: number; weightG: number };

const HEIGHT = 120;
const MARKER_RADIUS = 8;
/** The percentage of the width that is kept free for a marker at each end. */
const SIDE_MARGIN = 4;
const SERIES_COLORS = ['primary', 'warning', 'success', 'danger'] as const;

export function getSeriesColor(index: number): AccentName {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? 'primary';
}

/** Draws weight against hours lit. Several series are also told apart by their number. */
export function BurnChart({ series }: { series: readonly (readonly Point[])[] }) {
  const colors = useThemeColors();
  const { formatQuantity, formatNumber } = useFormatter();
  if (series.every((points) => points.length < 2)) return null;
  const weights = series.flat().map(({ weightG }) => weightG);
  const [minWeight, maxWeight] = [Math.min(...weights), Math.max(...weights)];
  const maxHours = Math.max(...series.flat().map(({ hours }) => hours));
  const getX = ({ hours }: Point) =>
    `${SIDE_MARGIN + (hours / maxHours) * (100 - 2 * SIDE_MARGIN)}%`;
  const getY = ({ weightG }: Point) =>
    MARKER_RADIUS +
    ((maxWeight - weightG) / (maxWeight - minWeight || 1)) * (HEIGHT - 3 * MARKER_RADIUS);
  const [maxText, minText] = [maxWeight, minWeight].map((weight) => formatQuantity(weight, 'g'));

  return (
    <Column
      accessible
      role="img"
      aria-label={`Weight against hours lit: from ${maxText} to ${minText} within ${formatNumber(maxHours)} hours`}
    >
      <Row gap="sm" align="stretch">
        <Column style={{ justifyContent: 'space-between', paddingBottom: MARKER_RADIUS }}>
          <AppText variant="caption">{maxText}</AppText>
          <AppText variant="caption">{minText}</AppText>
        </Column>
        <Column
          isFlexible
          style={{ borderColor: colors.border, borderLeftWidth: 1, borderBottomWidth: 1 }}
        >
          <Svg width="100%" height={HEIGHT}>
            {series.map((points, seriesIndex) =>
              points.map((point, index) => {
                const color = colors[getSeriesColor(seriesIndex)];
                const next = points[index + 1];
                const isNumbered = !next && series.length > 1;
                return (
                  <Fragment key={`${seriesIndex}:${index}`}>
                    {next && (
                      <Line
                        x1={getX(point)}
                        y1={getY(point)}
                        x2={getX(next)}
                        y2={getY(next)}
                        stroke={color}
                        strokeWidth={2}
                      />
                    )}
                    <Circle
                      cx={getX(point)}
                      cy={getY(point)}
                      r={isNumbered ? MARKER_RADIUS : 3.5}
                      fill={color}
                    />
                    {isNumbered && (
                      <SvgText
                        x={getX(point)}
                        y={getY(point) + 4}
                        textAnchor="middle"
                        fontSize={11}
                        fontFamily={FONT_FAMILIES.bold}
                        fill={colors.card}
                      >
                        {seriesIndex + 1}
                      </SvgText>
                    )}
                  </Fragment>
                );
              }),
            )}
          </Svg>
        </Column>
      </Row>
      <AppText variant="caption" align="right">
        {formatNumber(maxHours)} h lit
      </AppText>
    </Column>
  );
}
