import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import { useDeleteOfficeMutation, useListOfficesQuery } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { RecordCard } from '../components/RecordCard';

export default function OfficesScreen() {
  const { t } = useTranslation('settings');
  const { formatDistance } = useFormat();
  const navigation = useNavigation();
  const query = useListOfficesQuery(ALL_RECORDS);
  const [deleteOffice] = useDeleteOfficeMutation();

  return (
    <ListScreen
      narrow
      title={t('office.title')}
      query={query}
      skeleton={<ListSkeleton rowCount={2} />}
      empty={<EmptyState illustration="location" title={t('office.empty')} />}
      floatingAction={{ label: t('office.add'), onPress: () => navigation.navigate('OfficeForm') }}
      getKey={(office) => office.id}
      renderItem={(office) => (
        <RecordCard
          key={office.id}
          icon="storefront-outline"
          title={office.name}
          subtitle={t('office.summary', { distance: formatDistance(office.radiusM) })}
          actions={{
            onEdit: () => navigation.navigate('OfficeForm', { officeId: office.id }),
            onDelete: () => deleteOffice({ id: office.id }).unwrap(),
            deletionMessage: t('office.deletionMessage'),
          }}
        />
      )}
    >
      <Text variant="small" color="textSecondary">
        {t('office.intro')}
      </Text>
    </ListScreen>
  );
}
