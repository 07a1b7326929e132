import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/shared/components/confirm';

import { useQueuedPunchCount } from './useQueuedPunchCount';

/** Returns a function that resolves to true when no punch is queued, or the member confirms `action` anyway. */
export function useQueuedPunchWarning(action: 'signOut' | 'switchCompany'): () => Promise<boolean> {
  const { t } = useTranslation('attendance');
  const count = useQueuedPunchCount();

  return async () =>
    count === 0 ||
    confirmAction({
      title: t('queuedPunches.title', { count }),
      message: t(`queuedPunches.${action}.message`),
      confirmLabel: t(`queuedPunches.${action}.confirm`),
      cancelLabel: t(`queuedPunches.${action}.cancel`),
      destructive: true,
    });
}
