import { Modal, type ModalProps } from 'react-native';

/** A transparent modal that covers the system bars. It is open for as long as it is mounted. */
export function ModalLayer(props: ModalProps) {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}
