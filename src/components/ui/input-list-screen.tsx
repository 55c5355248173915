import { use } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { KeyboardOffsetContext } from '@/context/keyboard-offset';

import { ListScreen, type ListScreenProps } from './list-screen';
import { useStickyFooter } from './sticky-footer';

function InputScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={use(KeyboardOffsetContext)} />;
}

/** A list whose rows hold fields. The focused one and the footer stay above the keyboard. */
export function InputListScreen<Item>(props: ListScreenProps<Item>) {
  const { footer, bottomOffset } = useStickyFooter(props.footer);
  return (
    <KeyboardOffsetContext value={bottomOffset}>
      <ListScreen {...props} footer={footer} scrollComponent={InputScrollView} />
    </KeyboardOffsetContext>
  );
}
