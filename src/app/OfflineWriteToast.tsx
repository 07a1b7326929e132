import { useEffect } from 'react';

import { showToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { selectOfflineWriteCount } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

/** Shows a toast each time a write fails for lack of a connection. */
export function OfflineWriteToast() {
  const offlineWriteCount = useAppSelector(selectOfflineWriteCount);
  useEffect(() => {
    if (offlineWriteCount > 0) showToast(i18n.t('errors:codes.NETWORK_ERROR'), 'danger');
  }, [offlineWriteCount]);
  return null;
}
