import { useRuntime } from '@/context/runtime';
import {
  appendOrderReversal,
  getBatchName,
  getProducedBatch,
  getRow,
  listOrderConflicts,
  listRepricedBatches,
  type Command,
  type OrderConflict,
  type Tables,
} from '@/domain';
import { describeOrderQuestion } from '@/messages/ledger-messages';

import { useFormatter } from './use-formatter';

const CONFLICT_KINDS = ['supply', 'count'] as const;

/**
 * Returns a function that asks what came first, where the dates of a command's movements leave that
 * open. It resolves to the command to run, or to `undefined` when the question is dismissed.
 */
export function useOrderQuestion() {
  const { records, overlays } = useRuntime();
  const { formatInUnit, formatCurrency } = useFormatter();

  function describeAnswers(conflicts: readonly OrderConflict[], afterYes: Tables, afterNo: Tables) {
    const compareAnswers = (getText: (tables: Tables) => string) =>
      `Yes: ${getText(afterYes)}\nNo: ${getText(afterNo)}`;
    const stockRows = Array.from(new Set(conflicts.map(({ later }) => later.materialId)), (id) => ({
      label: getRow(afterNo, 'materials', id).name,
      caption: 'On hand',
      value: compareAnswers((tables) => {
        const { onHand, displayUnit } = getRow(tables, 'materials', id);
        return formatInUnit(onHand, displayUnit);
      }),
    }));
    const costRows = listRepricedBatches({ previous: afterNo, next: afterYes }).map(
      ({ batch }) => ({
        label: getBatchName(afterNo, batch),
        caption: 'Batch cost',
        value: compareAnswers((tables) =>
          formatCurrency(getProducedBatch(tables, batch.id).totalCost),
        ),
      }),
    );
    return [...stockRows, ...costRows];
  }

  return async function askLedgerOrder<Input>(
    initialCommand: Command<Input>,
    input: NoInfer<Input>,
  ): Promise<Command<Input> | undefined> {
    let command = initialCommand;
    for (const kind of CONFLICT_KINDS) {
      const afterNo = records.tryCommand(command, input);
      // Running a rejected command reports its error.
      if (!afterNo) break;
      const conflicts = listOrderConflicts({ previous: records.getTables(), next: afterNo }).filter(
        (conflict) => conflict.kind === kind,
      );
      if (conflicts.length === 0) continue;
      const reversingCommand = appendOrderReversal(command, kind);
      const answer = await overlays.showDialog({
        ...describeOrderQuestion(afterNo, conflicts),
        details: describeAnswers(
          conflicts,
          records.previewCommand(reversingCommand, input),
          afterNo,
        ),
        actions: [
          { value: 'yes', label: 'Yes' },
          { value: 'no', label: 'No', variant: 'tinted' },
        ],
        dismissLabel: 'Keep editing',
      });
      if (!answer) return undefined;
      if (answer === 'yes') command = reversingCommand;
    }
    return command;
  };
}
