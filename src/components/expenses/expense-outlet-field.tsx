import { useWatch, type FieldValues } from 'react-hook-form';

import { useTables } from '@/hooks/use-tables';

import type { PickerBinding } from '../forms';
import { OutletPickerField } from '../outlets/outlet-picker-field';
import { Disclosure } from '../ui';

export function ExpenseOutletField<Values extends FieldValues>(
  binding: Omit<PickerBinding<Values>, 'label'>,
) {
  const outletId: string = useWatch({ control: binding.control, name: binding.name });
  if (useTables().outlets.length === 0) return null;
  return (
    <Disclosure label="For a market or shop" isExpanded={outletId !== ''}>
      <OutletPickerField {...binding} label="Market or shop" isOptional />
    </Disclosure>
  );
}
