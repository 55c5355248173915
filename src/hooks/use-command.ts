import { use } from 'react';

import { useRuntime } from '@/context/runtime';
import { ScreenTablesContext } from '@/context/screen-tables';
import {
  DomainError,
  listRepricedBatches,
  revertChange,
  type Command,
  type TableChange,
} from '@/domain';
import { logFailure } from '@/lib/logging';
import { describeError, SAVE_FAILURE_MESSAGE } from '@/messages/error-messages';
import { describeCostChanges } from '@/messages/ledger-messages';
import { formatCount } from '@/messages/phrases';

import { useFormatter } from './use-formatter';
import { usePaywall } from './use-paywall';

export interface CommandOptions {
  /** Shown in a toast on success. */
  message?: string;
  canUndo?: boolean;
  /** Leaves the current toast in place. */
  isSilent?: boolean;
  /** The caller navigates away on success, so its screen keeps showing the previous tables. */
  closesScreen?: boolean;
  /** Also runs when the command succeeds later, after the paywall that it opened. */
  onSuccess?(): void;
  /** Returns true when it has displayed the error, which suppresses the error toast. */
  onError?(error: DomainError): boolean;
}

/** Returns a function that executes a command and reports the result. It returns nothing on failure. */
export function useCommand() {
  const { records, overlays } = useRuntime();
  const formatter = useFormatter();
  const { openPaywall } = usePaywall();
  const screenTables = use(ScreenTablesContext);

  function reportFailure(
    error: unknown,
    { onError }: CommandOptions,
    retryCommand: () => void,
  ): void {
    if (!(error instanceof DomainError)) logFailure('executeCommand', error);
    else if (error.code === 'recipe_limit' || error.code === 'reminder_limit')
      return openPaywall(error.code, retryCommand, Number(error.parameters.addedCount));
    else if (onError?.(error)) return;
    overlays.showToast({ message: describeError(error) ?? SAVE_FAILURE_MESSAGE, isError: true });
  }

  /** A change that repriced batches always says so, and can always be undone. */
  function reportSuccess(change: TableChange, { message, canUndo }: CommandOptions): void {
    if (!message) return overlays.hideToast();
    const undoAction = { label: 'Undo', onPress: () => runCommand(revertChange, change) };
    const costChanges = listRepricedBatches(change);
    if (costChanges.length === 0)
      return overlays.showToast({ message, actions: canUndo ? [undoAction] : undefined });

    async function showCostChanges() {
      if (await overlays.showDialog(describeCostChanges(change.next, costChanges, formatter)))
        undoAction.onPress();
    }
    overlays.showToast({
      message: `${message}. The cost of ${formatCount(costChanges.length, 'batch', 'batches')} changed.`,
      actions: [{ label: 'View', onPress: showCostChanges }, undoAction],
    });
  }

  function runCommand<Input>(
    command: Command<Input>,
    input: NoInfer<Input>,
    options: CommandOptions = {},
  ): TableChange | undefined {
    if (options.closesScreen) screenTables?.setState({ isFrozen: true });
    try {
      const change = records.executeCommand(command, input);
      if (!options.isSilent) reportSuccess(change, options);
      options.onSuccess?.();
      return change;
    } catch (error) {
      if (options.closesScreen) screenTables?.setState({ isFrozen: false });
      reportFailure(error, options, () => runCommand(command, input, options));
      return undefined;
    }
  }

  return runCommand;
}
