import { useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { assertImportSize, ImportError, type ReadOptions } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import { useSteps } from '@/hooks/use-steps';
import type { Steps } from '@/lib/steps';
import { describeImportError } from '@/messages/import-messages';
import { listOptions } from '@/messages/labels';

const READ_FAILURE_MESSAGE =
  'Couldn’t read that file. If it’s a workbook or another kind of text, save it as CSV UTF-8.';

/** Reads a picked file or given text with `createSteps`, asking what the text leaves undecided. */
export function useImportReader<Result>(
  createSteps: (text: string, options: ReadOptions) => Steps<Result>,
) {
  const { services, overlays } = useRuntime();
  const { runTask } = useAsyncTask();
  const { progress, startSteps, cancelSteps } = useSteps();
  const [result, setResult] = useState<Result>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function askReadOptions(error: ImportError): Promise<ReadOptions | undefined> {
    const question = { title: 'Which does it mean?', message: describeImportError(error) };
    if (error.code === 'ambiguous_date') {
      const dateOrder = await overlays.showDialog({
        ...question,
        actions: listOptions({ month_first: 'Month first', day_first: 'Day first' }),
      });
      return dateOrder && { dateOrder };
    }
    if (error.code !== 'ambiguous_number') throw error;
    const decimalSeparator = await overlays.showDialog({
      ...question,
      actions: listOptions({ '.': 'Decimals follow a dot', ',': 'Decimals follow a comma' }),
    });
    return decimalSeparator && { decimalSeparator };
  }

  async function readText(text: string, options: ReadOptions = {}): Promise<void> {
    try {
      setResult(await startSteps(createSteps(text, options)));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      const answer = await askReadOptions(error);
      if (answer) await readText(text, { ...options, ...answer });
    }
  }

  async function pickText(): Promise<string | undefined> {
    try {
      const file = await services.files.pickFile();
      assertImportSize(file?.byteCount ?? 0);
      return await file?.readText();
    } finally {
      // The picker's copy holds buyers' personal data.
      services.files.deleteCachedExports();
    }
  }

  const runReader = (loadText: () => Promise<string | undefined> | string) =>
    runTask(READ_FAILURE_MESSAGE, async () => {
      setErrorMessage(undefined);
      try {
        const text = await loadText();
        if (text !== undefined) await readText(text);
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        setErrorMessage(describeImportError(error));
      }
    });

  return {
    result,
    progress,
    errorMessage,
    cancelReading: cancelSteps,
    readFile: () => runReader(pickText),
    readPastedText: (text: string) => runReader(() => text),
  };
}
