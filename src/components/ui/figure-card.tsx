import type { PropsWithChildren } from 'react';

import { TEXT_STYLES, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Badge, type BadgeProps } from './badge';
import { Card } from './card';
import { Column, Row } from './layout';

interface FigureCardProps extends PropsWithChildren {
  label: string;
  value: string;
  color?: ColorName;
  caption?: string;
  badge?: BadgeProps;
}

/** The number of characters that fit a card at full size in a 320-wide window. */
const FULL_SIZE_LENGTH = 13;

/** Shrinks a long figure instead of wrapping it, which would separate the sign from the digits. */
export function FigureText({
  value,
  ...props
}: {
  value: string;
  color: ColorName;
  testID: string;
}) {
  const fontSize = TEXT_STYLES.figure.fontSize * Math.min(FULL_SIZE_LENGTH / value.length, 1);
  return (
    <AppText
      {...props}
      variant="figure"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize }}
    >
      {value}
    </AppText>
  );
}

/** The one large figure that opens a detail screen. */
export function FigureCard({
  label,
  value,
  color = 'primary',
  caption,
  badge,
  children,
}: FigureCardProps) {
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <AppText variant="label" color="secondary" style={{ flex: 1 }}>
            {label}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
        <FigureText testID="main-figure" color={color} value={value} />
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
      {children}
    </Card>
  );
}
