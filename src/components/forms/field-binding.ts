import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { FieldFrameProps } from '../ui';

/** Props that bind a labeled control to the form field at `name`, whose type must be `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> extends Omit<
  FieldFrameProps,
  'error'
> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

export function useFieldBinding<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  isLabelHidden,
}: FieldBinding<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const frameProps: FieldFrameProps = {
    label,
    hint,
    isLabelHidden,
    error: fieldState.error?.message,
  };
  return {
    value: field.value as Value,
    /** Also marks the field as touched, which tells a value that was entered from a prefilled one. */
    setValue(value: Value) {
      field.onChange(value);
      field.onBlur();
    },
    frameProps,
  };
}
