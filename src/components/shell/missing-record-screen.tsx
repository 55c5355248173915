import { navigateBack } from '@/navigation/actions';

import { EmptyView, ScrollScreen } from '../ui';

export function MissingRecordScreen() {
  return (
    <ScrollScreen title="Not found">
      <EmptyView
        icon="help-circle"
        title="This isn’t here"
        message="It may have been deleted. Your other records are safe."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
