import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

/** Renders the dialogs of `confirmAction` and the toasts of `showToast`. Mount it once, after the navigator. */
export function OverlayHost() {
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
