import { Icon } from './icon';
import { IconAction } from './icon-action';
import { TextBox } from './text-box';

export function SearchBox({
  label,
  query,
  onChange,
}: {
  label: string;
  query: string;
  onChange(query: string): void;
}) {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        query !== '' && (
          <IconAction icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
