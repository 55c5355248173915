import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText, Card, IconTile, Row, SpringPressable } from '../ui';

const SHORTCUTS = [
  { label: 'New sale', icon: 'cash', href: '/sales/new' },
  { label: 'New batch', icon: 'flame', href: '/batches/new' },
  { label: 'Add purchase', icon: 'cart', href: '/purchases/new' },
  { label: 'Add expense', icon: 'wallet', href: '/expenses/new' },
] as const;

export const ShortcutRow = memo(function ShortcutRow() {
  return (
    <Row gap="sm" align="stretch">
      {SHORTCUTS.map(({ label, icon, href }) => (
        <SpringPressable
          key={label}
          aria-label={label}
          onPress={() => router.push(href)}
          style={styles.shortcut}
        >
          <Card style={styles.card}>
            <IconTile name={icon} />
            <AppText variant="label" align="center" maxFontSizeMultiplier={1.15}>
              {label.replace(' ', '\n')}
            </AppText>
          </Card>
        </SpringPressable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  shortcut: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
