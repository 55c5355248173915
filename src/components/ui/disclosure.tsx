import { useState, type PropsWithChildren } from 'react';

import { TextButton } from './text-button';

interface DisclosureProps extends PropsWithChildren {
  label: string;
  /** Shows the content without a tap, as when it holds a value. */
  isExpanded?: boolean;
  onExpand?(): void;
}

/** Keeps optional content behind one named row. Once shown, the content stays. */
export function Disclosure({ label, isExpanded = false, onExpand, children }: DisclosureProps) {
  const [wasExpanded, setWasExpanded] = useState(isExpanded);
  if (isExpanded && !wasExpanded) setWasExpanded(true);
  return wasExpanded ? (
    children
  ) : (
    <TextButton
      icon="add"
      label={label}
      onPress={() => {
        setWasExpanded(true);
        onExpand?.();
      }}
    />
  );
}
