import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { Column, Row } from './layout';
import { TouchTarget } from './touch-target';

export interface SectionTitleProps {
  title: string;
  value?: string;
  action?: LabeledAction;
}

export function SectionTitle({ title, value, action }: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <AppText role="heading" aria-level={2} variant="label" color="secondary" style={styles.title}>
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="label" color="secondary" isNumeric>
          {value}
        </AppText>
      )}
      {action && (
        <TouchTarget onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="primary" align="right">
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </Row>
  );
}

export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <Column role="group" aria-label={titleProps.title}>
      <SectionTitle {...titleProps} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, paddingHorizontal: SPACING.xs },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  action: { marginVertical: -SPACING.xs },
});
