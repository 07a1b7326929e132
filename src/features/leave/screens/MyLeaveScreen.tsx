import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { ListScreen } from '@/shared/components/ListScreen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api, useListLeaveBalancesQuery } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { BalanceRings } from '../components/BalanceRings';
import { LeaveRequestCard } from '../components/LeaveRequestCard';
import { formatLeaveYear } from '../display';

export default function MyLeaveScreen({ navigation }: ScreenProps<'MyLeave'>) {
  const { t } = useTranslation('leave');
  const balances = useListLeaveBalancesQuery({});
  const requests = usePagedList(api.endpoints.listLeaveRequests, {});
  const period = balances.currentData?.period;

  return (
    <ListScreen
      header={
        <HeaderBlock
          overlap
          title={t('title')}
          subtitle={period && t('balance.period', { year: formatLeaveYear(period) })}
        />
      }
      query={requests}
      summaryQuery={balances}
      getKey={(request) => request.id}
      renderItem={(request) => <LeaveRequestCard key={request.id} request={request} />}
      skeleton={<ListSkeleton rowCount={3} />}
      empty={
        <EmptyState
          compact
          illustration="calendar"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
      floatingAction={{ label: t('applyForLeave'), onPress: () => navigation.navigate('LeaveApply') }}
    >
      <BalanceRings query={balances} />
      <SectionHeading title={t('history.heading')} />
    </ListScreen>
  );
}
