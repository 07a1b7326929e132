import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { useListDeletionRequestsQuery } from '@/store/api';

import { DeletionRequestCard } from '../components/DeletionRequestCard';
import { DeletionRequestSheet } from '../components/DeletionRequestSheet';
import { ErasureSummary } from '../components/ErasureSummary';

export default function DeletionRequestScreen() {
  const { t } = useTranslation('privacy');
  const [isAsking, setIsAsking] = useState(false);
  const query = useListDeletionRequestsQuery({ limit: 1 });
  const canAsk = query.currentData !== undefined && query.currentData.items[0]?.status !== 'pending';

  return (
    <>
      <Screen
        narrow
        title={t('request.title')}
        onRefresh={query.refetch}
        footer={canAsk && <Button tone="danger" label={t('request.ask')} onPress={() => setIsAsking(true)} />}
      >
        <QueryState query={query} skeleton={<CardSkeleton lineCount={2} />}>
          {({ items: [latest] }) => latest && <DeletionRequestCard request={latest} />}
        </QueryState>
        <Text color="textSecondary">{t('request.intro')}</Text>
        <ErasureSummary />
      </Screen>
      {isAsking && <DeletionRequestSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}
