import { findRow } from '@/domain';
import { changeStockUnit, createQuantityInput, type QuantityInput } from '@/forms/number-schemas';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

/** Builds quantity inputs in the unit of a material that may not be chosen yet. */
export function useMaterialUnit() {
  const tables = useTables();
  const formatter = useFormatter();
  const getUnit = (materialId: string) => findRow(tables, 'materials', materialId)?.unit ?? 'pcs';
  return {
    createInput: (materialId: string, quantity?: number) =>
      createQuantityInput(formatter, getUnit(materialId), quantity),
    changeMaterial: (input: QuantityInput, materialId: string) =>
      changeStockUnit(formatter, input, getUnit(materialId)),
  };
}
