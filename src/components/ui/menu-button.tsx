import { useRuntime } from '@/context/runtime';

import type { LabeledAction } from './button';
import { IconAction } from './icon-action';

export interface MenuAction extends LabeledAction {
  variant?: 'danger';
}

/** Returns a function that lists `actions` in a sheet and runs the chosen one. */
export function useMenu() {
  const { overlays } = useRuntime();
  return async function showMenu(title: string, actions: readonly MenuAction[]): Promise<void> {
    const choice = await overlays.showDialog({
      title,
      actions: actions.map(({ label, variant }) => ({
        label,
        value: label,
        variant: variant ?? 'tinted',
      })),
      dismissLabel: null,
    });
    actions.find(({ label }) => label === choice)?.onPress();
  };
}

export function MenuButton({ title, actions }: { title: string; actions: readonly MenuAction[] }) {
  const showMenu = useMenu();
  return (
    <IconAction
      icon="ellipsis-horizontal"
      accent="secondary"
      label="More actions"
      onPress={() => showMenu(title, actions)}
    />
  );
}
