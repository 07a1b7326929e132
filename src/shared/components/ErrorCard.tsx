import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/shared/i18n/useErrorText';
import { useIsOnline } from '@/store/useIsOnline';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface ErrorCardProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Takes the place of content that failed to load. */
export function ErrorCard({ error, onRetry }: ErrorCardProps) {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();

  return (
    <Card variant="lead">
      <EmptyState
        compact
        illustration={isOnline ? 'error' : 'offline'}
        title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
        message={isOnline ? getErrorText(error) : t('states.offlineMessage')}
        action={{ label: t('actions.retry'), icon: 'refresh', variant: 'tonal', onPress: onRetry }}
      />
    </Card>
  );
}
