import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/store/useIsOnline';

import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" message={t('states.offlineBanner')} />;
}
