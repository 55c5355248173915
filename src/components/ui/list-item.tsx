import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type AccentName, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Badge, type BadgeProps } from './badge';
import { Icon, IconTile, type GlyphName } from './icon';
import { Row } from './layout';
import { RatioBar } from './ratio-bar';
import { TouchTarget } from './touch-target';

interface ListItemProps {
  title: string;
  titleVariant?: 'body' | 'strong' | 'heading';
  caption?: string;
  captionColor?: ColorName;
  /** User-written text, shown in full below the row. */
  note?: string;
  icon?: GlyphName;
  accent?: AccentName;
  value?: string;
  valueVariant?: 'strong' | 'heading' | 'title';
  valueColor?: ColorName;
  valueCaption?: string;
  badge?: BadgeProps;
  ratio?: number;
  onPress?(): void;
}

export function ListItem({
  title,
  titleVariant = 'strong',
  caption,
  captionColor,
  note,
  icon,
  accent,
  value,
  valueVariant = 'strong',
  valueColor,
  valueCaption,
  badge,
  ratio,
  onPress,
}: ListItemProps) {
  const hasTrailingContent = value !== undefined || badge !== undefined;
  const content = (
    <>
      <Row>
        {icon && <IconTile name={icon} accent={accent} />}
        <View style={styles.body}>
          <View style={styles.text}>
            <AppText variant={titleVariant}>{title}</AppText>
            {caption ? (
              <AppText variant="caption" color={captionColor}>
                {caption}
              </AppText>
            ) : null}
          </View>
          {hasTrailingContent && (
            <View style={styles.trailing}>
              {value !== undefined && (
                <AppText variant={valueVariant} color={valueColor} align="right" isNumeric>
                  {value}
                </AppText>
              )}
              {valueCaption !== undefined && (
                <AppText variant="caption" align="right">
                  {valueCaption}
                </AppText>
              )}
              {badge && <Badge {...badge} />}
            </View>
          )}
        </View>
        {onPress && !(icon && hasTrailingContent) && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={16} />
          </View>
        )}
      </Row>
      {note ? <AppText color="secondary">{note}</AppText> : null}
      {ratio !== undefined && <RatioBar ratio={ratio} />}
    </>
  );
  if (!onPress)
    return (
      <View accessible testID="list-item" style={styles.item}>
        {content}
      </View>
    );
  return (
    <TouchTarget testID="list-item" onPress={() => onPress()} style={styles.item}>
      {content}
    </TouchTarget>
  );
}

/** A label and its figure, as on a statement. */
export function ValueRow({ isTotal, ...props }: ListItemProps & { isTotal?: boolean }) {
  return (
    <ListItem
      titleVariant={isTotal ? 'strong' : 'body'}
      valueVariant={isTotal ? 'heading' : 'strong'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // A value too wide to share the line with the text wraps below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: 104 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
  chevron: { marginHorizontal: -SPACING.xs },
});
