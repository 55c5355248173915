import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import type { Command, DomainErrorCode, DomainErrorParameters, TableChange } from '@/domain';
import { useChangeEffect } from '@/hooks/use-change-effect';
import { useCommand, type CommandOptions } from '@/hooks/use-command';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOrderQuestion } from '@/hooks/use-order-question';
import { isJsonEqual } from '@/lib/json';
import { describeError } from '@/messages/error-messages';
import { navigateBack } from '@/navigation/actions';

import type { NumberSchemas } from './number-schemas';
import { useNumberSchemas } from './use-number-schemas';

type ErrorField<Input extends FieldValues> = FieldPath<Input> | `root.${string}`;

interface CloseOptions<Input extends FieldValues> extends CommandOptions {
  /** The field under which each error is shown. Other errors appear in a toast. */
  errorFields?: {
    [Code in DomainErrorCode]?:
      ErrorField<Input> | ((parameters: DomainErrorParameters) => ErrorField<Input>);
  };
  navigate?(): void;
  /** Keeps the editor open for another record, with these values. */
  nextValues?: Input;
}

/** Binds a form to its schema, asks before discarding changes, and closes after one command. */
export function useEditor<Input extends FieldValues, Output extends FieldValues, Shape>(
  createSchema: (numberSchemas: NumberSchemas) => z.ZodMiniType<Output, Input> & { shape: Shape },
  defaultValues: NoInfer<Input>,
  { hasOtherChanges = false } = {},
) {
  const runCommand = useCommand();
  const askLedgerOrder = useOrderQuestion();
  const numberSchemas = useNumberSchemas();
  const schema = useMemo(() => createSchema(numberSchemas), [createSchema, numberSchemas]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    shouldFocusError: false,
  });
  const { isSaved, markSaved } = useDiscardGuard(form.formState.isDirty || hasOtherChanges);

  useWatch({ control: form.control });
  const values = form.getValues();

  // Untouched fields follow the stored record, so that saving cannot overwrite an edit made meanwhile.
  useChangeEffect(JSON.stringify(defaultValues), (previousText) => {
    const previous: FieldValues = JSON.parse(previousText);
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) => !isJsonEqual(value, previous[name]),
    );
    form.reset(defaultValues);
    form.reset(
      { ...defaultValues, ...Object.fromEntries(editedEntries) },
      { keepDefaultValues: true },
    );
  });

  // An error can have its cause in another field, so any change validates the fields that show one.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, errors = {} }) => {
          const names = Object.keys(errors) as FieldPath<Input>[];
          if (type === 'change' && names.length > 0) void form.trigger(names);
        },
      }),
    [form],
  );

  /** On failure the editor stays open with its values. */
  function submitCommand<CommandInput>(
    command: Command<CommandInput>,
    input: NoInfer<CommandInput>,
    { errorFields, nextValues, navigate = navigateBack, ...options }: CloseOptions<Input> = {},
  ): TableChange | undefined {
    if (isSaved()) return undefined;
    return runCommand(command, input, {
      closesScreen: !nextValues,
      onError(error) {
        const selector = errorFields?.[error.code];
        const field = typeof selector === 'function' ? selector(error.parameters) : selector;
        if (field) form.setError(field, { message: describeError(error) });
        return Boolean(field);
      },
      onSuccess() {
        Keyboard.dismiss();
        if (nextValues) return form.reset(nextValues);
        markSaved();
        navigate();
      },
      ...options,
    });
  }

  /** For a command that records stock movements: first asks what came first, where that is open. */
  async function submitStockCommand<CommandInput>(
    command: Command<CommandInput>,
    input: NoInfer<CommandInput>,
    options?: CloseOptions<Input>,
  ): Promise<TableChange | undefined> {
    const orderedCommand = isSaved() ? undefined : await askLedgerOrder(command, input);
    return orderedCommand && submitCommand(orderedCommand, input, options);
  }

  return { form, control: form.control, schema, values, submitCommand, submitStockCommand };
}
