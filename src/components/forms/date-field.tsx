import type { FieldValues } from 'react-hook-form';

import { DateBox } from '../ui';
import { useFieldBinding, type FieldBinding } from './field-binding';

export function DateField<Values extends FieldValues>({
  mode,
  ...binding
}: FieldBinding<Values, string> & { mode?: 'date' | 'time' }) {
  const { value, setValue, frameProps } = useFieldBinding<Values, string>(binding);
  return <DateBox {...frameProps} mode={mode} value={value} onChange={setValue} />;
}
