import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';

import type { PermissionState } from '../hooks/useNotificationPermission';

/** Explains how to turn on alerts, while the device could show them but does not. */
export function PermissionNotice({ permission, requestPermission }: PermissionState) {
  const { t } = useTranslation('notifications');
  if (permission !== 'denied' && permission !== 'undetermined') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t(requestPermission ? 'permission.request' : 'permission.blockedInBrowser')}
      action={requestPermission && { label: t('permission.action'), onPress: requestPermission }}
    />
  );
}
