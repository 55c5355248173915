import { use, useState, type ComponentProps, type PropsWithChildren } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { FooterHeightContext } from '@/context/footer-height';

import { ACTION_BAR_HEIGHT } from './action-bar';

/** Connects a `StickyFooter` to an `InputScrollView`. A new height renders only those two. */
export function StickyFooterScope({ children }: PropsWithChildren) {
  const heightState = useState(ACTION_BAR_HEIGHT);
  return <FooterHeightContext value={heightState}>{children}</FooterHeightContext>;
}

/** Keeps `children` above the keyboard. */
export function StickyFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [, setHeight] = use(FooterHeightContext);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - insets.bottom)}
    >
      {children}
    </KeyboardStickyView>
  );
}

/** Keeps the focused field above the keyboard and the footer. */
export function InputScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const [footerHeight] = use(FooterHeightContext);
  return <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + SPACING.xxl} />;
}
