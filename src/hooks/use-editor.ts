import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod/mini';

import { useRuntime } from '@/context/runtime';
import type { Command, DomainError, TableChange } from '@/domain';
import type { NumberSchemas } from '@/forms/number-schemas';
import { describeRefusal } from '@/wording/error-messages';

import { navigateBack } from './navigation';
import { useCommand, type CommandOptions } from './use-command';
import { useNumberSchemas } from './use-formatter';

interface CloseOptions<Input extends FieldValues> extends CommandOptions {
  /** Selects the field under which a refusal is shown. */
  getErrorField?(error: DomainError): FieldPath<Input> | `root.${string}` | false;
  navigate?(): void;
}

/** Binds a form to its schema, asks before discarding changes, and closes after one command. */
export function useEditor<Input extends FieldValues, Output extends FieldValues, Shape>(
  createSchema: (numberSchemas: NumberSchemas) => z.ZodMiniType<Output, Input> & { shape: Shape },
  defaultValues: NoInfer<Input>,
) {
  const { overlays } = useRuntime();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const numberSchemas = useNumberSchemas();
  const schema = useMemo(() => createSchema(numberSchemas), [createSchema, numberSchemas]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    shouldFocusError: false,
  });
  const isClosed = useRef(false);

  useWatch({ control: form.control });
  const values = form.getValues();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const canLeave =
      isClosed.current ||
      (await overlays.showDialog({
        title: 'Discard your changes?',
        actions: [{ label: 'Discard', value: 'discard', variant: 'danger' }],
        dismissLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  /** On failure the editor stays open with its values. */
  function runAndClose<CommandInput>(
    command: Command<CommandInput>,
    input: NoInfer<CommandInput>,
    { getErrorField, navigate = navigateBack, ...options }: CloseOptions<Input> = {},
  ): TableChange | undefined {
    if (isClosed.current) return undefined;
    const change = runCommand(command, input, {
      closesScreen: true,
      onRefusal(error) {
        const field = getErrorField?.(error);
        if (field) form.setError(field, { message: describeRefusal(error) });
        return Boolean(field);
      },
      ...options,
    });
    if (change) {
      isClosed.current = true;
      Keyboard.dismiss();
      navigate();
    }
    return change;
  }

  return { form, control: form.control, schema, values, runAndClose };
}
