import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { ExportButton } from '../components/ExportButton';

const CONTENTS = [
  { name: 'employees', icon: 'people-outline', tone: 'primary' },
  { name: 'attendance', icon: 'time-outline', tone: 'success' },
  { name: 'leave', icon: 'sunny-outline', tone: 'halfDay' },
  { name: 'payroll', icon: 'wallet-outline', tone: 'warning' },
  { name: 'company', icon: 'business-outline', tone: 'neutral' },
] as const;

export default function CompanyExportScreen() {
  const { t } = useTranslation('privacy');
  return (
    <Screen narrow title={t('export.title')} footer={<ExportButton />}>
      <Text color="textSecondary">{t('export.intro')}</Text>
      <ListGroup>
        {CONTENTS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.text`)}
            {...appearance}
          />
        ))}
      </ListGroup>
      <Notice tone="warning" icon="lock-closed-outline" message={t('export.caution')} />
    </Screen>
  );
}
