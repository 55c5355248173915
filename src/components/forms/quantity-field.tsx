import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-formatter';
import { listCompatibleUnits, type InputUnit } from '@/lib/units';

import { AppText, Icon, OptionSheet, Row, TouchTarget, type FieldFrameProps } from '../ui';
import { useFieldBinding, type FieldBinding } from './field-binding';
import { NUMERIC_INPUT_PROPS } from './number-field';
import type { QuantityInput } from './number-schemas';
import { LabeledTextBox } from './text-input-field';

const UNIT_LABELS: Record<InputUnit, string> = {
  g: 'Grams',
  kg: 'Kilograms',
  oz: 'Ounces',
  lb: 'Pounds',
  ml: 'Milliliters',
  L: 'Liters',
  'fl oz': 'US fluid ounces',
  pcs: 'Pieces',
};

interface QuantityFieldProps<Values extends FieldValues> extends FieldBinding<
  Values,
  QuantityInput
> {
  autoFocus?: boolean;
  onChangeText?(text: string): void;
}

export function QuantityField<Values extends FieldValues>({
  autoFocus,
  onChangeText,
  ...binding
}: QuantityFieldProps<Values>) {
  const { value, setValue, frameProps } = useFieldBinding<Values, QuantityInput>(binding);
  return (
    <QuantityBox
      value={value}
      onChange={setValue}
      frameProps={frameProps}
      autoFocus={autoFocus}
      onChangeText={onChangeText}
    />
  );
}

interface QuantityBoxProps {
  value: QuantityInput;
  frameProps: FieldFrameProps;
  autoFocus?: boolean;
  hasError?: boolean;
  onChange(value: QuantityInput): void;
  onChangeText?(text: string): void;
}

export function QuantityBox({
  value,
  frameProps,
  onChange: setValue,
  onChangeText,
  ...inputProps
}: QuantityBoxProps) {
  const { formatQuantityInput } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const units = listCompatibleUnits(value.unit);

  /** Typed digits keep their value in the new unit; a stored quantity is converted for display. */
  function selectUnit(unit: InputUnit) {
    setValue({
      ...value,
      unit,
      text:
        value.storedQuantity === undefined
          ? value.text
          : formatQuantityInput(value.storedQuantity, unit),
    });
  }

  const unitButton = (
    <TouchTarget
      aria-label={`${frameProps.label} unit, ${UNIT_LABELS[value.unit]}`}
      onPress={() => setIsSheetOpen(true)}
      style={{ alignItems: 'flex-end' }}
    >
      <Row gap="xs">
        <AppText variant="strong" color="primary">
          {value.unit}
        </AppText>
        <Icon name="chevron-down" color="primary" size={16} />
      </Row>
    </TouchTarget>
  );

  return (
    <>
      <LabeledTextBox
        {...NUMERIC_INPUT_PROPS}
        {...inputProps}
        frameProps={frameProps}
        value={value.text}
        onChangeText={(text) => {
          onChangeText?.(text);
          setValue({ text, unit: value.unit });
        }}
        trailing={units.length > 1 ? unitButton : <AppText color="secondary">{value.unit}</AppText>}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Unit"
          options={units.map((unit) => ({ value: unit, label: `${UNIT_LABELS[unit]} (${unit})` }))}
          selectedValue={value.unit}
          onSelect={selectUnit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
