import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { DebouncedSearchField } from '@/shared/components/DebouncedSearchField';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { Notice } from '@/shared/components/Notice';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { formatMoney } from '@/shared/format/money';
import { api, type MemberOpeningFigures } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useCanManageMember } from '@/store/useSession';

import { NoSalaries } from '../components/NoSalaries';
import { OpeningFiguresSheet } from '../components/OpeningFiguresSheet';

export default function OpeningFiguresScreen() {
  const { t } = useTranslation('payroll');
  const canChangePay = useCanManageMember();
  const [search, setSearch] = useState('');
  const query = usePagedList(api.endpoints.listOpeningFigures, { search: search || undefined });
  const [selectedEntry, setSelectedEntry] = useState<MemberOpeningFigures>();

  function describeFigures({ figures }: MemberOpeningFigures): string {
    return figures
      ? t('opening.summary', { pay: formatMoney(figures.pay), tds: formatMoney(figures.tds) })
      : t('opening.notEntered');
  }

  return (
    <ListScreen
      title={t('opening.title')}
      narrow
      query={query}
      getKey={(entry) => entry.memberId}
      renderItem={(entry) => (
        <Card variant="flush">
          <ListRow
            title={entry.memberName}
            subtitle={describeFigures(entry)}
            leading={<Avatar name={entry.memberName} />}
            trailing={
              entry.estimatedTds > 0 && (
                <Stack gap="none" align="flex-end">
                  <Text variant="bodyStrong">{formatMoney(entry.estimatedTds)}</Text>
                  <Text variant="caption" color="textSecondary">
                    {t('opening.estimated')}
                  </Text>
                </Stack>
              )
            }
            onPress={() =>
              canChangePay(entry.memberId)
                ? setSelectedEntry(entry)
                : showToast(t('review.ownRow'), 'neutral')
            }
          />
        </Card>
      )}
      empty={<NoSalaries title={t('opening.emptyTitle')} isSearch={search !== ''} />}
    >
      <Notice message={t('opening.intro')} />
      <DebouncedSearchField onSearch={setSearch} placeholder={t('run.search')} />
      {selectedEntry && (
        <OpeningFiguresSheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </ListScreen>
  );
}
