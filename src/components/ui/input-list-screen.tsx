import { ListScreen, type ListScreenProps } from './list-screen';
import { InputScrollView, StickyFooter, StickyFooterScope } from './sticky-footer';

/** A list whose rows hold fields. The focused one and the footer stay above the keyboard. */
export function InputListScreen<Item>({ footer, ...props }: ListScreenProps<Item>) {
  return (
    <StickyFooterScope>
      <ListScreen
        {...props}
        footer={<StickyFooter>{footer}</StickyFooter>}
        scrollComponent={InputScrollView}
      />
    </StickyFooterScope>
  );
}
