import { sortInLedgerOrder } from '../ledger/stock-history';
import { listOrderConflicts, type OrderConflict } from '../queries/order-conflicts';
import { listOrderLines } from '../queries/supplier-orders';
import type { StockMovement } from '../schemas/movement';
import { updateRows } from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import { defineCommand, type Command } from './command';

/** Moves `later` to just before `earlier`. A purchase that supplied a pour takes its order along. */
function reverseConflict(tables: Tables, { kind, earlier, later }: OrderConflict): Tables {
  const pair = tables.movements.filter(({ id }) => id === earlier.id || id === later.id);
  const [target] = sortInLedgerOrder(pair);
  // Another conflict of the same order can have moved it further back already.
  if (target?.id !== earlier.id) return tables;

  const { date } = target;
  const orderId = kind === 'supply' && later.type === 'purchase' ? later.orderId : undefined;
  const moved: readonly StockMovement[] = orderId
    ? listOrderLines(tables, orderId)
    : pair.filter((movement) => movement !== target);
  const others = tables.movements.filter((movement) => !moved.includes(movement));
  const movements = others.toSpliced(
    others.indexOf(target),
    0,
    ...moved.map((movement) => (movement.date === date ? movement : { ...movement, date })),
  );
  return updateRows({ ...tables, movements }, 'supplierOrders', (order) =>
    order.id === orderId ? { ...order, date } : order,
  );
}

const reverseOrderConflicts = defineCommand<readonly OrderConflict[]>((tables, conflicts) =>
  conflicts.reduce(reverseConflict, tables),
);

/** Extends `command` to reverse the conflicts of `kind` that it causes, in the same commit. */
export function appendOrderReversal<Input>(
  command: Command<Input>,
  kind: OrderConflict['kind'],
): Command<Input> {
  return (previous, input, context) => {
    const next = command(previous, input, context);
    const conflicts = listOrderConflicts({ previous, next }).filter(
      (conflict) => conflict.kind === kind,
    );
    return reverseOrderConflicts(next, conflicts, context);
  };
}
