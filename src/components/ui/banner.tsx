import { StyleSheet } from 'react-native';

import { RADII, SPACING, type AccentName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { TouchTarget } from './touch-target';

export interface BannerProps {
  message: string;
  accent?: AccentName;
  action?: LabeledAction;
}

export function Banner({ message, accent = 'warning', action }: BannerProps) {
  const colors = useThemeColors();
  const isAlert = accent === 'warning' || accent === 'danger';
  return (
    <Row
      align="flex-start"
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[`${accent}Tint`] }]}
    >
      <Icon name={isAlert ? 'alert-circle' : 'information-circle'} color={accent} />
      <Column isFlexible>
        <AppText color={accent} role={accent === 'danger' ? 'alert' : undefined} aria-live="polite">
          {message}
        </AppText>
        {action && (
          <TouchTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" color={accent} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </TouchTarget>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.control },
  action: { marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
