import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { QueryState } from '@/shared/components/QueryState';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { api } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { PayslipRow } from './PayslipRow';

const PAGE_SIZE = 12;

/** A member's finalised slips, a year at a time. It has no scroll view of its own. */
export function MemberPayslips({ memberId }: { memberId: string }) {
  const { t } = useTranslation('payslips');
  const query = usePagedList(api.endpoints.listPayslips, { memberId, limit: PAGE_SIZE });

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            compact
            illustration="payslip"
            title={t('list.emptyTitle')}
            message={t('list.emptyMember')}
          />
        ) : (
          <Stack>
            <ListGroup>
              {items.map((payslip) => (
                <PayslipRow key={payslip.id} payslip={payslip} />
              ))}
            </ListGroup>
            {query.hasMore && (
              <Button
                variant="text"
                label={t('list.showEarlier')}
                loading={query.isLoadingMore}
                onPress={query.loadMore}
              />
            )}
          </Stack>
        )
      }
    </QueryState>
  );
}
