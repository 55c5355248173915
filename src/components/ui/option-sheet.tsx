import { useState } from 'react';
import { View } from 'react-native';

import { filterByQuery } from '@/lib/text-search';

import { AppText } from './app-text';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { CardSegment } from './card';
import { ListItem } from './list-item';
import { RecyclingList } from './recycling-list';
import { SearchBox } from './search-box';

export interface SheetOption<Value extends string = string> {
  value: Value;
  label: string;
  caption?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: string;
  isSearchable?: boolean;
  /** Receives the search text as the name of the missing item. */
  createAction?: { label: string; onPress(name: string): void };
  onSelect(value: Value): void;
  onClose(): void;
}

const ROW_HEIGHTS = { plain: 52, captioned: 65 };
const MIN_VISIBLE_ROW_COUNT = 2;

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  isSearchable,
  createAction,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(options, query, (option) => option.label);
  // The list needs a definite height. It ignores the query, so that the sheet does not move while typing.
  const rowHeight = options.some((option) => option.caption)
    ? ROW_HEIGHTS.captioned
    : ROW_HEIGHTS.plain;
  const height = Math.max(options.length, MIN_VISIBLE_ROW_COUNT) * rowHeight;

  return (
    <BottomSheet title={title} onClose={onClose}>
      {isSearchable && <SearchBox label="Search" query={query} onChange={setQuery} />}
      <View style={{ height, flexShrink: 1 }}>
        <RecyclingList
          data={matches}
          keyExtractor={(option) => option.value}
          ListEmptyComponent={
            <AppText color="secondary" align="center" style={{ marginTop: rowHeight / 2 }}>
              {query ? 'Nothing matches.' : 'Nothing to choose from yet.'}
              {query && createAction ? ` Add “${query.trim()}” below.` : ''}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListItem
                title={item.label}
                caption={item.caption}
                badge={
                  item.value === selectedValue
                    ? { label: 'Selected', accent: 'primary' }
                    : undefined
                }
                onPress={() => {
                  onClose();
                  onSelect(item.value);
                }}
              />
            </CardSegment>
          )}
        />
      </View>
      {createAction && (
        <Button
          label={createAction.label}
          icon="add"
          variant="tinted"
          onPress={() => {
            onClose();
            createAction.onPress(query.trim());
          }}
        />
      )}
    </BottomSheet>
  );
}
