import { useIsFocused } from 'expo-router';
import {
  Activity,
  Fragment,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { CONTENT_FRAME, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { Button, type LabeledAction } from './button';
import { CardSegment } from './card';
import { EmptyView, type EmptyViewProps } from './empty-view';
import { Column } from './layout';
import { RecyclingList } from './recycling-list';
import { Screen, type ScreenProps } from './screen';
import { SectionTitle, type SectionTitleProps } from './section';

export interface ListSection<Item> {
  key: string;
  items: readonly Item[];
}

export interface ListScreenProps<Item> extends Omit<ScreenProps, 'children'> {
  sections: readonly ListSection<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Called only for visible sections. Defaults to the key; a section with an empty key has no title. */
  getSectionTitle?(section: ListSection<Item>): SectionTitleProps;
  header?: ReactNode;
  emptyView: EmptyViewProps;
  /** Shown as a floating button, unless the empty view is showing its own action. */
  addAction?: LabeledAction;
  scrollComponent?: ComponentType<ScrollViewProps>;
  scrollKey?: string;
}

/** FlashList lays out every entry that it is given, so it gets more as the end comes near. */
const INITIAL_ENTRY_COUNT = 200;

/** `itemIndex` is -1 for a section's title. */
function flattenSections<Item>(sections: readonly ListSection<Item>[], maxCount: number) {
  const entries: { section: ListSection<Item>; itemIndex: number }[] = [];
  for (const section of sections) {
    if (section.key && section.items.length > 0) entries.push({ section, itemIndex: -1 });
    for (let itemIndex = 0; itemIndex < section.items.length; itemIndex += 1)
      if (entries.push({ section, itemIndex }) >= maxCount) return entries;
  }
  return entries;
}

/** The web hides a covered screen with `display: none`. FlashList would measure its rows as 0 and mount them all. */
function FocusedActivity({ children }: PropsWithChildren) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
const ListContainer = Platform.OS === 'web' ? FocusedActivity : Fragment;

export function ListScreen<Item>({
  sections,
  getItemKey,
  renderItem,
  getSectionTitle = ({ key }) => ({ title: key }),
  header,
  emptyView,
  addAction,
  scrollComponent,
  scrollKey,
  ...screenProps
}: ListScreenProps<Item>) {
  const [maxEntryCount, setMaxEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const entries = useMemo(
    () => flattenSections(sections, maxEntryCount),
    [sections, maxEntryCount],
  );
  const floatingAction = entries.length > 0 || !emptyView.action ? addAction : undefined;

  return (
    <Screen {...screenProps}>
      <ListContainer>
        <RecyclingList
          data={entries}
          onEndReached={() =>
            entries.length >= maxEntryCount && setMaxEntryCount(maxEntryCount * 4)
          }
          onEndReachedThreshold={4}
          scrollKey={scrollKey}
          renderScrollComponent={scrollComponent}
          keyExtractor={({ section, itemIndex }) => {
            const item = section.items[itemIndex];
            return item ? getItemKey(item) : `section:${section.key}`;
          }}
          getItemType={({ itemIndex }) => (itemIndex < 0 ? 'title' : 'item')}
          renderItem={({ item: { section, itemIndex }, index }) => {
            const item = section.items[itemIndex];
            return (
              <View style={[styles.frame, !item && index > 0 && styles.laterTitle]}>
                {item ? (
                  <CardSegment
                    isFirst={itemIndex === 0}
                    isLast={itemIndex === section.items.length - 1}
                  >
                    {renderItem(item)}
                  </CardSegment>
                ) : (
                  <SectionTitle {...getSectionTitle(section)} />
                )}
              </View>
            );
          }}
          ListHeaderComponent={
            <Column gap="md" style={[styles.frame, styles.header]}>
              {header}
            </Column>
          }
          ListEmptyComponent={<EmptyView {...emptyView} />}
          contentContainerStyle={{
            paddingBottom: SPACING.xxl + (floatingAction ? SIZES.control : 0),
          }}
          keyboardDismissMode="on-drag"
        />
      </ListContainer>
      {floatingAction && (
        <View style={styles.floatingFrame}>
          <Button {...floatingAction} icon="add" style={styles.floatingButton} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { ...CONTENT_FRAME, paddingHorizontal: SPACING.lg },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  laterTitle: { paddingTop: SPACING.md },
  floatingFrame: {
    ...CONTENT_FRAME,
    position: 'absolute',
    bottom: 0,
    padding: SPACING.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: {
    borderRadius: RADII.round,
    paddingRight: SPACING.xl,
    boxShadow: SHADOWS.floating,
  },
});
