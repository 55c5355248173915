import { useMemo, useState } from 'react';

import {
  MATERIAL_FIELDS,
  MAX_SHEET_COLUMN_COUNT,
  type MaterialColumns,
  type MaterialField,
  type MaterialSheet,
} from '@/domain';
import { MATERIAL_FIELD_LABELS } from '@/messages/import-messages';
import { joinCaption, truncateNote } from '@/messages/phrases';

import { AppText, Disclosure, ItemGroup, OptionSheet, ValueRow } from '../ui';

/** Shows which column each field is read from, and lets the maker change it. */
export function MaterialColumnList({
  sheet: { header, rows },
  columns,
  onChange,
}: {
  sheet: MaterialSheet;
  columns: MaterialColumns;
  onChange(columns: MaterialColumns): void;
}) {
  const [openField, setOpenField] = useState<MaterialField>();
  const options = useMemo(
    () =>
      Array.from({ length: MAX_SHEET_COLUMN_COUNT }, (_, index) => ({
        value: String(index),
        label: truncateNote(header[index]) || `Column ${index + 1}`,
        caption: truncateNote(rows.find(({ cells }) => cells[index])?.cells[index]),
      })).filter(({ caption }, index) => caption ?? header[index]),
    [header, rows],
  );
  const getColumnLabel = (field: MaterialField) =>
    options.find(({ value }) => value === String(columns[field]))?.label ?? 'None';

  function selectColumn(field: MaterialField, value: string) {
    const others = Object.entries(columns).filter(
      ([name, index]) => name !== field && String(index) !== value,
    );
    onChange(Object.fromEntries(value ? [...others, [field, Number(value)]] : others));
  }

  return (
    <>
      <AppText color="secondary">
        {joinCaption(
          ...(['name', 'amount', 'cost'] as const).map(
            (field) => `${MATERIAL_FIELD_LABELS[field]}: ${getColumnLabel(field)}`,
          ),
        )}
      </AppText>
      <Disclosure label="Change columns" isExpanded={columns.name === undefined}>
        <ItemGroup>
          {MATERIAL_FIELDS.map((field) => (
            <ValueRow
              key={field}
              title={MATERIAL_FIELD_LABELS[field]}
              value={getColumnLabel(field)}
              onPress={() => setOpenField(field)}
            />
          ))}
        </ItemGroup>
      </Disclosure>
      {openField && (
        <OptionSheet
          title={MATERIAL_FIELD_LABELS[openField]}
          options={[{ value: '', label: 'None' }, ...options]}
          selectedValue={String(columns[openField] ?? '')}
          onSelect={(value) => selectColumn(openField, value)}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}
