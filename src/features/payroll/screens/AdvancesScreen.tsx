import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatMoney } from '@/shared/format/money';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api, type Advance } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { AdvanceCard } from '../components/AdvanceCard';
import { AdvanceMenu } from '../components/AdvanceMenu';
import { InstalmentSheet } from '../components/InstalmentSheet';

export default function AdvancesScreen({ navigation, route }: ScreenProps<'Advances'>) {
  const { t } = useTranslation('payroll');
  const memberId = route.params?.memberId;
  const query = usePagedList(api.endpoints.listAdvances, { memberId });
  const [selectedAdvance, setSelectedAdvance] = useState<Advance>();
  const [editedAdvance, setEditedAdvance] = useState<Advance>();
  const list = query.currentData;

  return (
    <ListScreen
      title={t('advances.title')}
      narrow
      query={query}
      getKey={(advance) => advance.id}
      renderItem={(advance) => <AdvanceCard advance={advance} onPress={() => setSelectedAdvance(advance)} />}
      empty={
        <EmptyState
          illustration="payslip"
          title={t('advances.emptyTitle')}
          message={t('advances.emptyMessage')}
        />
      }
      floatingAction={{
        label: t('advances.record'),
        onPress: () => navigation.navigate('AdvanceForm', { memberId }),
      }}
    >
      {list && list.items.length > 0 && (
        <Card variant="lead">
          <Stack gap="none" accessible>
            <Text variant="smallStrong" color="textSecondary">
              {t('advances.owed')}
            </Text>
            <Text variant="display">{formatMoney(list.totalBalance)}</Text>
          </Stack>
        </Card>
      )}
      {selectedAdvance && (
        <AdvanceMenu
          advance={selectedAdvance}
          onChangeInstalment={() => setEditedAdvance(selectedAdvance)}
          onClose={() => setSelectedAdvance(undefined)}
        />
      )}
      {editedAdvance && (
        <InstalmentSheet advance={editedAdvance} onClose={() => setEditedAdvance(undefined)} />
      )}
    </ListScreen>
  );
}
