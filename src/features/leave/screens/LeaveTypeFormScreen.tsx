import { useTranslation } from 'react-i18next';

import { selectItem } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useListLeaveTypesQuery } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { LeaveTypeForm } from '../components/LeaveTypeForm';

export default function LeaveTypeFormScreen({ route }: ScreenProps<'LeaveTypeForm'>) {
  const { t } = useTranslation('leave');
  const typeId = route.params?.typeId;
  const query = useListLeaveTypesQuery(ALL_RECORDS, { skip: !typeId });
  if (!typeId) return <LeaveTypeForm />;

  return (
    <RecordLoader title={t('types.edit')} query={selectItem(query, typeId)}>
      {(leaveType) => <LeaveTypeForm leaveType={leaveType} />}
    </RecordLoader>
  );
}
