import { useState, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { PinnedFooter } from '@/shared/components/PinnedFooter';
import { useBottomInset, useTabBarHeight } from '@/shared/components/useBottomInset';
import { spacing } from '@/shared/theme/tokens';

export interface KeyboardLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and the focused input, with its error, above `footer`. */
export function KeyboardLayout({ footer, children }: KeyboardLayoutProps) {
  const bottomInset = useBottomInset();
  const tabBarHeight = useTabBarHeight();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView bottomOffset={footerHeight + spacing.xxxl} keyboardShouldPersistTaps="handled">
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset + tabBarHeight }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <PinnedFooter bottomInset={bottomInset}>{footer}</PinnedFooter>
      </KeyboardStickyView>
    </>
  );
}

export function focusNextInput(): void {
  KeyboardController.setFocusTo('next');
}
