import { memo, useEffect, useState } from 'react';
import { Dimensions, Pressable, StyleSheet, View } from 'react-native';

import { CONTENT_FRAME, RADII, SPACING } from '@/constants/theme';
import type { Recipe } from '@/domain';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { joinCaption } from '@/messages/phrases';

import { AppText, Column, Icon, IconAction, Row, Stepper, TouchTarget } from '../ui';

interface ProductRowProps {
  entryKey: string;
  recipe: Recipe;
  priceText: string;
  stockText: string;
  isShort: boolean;
  /** Absent until the product is in the sale. */
  qty?: string;
  error?: string;
  onChangeQuantity(entryKey: string, recipeId: string, qty: string): void;
  onOpen(entryKey: string): void;
}

const REPEAT_TAP_TIMEOUT_MS = 600;
const CONTROLS_WIDTH = 182;

/** Returns the window position at which a row's controls start. */
function getControlsLeft(): number {
  const { width } = Dimensions.get('window');
  return (width + Math.min(width, CONTENT_FRAME.maxWidth)) / 2 - SPACING.lg - CONTROLS_WIDTH;
}

/** Its height is the same with and without the stepper, so that no row moves while selling. */
export const ProductRow = memo(function ProductRow({
  entryKey,
  recipe,
  priceText,
  stockText,
  isShort,
  qty,
  error,
  onChangeQuantity,
  onOpen,
}: ProductRowProps) {
  const colors = useThemeColors();
  const isAdded = qty !== undefined;
  const setQuantity = (text: string) => onChangeQuantity(entryKey, recipe.id, text);
  const addCandle = () => setQuantity(String((Number.parseInt(qty ?? '', 10) || 0) + 1));
  // Repeated taps on the end of the row keep adding, although the controls appear under the finger.
  const [repeatCount, setRepeatCount] = useState(0);
  useEffect(() => {
    if (repeatCount === 0) return undefined;
    const timer = setTimeout(() => setRepeatCount(0), REPEAT_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [repeatCount]);
  return (
    <Row
      testID="list-item"
      gap="xs"
      style={[styles.row, isAdded && { backgroundColor: colors.primaryTint }]}
    >
      <TouchTarget
        isRepeatable
        onPress={(event) => {
          addCandle();
          if (!isAdded && event?.nativeEvent.pageX > getControlsLeft()) setRepeatCount(1);
        }}
        style={styles.product}
      >
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {recipe.name}
          </AppText>
          <AppText
            variant="caption"
            numberOfLines={error ? undefined : 1}
            color={error || isShort ? 'danger' : 'secondary'}
          >
            {error ??
              (isShort ? joinCaption(stockText, priceText) : joinCaption(priceText, stockText))}
          </AppText>
        </Column>
        {!isAdded && <Icon name="add-circle" color="primary" size={28} />}
      </TouchTarget>
      {isAdded && (
        <>
          <View style={styles.options}>
            <IconAction
              icon="ellipsis-vertical"
              label={`Price and batch, ${recipe.name}`}
              onPress={() => onOpen(entryKey)}
            />
          </View>
          <Stepper
            label={recipe.name}
            value={qty}
            hasError={error !== undefined}
            onChange={setQuantity}
          />
        </>
      )}
      {repeatCount > 0 && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.controlsCover}
          onPress={() => {
            addCandle();
            setRepeatCount(repeatCount + 1);
          }}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { margin: 2, paddingRight: SPACING.xs, borderRadius: RADII.card - 2 },
  product: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  controlsCover: { position: 'absolute', top: 0, bottom: 0, right: 0, width: CONTROLS_WIDTH },
  options: { marginLeft: -SPACING.xl, marginRight: -SPACING.xs },
});
