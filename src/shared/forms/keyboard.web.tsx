import { ScrollView } from 'react-native';

import { PinnedFooter } from '@/shared/components/PinnedFooter';
import { useBottomInset } from '@/shared/components/useBottomInset';

import type { KeyboardLayoutProps } from './keyboard';

/** Browsers scroll the focused input into view themselves. */
export function KeyboardLayout({ footer, children }: KeyboardLayoutProps) {
  const bottomInset = useBottomInset();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      <PinnedFooter bottomInset={bottomInset}>{footer}</PinnedFooter>
    </>
  );
}

export function focusNextInput(): void {
  const inputs = [...document.querySelectorAll<HTMLElement>('input:not([type="checkbox"]), textarea')];
  inputs[inputs.findIndex((input) => input === document.activeElement) + 1]?.focus();
}
