import { router } from 'expo-router';
import { useWatch, type FieldValues } from 'react-hook-form';

import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';
import { CHANNEL_LABELS, listOptions } from '@/messages/labels';

import { PickerField, type PickerBinding } from '../forms';

const CHANNEL_OPTIONS = listOptions(CHANNEL_LABELS).map((option) => ({
  ...option,
  caption: 'No name',
}));

/** With `includesChannels`, the value can also be a channel, for a sale without an outlet. */
export function OutletPickerField<Values extends FieldValues>({
  includesChannels,
  ...binding
}: PickerBinding<Values> & { includesChannels?: boolean }) {
  const { outlets } = useTables();
  const selectedId: string = useWatch({ control: binding.control, name: binding.name });
  const options = sortByName(outlets)
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map(({ id, name, channel }) => ({ value: id, label: name, caption: CHANNEL_LABELS[channel] }));
  return (
    <PickerField
      {...binding}
      options={includesChannels ? [...options, ...CHANNEL_OPTIONS] : options}
      creation={{
        label: 'New market or shop',
        openEditor: (newId, name) =>
          router.push({ pathname: '/outlets/new', params: { newId, name } }),
      }}
    />
  );
}
