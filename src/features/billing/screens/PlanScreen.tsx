import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { formatDate, toDate } from '@/shared/format/date';
import { useGetPlanQuery, type Plan } from '@/store/api';

import { PlanRequestCard } from '../components/PlanRequestCard';
import { PlanStatusCard } from '../components/PlanStatusCard';
import { StoreOffers } from '../components/StoreOffers';

export default function PlanScreen() {
  const { t } = useTranslation('billing');
  const query = useGetPlanQuery();

  return (
    <Screen narrow title={t('title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeleton lineCount={5} />}>
        {(plan) => <PlanContent plan={plan} />}
      </QueryState>
    </Screen>
  );
}

function PlanContent({ plan }: { plan: Plan }) {
  const { t } = useTranslation('billing');
  const { billingGateway } = useAdapters();
  const requestCard = <PlanRequestCard plan={plan} />;

  return (
    <>
      <PlanStatusCard plan={plan} />
      <SectionHeading title={t(plan.planStatus === 'active' ? 'extendPlan' : 'getPlan')} />
      {billingGateway ? <StoreOffers gateway={billingGateway} fallback={requestCard} /> : requestCard}
      {plan.purchases.length > 0 && (
        <>
          <SectionHeading title={t('history.title')} />
          <ListGroup>
            {plan.purchases.map(({ id, source, createdAt, endsAt }) => (
              <ListRow
                key={id}
                icon="receipt-outline"
                title={t('history.until', { date: formatDate(toDate(endsAt)) })}
                subtitle={`${t(`history.sources.${source}`)} · ${formatDate(toDate(createdAt))}`}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
