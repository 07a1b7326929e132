import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Stack } from '@/shared/components/Stack';

interface ErrorBoundaryProps {
  /** Called before the children render again. */
  onRetry?: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  retryRender = () => {
    this.props.onRetry?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={this.retryRender} onBack={this.props.onBack} />;
  }
}

function ErrorFallback({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }) {
  const { t } = useTranslation(['navigation', 'common']);
  return (
    <Stack fill justify="center" role="alert">
      <EmptyState
        illustration="error"
        title={t('screenError.title')}
        message={t('screenError.message')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      >
        {onBack && <Button variant="text" label={t('common:actions.back')} onPress={onBack} />}
      </EmptyState>
    </Stack>
  );
}
