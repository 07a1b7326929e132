import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { api, useListLeaveBalancesQuery } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useCurrentMember } from '@/store/useSession';

import { BalanceRings } from './BalanceRings';
import { LeaveRequestCard } from './LeaveRequestCard';

const PAGE_SIZE = 20;

/** A member's balances and requests, for a manager. It renders inside the scrolling page of its parent. */
export function MemberLeave({ memberId }: { memberId: string }) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const isOwnLeave = useCurrentMember().id === memberId;
  const balances = useListLeaveBalancesQuery({ memberId });
  const requests = usePagedList(api.endpoints.listLeaveRequests, { memberId, limit: PAGE_SIZE });

  return (
    <Stack>
      <BalanceRings query={balances} memberId={memberId} />
      <Button
        variant="tonal"
        icon="add"
        label={t(isOwnLeave ? 'applyForLeave' : 'recordLeave')}
        onPress={() => navigation.navigate('LeaveApply', { memberId })}
      />
      <SectionHeading title={t('history.heading')} />
      <QueryState query={requests} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState compact illustration="calendar" title={t('history.emptyTitle')} />
          ) : (
            items.map((request) => <LeaveRequestCard key={request.id} request={request} />)
          )
        }
      </QueryState>
      {Boolean(requests.currentData?.nextCursor) && (
        <Button
          variant="text"
          label={t('history.showMore')}
          loading={requests.isLoadingMore}
          onPress={requests.loadMore}
        />
      )}
    </Stack>
  );
}
