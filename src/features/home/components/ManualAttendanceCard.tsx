import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

/** Replaces the punch card for an employee who has nothing to punch today. */
export function ManualAttendanceCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <Card variant="flush">
      <ListRow
        icon="calendar-outline"
        title={t('noPunch.title')}
        subtitle={t('noPunch.message')}
        onPress={() => navigation.navigate('MyAttendance')}
      />
    </Card>
  );
}
