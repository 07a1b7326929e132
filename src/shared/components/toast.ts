export type ToastTone = 'success' | 'danger' | 'neutral';

export interface Toast {
  message: string;
  tone: ToastTone;
}

let presentToast: ((toast: Toast) => void) | undefined;

/** Shows `message` briefly above every screen and announces it. A new toast replaces the current one. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  presentToast?.({ message, tone });
}

/** Connects `showToast` to the mounted host. Returns the function that disconnects it. */
export function registerToastHost(present: (toast: Toast) => void): () => void {
  presentToast = present;
  return () => {
    presentToast = undefined;
  };
}
