import { useEffect, useId, useSyncExternalStore } from 'react';
import { Modal, type ModalProps } from 'react-native';

let openLayerIds: string[] = [];
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setOpenLayerIds(ids: string[]): void {
  openLayerIds = ids;
  listeners.forEach((listener) => listener());
}

/**
 * react-native-web removes the dialog role of a covered modal but keeps `aria-modal`, which is invalid without
 * it. A covered layer is therefore hidden from assistive technology.
 */
export function ModalLayer(props: ModalProps) {
  const id = useId();
  const isCovered = useSyncExternalStore(subscribe, () => openLayerIds.slice(0, -1).includes(id));

  useEffect(() => {
    setOpenLayerIds([...openLayerIds, id]);
    return () => setOpenLayerIds(openLayerIds.filter((openId) => openId !== id));
  }, [id]);

  return <Modal transparent aria-hidden={isCovered} {...props} />;
}
