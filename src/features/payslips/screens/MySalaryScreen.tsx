import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { ListScreen } from '@/shared/components/ListScreen';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton, ListSkeleton } from '@/shared/components/Skeleton';
import { api, useGetMonthSoFarQuery } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { MonthSoFarCard } from '../components/MonthSoFarCard';
import { PayslipRow } from '../components/PayslipRow';

export default function MySalaryScreen() {
  const { t } = useTranslation('payslips');
  const monthQuery = useGetMonthSoFarQuery({});
  const slipsQuery = usePagedList(api.endpoints.listPayslips, {});

  return (
    <ListScreen
      header={<HeaderBlock title={t('salary.title')} subtitle={t('salary.subtitle')} overlap />}
      query={slipsQuery}
      summaryQuery={monthQuery}
      getKey={(payslip) => payslip.id}
      renderItem={(payslip) => (
        <Card variant="flush">
          <PayslipRow payslip={payslip} />
        </Card>
      )}
      skeleton={<ListSkeleton rowCount={3} />}
      empty={
        <EmptyState
          compact
          illustration="payslip"
          title={t('list.emptyTitle')}
          message={t('list.emptyOwn')}
        />
      }
    >
      <QueryState query={monthQuery} skeleton={<CardSkeleton />}>
        {(month) => <MonthSoFarCard month={month} />}
      </QueryState>
      <SectionHeading title={t('list.title')} />
    </ListScreen>
  );
}
