import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { FilterChips } from '@/shared/components/FilterChips';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { IconButton } from '@/shared/components/IconButton';
import { ListScreen } from '@/shared/components/ListScreen';
import { CardSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';

import { usePendingRequests, type RequestKind } from '../hooks/usePendingRequests';
import { listInboxEntries } from '../inboxEntries';

export default function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation(['approvals', 'leave', 'common']);
  const [chosenKind, setChosenKind] = useState<RequestKind | null>(null);
  const query = usePendingRequests();
  const entries = query.currentData ? listInboxEntries(query.currentData) : [];

  const kinds = [...new Set(entries.map((entry) => entry.kind))].sort();
  const listByKind = (kind: RequestKind | null) =>
    entries.filter((entry) => kind === null || entry.kind === kind);
  // The filter lapses when its last request has been decided.
  const activeKind = kinds.find((kind) => kind === chosenKind) ?? null;
  const openCalendar = () => navigation.navigate('TeamCalendar');

  return (
    <ListScreen
      header={
        <HeaderBlock
          title={t('title')}
          subtitle={entries.length > 0 ? t('waiting', { count: entries.length }) : undefined}
          right={
            <IconButton
              icon="calendar-outline"
              variant="onHeader"
              label={t('leave:calendar.title')}
              onPress={openCalendar}
            />
          }
        />
      }
      query={{ ...query, currentData: query.currentData && { items: listByKind(activeKind) } }}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <View key={entry.id}>{entry.card}</View>}
      skeleton={[0, 1].map((index) => (
        <CardSkeleton key={index} lineCount={5} />
      ))}
      empty={
        <EmptyState
          illustration="done"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            variant: 'tonal',
            icon: 'calendar-outline',
            onPress: openCalendar,
          }}
        />
      }
    >
      {kinds.length > 1 && (
        <FilterChips
          label={t('filter')}
          options={[null, ...kinds].map((kind) => ({
            value: kind,
            label: kind ? t(`kinds.${kind}`) : t('common:all'),
            count: listByKind(kind).length,
          }))}
          value={activeKind}
          onChange={setChosenKind}
        />
      )}
    </ListScreen>
  );
}
