import { MAX_LINE_COUNT } from '@/constants/limits';
import { allocateAmount } from '@/lib/allocation';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import { RowError } from '../import-error';
import type { SourceItem, SourceLayout } from './types';

export function defineLayout<const Column extends string>(
  layout: SourceLayout<Column>,
): SourceLayout {
  return layout;
}

/** Splits a whole order's discount over its items. */
export function allocateDiscount(
  items: readonly Omit<SourceItem, 'discount'>[],
  discount: MinorUnits,
): SourceItem[] {
  if (items.length > MAX_LINE_COUNT) throw new RowError('too_large');
  if (discount > sumBy(items, ({ total }) => total)) throw new RowError('totals_mismatch');
  const shares = allocateAmount(
    discount,
    items.map(({ total }) => total),
  );
  return items.map((item, index) => ({ ...item, discount: shares[index] ?? 0 }));
}
