import type { FieldValues } from 'react-hook-form';

import { ChipGroup, FieldFrame, SegmentedControl, type ChoiceProps } from '../ui';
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
  const ChoiceControl = options.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl;
  return (
    <FieldFrame {...frameProps}>
      <ChoiceControl
        label={binding.label}
        options={options}
        value={value}
        onChange={(selected) => {
          setValue(selected);
          onSelect?.(selected);
        }}
      />
    </FieldFrame>
  );
}
