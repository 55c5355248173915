import { use } from 'react';

import { useRuntime } from '@/context/runtime';
import { DomainError, revertChange, type Command, type TableChange, type Tables } from '@/domain';
import { logFailure } from '@/lib/logging';
import { describeRefusal, SAVE_FAILURE_MESSAGE } from '@/wording/error-messages';

import { openPaywall } from './navigation';
import { TablesOverrideContext } from './use-tables';

export interface CommandOptions {
  /** Shown in a toast on success. */
  message?: string;
  canUndo?: boolean;
  /** The caller navigates away on success, so its screen keeps showing the previous tables. */
  closesScreen?: boolean;
  /** Returns true when it has displayed the refusal, which suppresses the error toast. */
  onRefusal?(error: DomainError): boolean;
}

/** Returns a function that executes a command and reports the result. It returns nothing on failure. */
export function useCommand() {
  const { records, overlays } = useRuntime();
  const tablesOverride = use(TablesOverrideContext);

  function reportFailure(error: unknown, { onRefusal }: CommandOptions): void {
    if (!(error instanceof DomainError)) logFailure('executeCommand', error);
    else if (error.code === 'recipe_limit' || error.code === 'reminder_limit')
      return openPaywall(error.code);
    else if (onRefusal?.(error)) return;
    overlays.showToast({ message: describeRefusal(error) ?? SAVE_FAILURE_MESSAGE, isError: true });
  }

  return function runCommand<Input>(
    command: Command<Input>,
    input: NoInfer<Input>,
    options: CommandOptions = {},
  ): TableChange | undefined {
    const override = options.closesScreen ? tablesOverride : undefined;
    override?.setTables(records.getTables());
    try {
      const change = records.executeCommand(command, input);
      const { message, canUndo } = options;
      if (message)
        overlays.showToast({
          message,
          onUndo: canUndo ? () => runCommand(revertChange, change) : undefined,
        });
      else overlays.hideToast();
      return change;
    } catch (error) {
      override?.setTables(undefined);
      reportFailure(error, options);
      return undefined;
    }
  };
}

/** Returns the tables that `command` would produce; nothing without `input` or when it is refused. */
export function useCommandPreview<Input>(
  command: Command<Input>,
  input: NoInfer<Input> | undefined,
): Tables | undefined {
  const { records } = useRuntime();
  try {
    return input === undefined ? undefined : records.previewCommand(command, input);
  } catch (error) {
    if (error instanceof DomainError) return undefined;
    throw error;
  }
}
