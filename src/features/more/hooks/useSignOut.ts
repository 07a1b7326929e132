import { useTranslation } from 'react-i18next';

import { useQueuedPunchCount } from '@/features/attendance/hooks/useQueuedPunchCount';
import { confirmAction } from '@/shared/components/confirm';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionActions';

/** Returns a function that signs out, after a confirmation when punches are still queued. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('more');
  const dispatch = useAppDispatch();
  const queuedPunchCount = useQueuedPunchCount();

  return async () => {
    const isConfirmed =
      queuedPunchCount === 0 ||
      (await confirmAction({
        title: t('queuedPunches.title', { count: queuedPunchCount }),
        message: t('queuedPunches.message'),
        confirmLabel: t('queuedPunches.confirm'),
        cancelLabel: t('queuedPunches.cancel'),
        destructive: true,
      }));
    if (isConfirmed) await dispatch(signOut());
  };
}
