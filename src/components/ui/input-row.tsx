import type { PropsWithChildren } from 'react';

import { SPACING, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Column, Row } from './layout';

interface InputRowProps extends PropsWithChildren {
  title?: string;
  caption?: string;
  captionColor?: ColorName;
}

/** A list row that ends in a field. */
export function InputRow({ title, caption, captionColor, children }: InputRowProps) {
  return (
    <Row
      testID="list-item"
      style={{ paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm }}
    >
      <Column isFlexible>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {caption ? (
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
