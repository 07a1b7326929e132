import { useState } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

import { ToastHost } from './ToastHost';

/** A transparent modal that covers the system bars. It is open for as long as it is mounted. */
export function ModalLayer({ animationType, children, ...props }: ModalProps) {
  const [isShown, setIsShown] = useState(false);
  // iOS cannot present the next sheet during a closing animation, so only the opening is animated.
  const skipsAnimation = Platform.OS === 'ios' && isShown;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={skipsAnimation ? 'none' : animationType}
      onShow={() => setIsShown(true)}
      {...props}
    >
      {children}
      {/* On Android a modal is a window of its own, which covers the root's toast. */}
      {Platform.OS === 'android' && <ToastHost isCopy />}
    </Modal>
  );
}
