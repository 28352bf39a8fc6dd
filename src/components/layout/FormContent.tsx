import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { Footer, FOOTER_PADDING } from './Footer';
import { CONTENT_STYLE } from './Screen';
import { useIsCovered } from './useIsCovered';

interface FormContentProps {
  children: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps `footer` above the keyboard, and the focused field above `footer`. */
export function FormContent({ children, footer, scrollRef }: FormContentProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredInset = Math.max(bottom - FOOTER_PADDING, 0);
  const heightAboveKeyboard = footerHeight - coveredInset;
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={heightAboveKeyboard + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredInset }}>
        <Footer
          hasBorder
          isCovered={isCovered}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
