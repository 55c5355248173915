import { useMemo } from 'react';

import { useRuntime } from '@/context/runtime';
import type { Command, Tables } from '@/domain';

import { useDebouncedValue } from './use-debounced-value';
import { useTables } from './use-tables';

/**
 * Returns the tables that `command` would produce; nothing without `input` or when it is refused.
 * It runs once the JSON value of `input` has been unchanged for `delayMs`.
 */
export function useCommandPreview<Input>(
  command: Command<Input>,
  input: NoInfer<Input> | undefined,
  delayMs = 0,
): Tables | undefined {
  const { records } = useRuntime();
  const tables = useTables();
  const inputText = useDebouncedValue(
    input === undefined ? undefined : JSON.stringify(input),
    delayMs,
  );
  return useMemo(
    () =>
      inputText === undefined
        ? undefined
        : records.tryCommand<Input>(
            (_current, parsed, context) => command(tables, parsed, context),
            JSON.parse(inputText),
          ),
    [records, tables, command, inputText],
  );
}
