import type { TFunction } from 'i18next';

import { confirmAction } from '@/shared/components/confirm';

/** Asks whether to discard unsaved input. */
export function confirmDiscard(t: TFunction<'common'>): Promise<boolean> {
  return confirmAction({
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    destructive: true,
  });
}
