import type { FieldValues } from 'react-hook-form';

import {
  ChipGroup,
  FieldFrame,
  SegmentedControl,
  type ChoiceProps,
  type FieldFrameProps,
} from '../ui';
import { useFieldBinding, type FieldBinding } from './field-binding';

interface ChoiceFieldProps<Values extends FieldValues, Value extends string> extends FieldBinding<
  Values,
  NoInfer<Value>
> {
  options: ChoiceProps<Value>['options'];
  onSelect?(value: Value): void;
}

const MAX_SEGMENT_COUNT = 3;

export function ChoiceField<Values extends FieldValues, Value extends string>({
  options,
  onSelect,
  ...binding
}: ChoiceFieldProps<Values, Value>) {
  const { value, setValue, frameProps } = useFieldBinding<Values, Value>(binding);
  return (
    <ChoiceBox
      {...frameProps}
      options={options}
      value={value}
      onChange={(selected) => {
        setValue(selected);
        onSelect?.(selected);
      }}
    />
  );
}

export function ChoiceBox<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<Value> & FieldFrameProps) {
  const isSegmented =
    options.length <= MAX_SEGMENT_COUNT && options.some((option) => option.value === value);
  const ChoiceControl = isSegmented ? SegmentedControl : ChipGroup;
  return (
    <FieldFrame {...frameProps}>
      <ChoiceControl label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
