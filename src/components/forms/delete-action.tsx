import { IconAction, type LabeledAction } from '../ui';

export function DeleteAction(action: LabeledAction) {
  return <IconAction icon="trash-outline" accent="danger" {...action} />;
}
