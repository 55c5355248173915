import { router } from 'expo-router';
import { useMemo } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { Material, MaterialCategory } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';

import { PickerField, type PickerBinding } from '../forms';

interface MaterialPickerFieldProps<Values extends FieldValues> extends PickerBinding<Values> {
  category?: MaterialCategory;
  /** The category that a material created from the picker starts with. */
  initialCategory?: MaterialCategory;
  /** A material created for a purchase is not asked for opening stock, which the purchase would repeat. */
  isForPurchase?: boolean;
  isSelectable?(material: Material): boolean;
}

/** Offers active materials, plus the selected one even if it was archived or recategorized. */
export function MaterialPickerField<Values extends FieldValues>({
  category,
  initialCategory = category,
  isForPurchase,
  isSelectable,
  ...binding
}: MaterialPickerFieldProps<Values>) {
  const { materials } = useTables();
  const { formatInUnit } = useFormatter();
  const selectedId: string = useWatch({ control: binding.control, name: binding.name });
  const options = useMemo(
    () =>
      sortByName(materials)
        .filter(
          (material) =>
            material.id === selectedId ||
            (!material.archived &&
              (!category || material.category === category) &&
              (isSelectable?.(material) ?? true)),
        )
        .map(({ id, name, onHand, displayUnit }) => ({
          value: id,
          label: name,
          // Only the rows that the sheet shows are formatted.
          get caption() {
            return `${formatInUnit(onHand, displayUnit)} on hand`;
          },
        })),
    [materials, selectedId, category, isSelectable, formatInUnit],
  );
  return (
    <PickerField
      {...binding}
      options={options}
      creation={{
        label: 'New material',
        openEditor: (id, name) =>
          router.push({
            pathname: '/materials/new',
            params: {
              newId: id,
              name,
              category: initialCategory,
              source: isForPurchase ? 'purchase' : undefined,
            },
          }),
      }}
    />
  );
}
