import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { FormSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useListLeaveTypesQuery } from '@/store/api';

import { LeaveTypeForm } from '../components/LeaveTypeForm';

export default function LeaveTypeFormScreen({ route }: ScreenProps<'LeaveTypeForm'>) {
  const typeId = route.params?.typeId;
  return typeId ? <StoredTypeForm typeId={typeId} /> : <LeaveTypeForm />;
}

function StoredTypeForm({ typeId }: { typeId: string }) {
  const { t } = useTranslation(['leave', 'errors']);
  const query = useListLeaveTypesQuery({});
  const leaveType = query.currentData?.items.find(({ id }) => id === typeId);

  if (leaveType) return <LeaveTypeForm leaveType={leaveType} />;
  return (
    <Screen narrow title={t('types.edit')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => <EmptyState illustration="search" title={t('errors:codes.NOT_FOUND')} />}
      </QueryState>
    </Screen>
  );
}
