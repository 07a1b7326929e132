import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { combineQueries } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { useFormat } from '@/shared/format/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetCompanyQuery, useListLeaveTypesQuery, type LeaveType } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { LeaveYearCard } from '../components/LeaveYearCard';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

export default function LeaveTypesScreen({ navigation }: ScreenProps<'LeaveTypes'>) {
  const { t } = useTranslation('leave');
  const { formatDays } = useFormat();
  const getTypeName = useLeaveTypeName();
  const typesQuery = useListLeaveTypesQuery(ALL_RECORDS);
  const companyQuery = useGetCompanyQuery();
  const query = combineQueries({ types: typesQuery, company: companyQuery });

  function describePolicy({ unlimited, annualQuota, accrual, carryForwardLimit }: LeaveType): string {
    if (unlimited) return t('balance.noLimit');
    const parts = [t('types.perYear', { days: formatDays(annualQuota) })];
    if (accrual === 'monthly') parts.push(t('types.earnedMonthly'));
    if (carryForwardLimit > 0) parts.push(t('types.carriesForward', { days: formatDays(carryForwardLimit) }));
    return parts.join(', ');
  }

  return (
    <Screen
      narrow
      title={t('types.title')}
      onRefresh={query.refetch}
      floatingAction={{ label: t('types.add'), onPress: () => navigation.navigate('LeaveTypeForm') }}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ types, company }) => (
          <>
            {types.items.length === 0 ? (
              <EmptyState
                illustration="calendar"
                title={t('types.emptyTitle')}
                message={t('types.emptyMessage')}
              />
            ) : (
              <ListGroup>
                {types.items.map((type) => (
                  <ListRow
                    key={type.id}
                    icon="calendar-outline"
                    tone={type.paid ? 'primary' : 'neutral'}
                    title={getTypeName(type.name)}
                    subtitle={describePolicy(type)}
                    trailing={
                      <Pill
                        label={t(type.paid ? 'types.paid' : 'types.unpaid')}
                        tone={type.paid ? 'success' : 'neutral'}
                      />
                    }
                    showChevron
                    onPress={() => navigation.navigate('LeaveTypeForm', { typeId: type.id })}
                  />
                ))}
              </ListGroup>
            )}
            <LeaveYearCard leaveYear={company.leaveYear} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
