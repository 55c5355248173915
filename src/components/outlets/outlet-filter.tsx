import { memo, useState } from 'react';

import type { Outlet } from '@/domain';
import { sortByKey } from '@/lib/collections';
import { sortByName } from '@/lib/text-search';
import { NO_OUTLET_LABEL } from '@/messages/labels';

import { FilterChips, OptionSheet, SelectBox } from '../ui';

interface OutletFilterProps {
  outlets: readonly Outlet[];
  /** `undefined` is every outlet, and the empty string is none. */
  outletId: string | undefined;
  onChange(outletId: string | undefined): void;
}

const LABEL = 'Market or shop';
/** More outlets are chosen from a searchable sheet. */
const MAX_CHIP_OUTLET_COUNT = 6;

export const OutletFilter = memo(function OutletFilter({
  outlets,
  outletId,
  onChange,
}: OutletFilterProps) {
  const [initialId] = useState(outletId);
  const [isOpen, setIsOpen] = useState(false);
  if (outlets.length === 0) return null;
  const outletOptions = [
    ...sortByName(outlets).map(({ id, name }) => ({ value: id, label: name })),
    { value: '', label: NO_OUTLET_LABEL },
  ];
  const options = [
    { value: 'all', label: 'Everywhere' },
    ...sortByKey(outletOptions, ({ value }) => Number(value !== initialId)),
  ];
  const selectedValue = outletId ?? 'all';
  const selectValue = (value: string) => onChange(value === 'all' ? undefined : value);
  if (outlets.length <= MAX_CHIP_OUTLET_COUNT)
    return (
      <FilterChips label={LABEL} options={options} value={selectedValue} onChange={selectValue} />
    );

  return (
    <>
      <SelectBox
        label={LABEL}
        text={options.find(({ value }) => value === selectedValue)?.label ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={LABEL}
          options={options}
          selectedValue={selectedValue}
          isSearchable
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
