export type ToastTone = 'success' | 'danger' | 'neutral';

export interface Toast {
  message: string;
  tone: ToastTone;
}

const presenters = new Set<(toast: Toast) => void>();

/** Shows `message` briefly above every screen and announces it. A new toast replaces the current one. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  presenters.forEach((present) => present({ message, tone }));
}

/** Connects `showToast` to a mounted host. Returns the function that disconnects it. */
export function registerToastHost(present: (toast: Toast) => void): () => void {
  presenters.add(present);
  return () => void presenters.delete(present);
}
