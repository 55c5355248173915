import { useMemo, useState } from 'react';

import type { Material } from '@/domain';
import { filterByQuery } from '@/lib/text-search';
import { listOptions, MATERIAL_CATEGORY_LABELS } from '@/messages/labels';

import { FilterChips, SearchBox } from '../ui';

/** A shorter list fits on the screen without a filter. */
const MIN_FILTERED_COUNT = 8;

/** Filters `materials` by search text and category, and returns the controls for both. */
export function useMaterialFilter(materials: readonly Material[]) {
  const [query, setQuery] = useState('');
  const [selected, setSelected] = useState('');
  const options = useMemo(
    () =>
      listOptions(MATERIAL_CATEGORY_LABELS).filter(({ value }) =>
        materials.some(({ category }) => category === value),
      ),
    [materials],
  );
  const hasChips = materials.length >= MIN_FILTERED_COUNT && options.length > 1;
  const activeCategory =
    hasChips && options.some(({ value }) => value === selected) ? selected : '';
  const matches = useMemo(
    () =>
      filterByQuery(
        materials.filter(({ category }) => !activeCategory || category === activeCategory),
        query,
        ({ name, category }) => `${name} ${MATERIAL_CATEGORY_LABELS[category]}`,
      ),
    [materials, activeCategory, query],
  );
  return {
    matches,
    searchBox: <SearchBox label="Search materials" query={query} onChange={setQuery} />,
    categoryChips: hasChips && (
      <FilterChips
        label="Category"
        options={[{ value: '', label: 'All' }, ...options]}
        value={activeCategory}
        onChange={setSelected}
      />
    ),
  };
}
