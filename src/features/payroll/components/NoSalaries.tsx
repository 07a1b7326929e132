import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';

/** The empty state of a searchable list of salaried members. */
export function NoSalaries({ title, isSearch }: { title: string; isSearch: boolean }) {
  const { t } = useTranslation(['payroll', 'common']);
  const navigation = useNavigation();

  if (isSearch) return <EmptyState illustration="search" title={t('common:states.noMatches')} />;
  return (
    <EmptyState
      illustration="people"
      title={title}
      message={t('run.emptyMessage')}
      action={{
        label: t('run.openEmployees'),
        variant: 'tonal',
        onPress: () => navigation.navigate('Employees'),
      }}
    />
  );
}
