interface ConfirmOptions {
  title: string;
  /** Names what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

let presentRequest: ((request: ConfirmRequest) => void) | undefined;

/** Shows a confirmation dialog. Resolves to true only when the user presses the confirm button. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    if (!presentRequest) throw new Error('confirmAction requires a mounted OverlayHost');
    presentRequest({ ...options, resolve });
  });
}

/** Connects `confirmAction` to the mounted host. Returns the function that disconnects it. */
export function registerConfirmHost(present: (request: ConfirmRequest) => void): () => void {
  presentRequest = present;
  return () => {
    presentRequest = undefined;
  };
}
