import { findRow } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

import { adaptQuantityInput, createQuantityInput, type QuantityInput } from '../forms';

/**
 * Builds quantity inputs for a material that may not be chosen yet: in the unit that it was last
 * bought in for `stock`, and in the unit of the settings for `weighing`.
 */
export function useMaterialUnit(purpose: 'stock' | 'weighing') {
  const tables = useTables();
  const formatter = useFormatter();

  function createInput(materialId: string, quantity?: number): QuantityInput {
    const { unit = 'pcs', displayUnit } = findRow(tables, 'materials', materialId) ?? {};
    return createQuantityInput(
      formatter,
      unit,
      quantity,
      purpose === 'stock' ? displayUnit : undefined,
    );
  }

  return {
    createInput,
    changeMaterial: (input: QuantityInput, materialId: string) =>
      adaptQuantityInput(input, createInput(materialId)),
  };
}
