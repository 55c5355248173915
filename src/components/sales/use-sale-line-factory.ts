import { useRuntime } from '@/context/runtime';
import { findPrefillPrice, type Batch } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

/** Returns a function that builds the form values of a new line at the prefilled price. */
export function useSaleLineFactory() {
  const { generateId } = useRuntime();
  const tables = useTables();
  const { formatAmountInput } = useFormatter();
  return (batch: Batch, qty = 1) => ({
    id: generateId(),
    batchId: batch.id,
    qty: String(qty),
    unitPrice: formatAmountInput(findPrefillPrice(tables, batch.recipeId)),
  });
}
