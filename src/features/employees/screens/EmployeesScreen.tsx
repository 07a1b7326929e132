import { useTranslation } from 'react-i18next';

import { HeaderBlock } from '@/shared/components/HeaderBlock';

import { EmployeeList } from '../components/EmployeeList';

export default function EmployeesScreen() {
  const { t } = useTranslation('employees');

  return (
    <EmployeeList renderHeader={(actions) => <HeaderBlock overlap title={t('title')} right={actions} />} />
  );
}
