import { memo, useState } from 'react';

import type { Outlet } from '@/domain';
import { sortByKey } from '@/lib/collections';
import { sortByName } from '@/lib/text-search';
import { NO_OUTLET_LABEL } from '@/messages/labels';

import { FilterChips } from '../ui';

interface OutletFilterProps {
  outlets: readonly Outlet[];
  /** `undefined` is every outlet, and the empty string is none. */
  outletId: string | undefined;
  onChange(outletId: string | undefined): void;
}

export const OutletFilter = memo(function OutletFilter({
  outlets,
  outletId,
  onChange,
}: OutletFilterProps) {
  const [initialId] = useState(outletId);
  if (outlets.length === 0) return null;
  const options = [
    ...sortByName(outlets).map(({ id, name }) => ({ value: id, label: name })),
    { value: '', label: NO_OUTLET_LABEL },
  ];
  return (
    <FilterChips
      label="Market or shop"
      options={[
        { value: 'all', label: 'Everywhere' },
        ...sortByKey(options, ({ value }) => Number(value !== initialId)),
      ]}
      value={outletId ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
});
