import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingGateway } from '@/adapters/billingGateway';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useIsOnline } from '@/store/useIsOnline';

import { usePurchase } from '../hooks/usePurchase';
import { useStorePlans } from '../hooks/useStorePlans';

interface StoreOffersProps {
  gateway: BillingGateway;
  /** Shown when the store has nothing to sell. */
  fallback: ReactNode;
}

export function StoreOffers({ gateway, fallback }: StoreOffersProps) {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const { plans, reloadPlans } = useStorePlans(gateway);
  const { runAction, activeAction, errorText } = usePurchase(gateway);
  const isDisabled = !isOnline || activeAction !== undefined;

  if (!plans) return <CardSkeleton lineCount={3} />;
  return (
    <>
      {errorText !== undefined && <Notice tone="danger" message={errorText} />}
      {plans.length === 0 && (
        <>
          <Notice
            tone="warning"
            message={t('store.unavailable')}
            action={{ label: t('common:actions.retry'), onPress: reloadPlans }}
          />
          {fallback}
        </>
      )}
      {plans.map(({ id, period, price }, index) => (
        <Card key={id} gap="md">
          <Row wrap justify="space-between">
            <Text variant="heading">{t(`store.names.${period}`)}</Text>
            <Text variant="title">{t(`store.prices.${period}`, { price })}</Text>
          </Row>
          <Text variant="small" color="textSecondary">
            {t('store.included')}
          </Text>
          <Button
            variant={index === 0 ? 'filled' : 'tonal'}
            label={t(`store.buy.${period}`)}
            disabled={isDisabled}
            loading={activeAction?.type === 'purchase' && activeAction.planId === id}
            onPress={() => runAction({ type: 'purchase', planId: id })}
          />
        </Card>
      ))}
      <Button
        variant="text"
        label={t('store.restore')}
        disabled={isDisabled}
        loading={activeAction?.type === 'restore'}
        onPress={() => runAction({ type: 'restore' })}
      />
    </>
  );
}
