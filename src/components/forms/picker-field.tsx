import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useRuntime } from '@/context/runtime';

import { Column, FieldFrame, OptionSheet, Row, SelectBox, type SheetOption } from '../ui';
import { DeleteAction } from './delete-action';
import { useFieldBinding, type FieldBinding } from './field-binding';
import { usePickerSheet } from './use-picker-sheet';

export interface PickerBinding<Values extends FieldValues> extends FieldBinding<Values, string> {
  /** Adds a "None" option with the empty value. */
  isOptional?: boolean;
  isInitiallyOpen?: boolean;
  onSelect?(value: string): void;
  /** Shows a button that removes the line that the picker belongs to. */
  onRemove?(): void;
}

interface PickerFieldProps<Values extends FieldValues> extends PickerBinding<Values> {
  options: readonly SheetOption[];
  /** Opens an editor for a record with `id`. The picker selects it once it appears in `options`. */
  creation?: { label: string; openEditor(id: string, name: string): void };
}

export function PickerField<Values extends FieldValues>({
  options,
  creation,
  isOptional,
  isInitiallyOpen = false,
  onSelect,
  onRemove,
  ...binding
}: PickerFieldProps<Values>) {
  const { generateId } = useRuntime();
  const { value, setValue, frameProps } = useFieldBinding<Values, string>(binding);
  const { isOpen, openSheet, closeSheet } = usePickerSheet(binding.control, isInitiallyOpen);
  const pendingId = useRef<string>(undefined);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selected: string) {
    pendingId.current = undefined;
    setValue(selected);
    onSelect?.(selected);
  }

  function startCreation(name: string) {
    pendingId.current = generateId();
    creation?.openEditor(pendingId.current, name);
  }

  useEffect(() => {
    const created = options.find((option) => option.value === pendingId.current);
    if (created) selectValue(created.value);
    // The selected record can be deleted from a screen opened above this editor.
    else if (value && selectedLabel === undefined) setValue('');
  });

  return (
    <FieldFrame {...frameProps}>
      <Row gap="sm">
        <Column isFlexible>
          <SelectBox
            label={binding.label}
            text={selectedLabel ?? (isOptional ? 'None' : 'Choose')}
            isPlaceholder={!selectedLabel}
            hasError={frameProps.error !== undefined}
            numberOfLines={binding.isLabelHidden ? 1 : undefined}
            onPress={openSheet}
          />
        </Column>
        {onRemove && (
          <DeleteAction label={`Remove ${selectedLabel ?? 'line'}`} onPress={onRemove} />
        )}
      </Row>
      {isOpen && (
        <OptionSheet
          title={binding.label}
          options={isOptional && value ? [{ value: '', label: 'None' }, ...options] : options}
          selectedValue={value}
          isSearchable
          createAction={creation && { label: creation.label, onPress: startCreation }}
          onSelect={selectValue}
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
}
