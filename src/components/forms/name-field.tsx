import { router } from 'expo-router';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';

import {
  findNameConflict,
  setMaterialArchived,
  setOutletArchived,
  setRecipeArchived,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useTables } from '@/hooks/use-tables';

import { Banner } from '../ui';
import type { FieldBinding } from './field-binding';
import { TextInputField } from './text-input-field';

const ARCHIVE_COMMANDS = {
  materials: setMaterialArchived,
  recipes: setRecipeArchived,
  outlets: setOutletArchived,
};

interface NameFieldProps<Values extends FieldValues> extends FieldBinding<Values, string> {
  tableName: keyof typeof ARCHIVE_COMMANDS;
  recordId: string;
  autoFocus?: boolean;
}

/** A record's name. While another record has it, offers to open or unarchive that one. */
export function NameField<Values extends FieldValues>({
  tableName,
  recordId,
  ...binding
}: NameFieldProps<Values>) {
  const runCommand = useCommand();
  const name: string = useWatch({ control: binding.control, name: binding.name });
  const { isSubmitted } = useFormState({ control: binding.control });
  const other = findNameConflict(useTables(), tableName, { id: recordId, name });

  function openRecord({ id, archived }: { id: string; archived: boolean }) {
    if (!archived || runCommand(ARCHIVE_COMMANDS[tableName], { id, archived: false }))
      router.replace(`/${tableName}/${id}`);
  }

  return (
    <>
      <TextInputField {...binding} />
      {other && isSubmitted && (
        <Banner
          message={`You already have “${other.name}”${other.archived ? ', in your archive' : ''}.`}
          action={{
            label: other.archived ? 'Unarchive it' : 'Open it',
            onPress: () => openRecord(other),
          }}
        />
      )}
    </>
  );
}
