import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { QueryState } from '@/shared/components/QueryState';
import { QuickAction } from '@/shared/components/QuickAction';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton, ListSkeleton } from '@/shared/components/Skeleton';
import { Row } from '@/shared/components/Stack';
import type { TableColumn } from '@/shared/components/Table';
import { Text } from '@/shared/components/Text';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api, useGetPayrollDueQuery, useGetPayrollRulesQuery, type PayrollRun } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useIsOwner } from '@/store/useSession';

import { NextPayrollCard } from '../components/NextPayrollCard';
import { RulesNotice } from '../components/RulesNotice';
import { RunStatusPill } from '../components/RunStatusPill';

export default function PayrollRunsScreen({ navigation }: ScreenProps<'PayrollRuns'>) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const isOwner = useIsOwner();
  const runs = usePagedList(api.endpoints.listPayrollRuns, {});
  const due = useGetPayrollDueQuery();
  const { currentData: rules } = useGetPayrollRulesQuery({});
  const openRun = (run: PayrollRun) => navigation.navigate('PayrollRun', { runId: run.id });

  const columns: TableColumn<PayrollRun>[] = [
    {
      title: t('runs.month'),
      renderCell: (run) => <Text variant="bodyStrong">{formatMonth(run.month)}</Text>,
    },
    { title: t('run.statusColumn'), renderCell: (run) => <RunStatusPill run={run} /> },
    { title: t('run.employees'), align: 'right', renderCell: (run) => run.totals.slipCount },
    {
      title: t('amounts.companyCost'),
      align: 'right',
      renderCell: (run) => formatMoney(run.totals.companyCost),
    },
    {
      title: t('amounts.net'),
      align: 'right',
      renderCell: (run) => <Text variant="bodyStrong">{formatMoney(run.totals.net)}</Text>,
    },
  ];

  return (
    <ListScreen
      header={<HeaderBlock title={t('runs.title')} overlap />}
      query={runs}
      summaryQuery={due}
      getKey={(run) => run.id}
      table={{ columns, onPressRow: openRun }}
      renderItem={(run) => (
        <Card variant="flush">
          <ListRow
            title={formatMonth(run.month)}
            subtitle={t('people', { count: run.totals.slipCount })}
            trailing={
              <>
                <Text variant="bodyStrong">{formatMoney(run.totals.net)}</Text>
                <RunStatusPill run={run} />
              </>
            }
            onPress={() => openRun(run)}
          />
        </Card>
      )}
      skeleton={<ListSkeleton rowCount={3} />}
      empty={
        <EmptyState illustration="payslip" title={t('runs.emptyTitle')} message={t('runs.emptyMessage')} />
      }
    >
      <QueryState query={due} skeleton={<CardSkeleton lineCount={4} />}>
        {(nextPayroll) => <NextPayrollCard due={nextPayroll} runs={runs.currentData?.items ?? []} />}
      </QueryState>
      {isOwner && rules?.answered === false && <RulesNotice />}
      <Row wrap gap="sm" align="stretch">
        <QuickAction
          icon="cash-outline"
          tone="success"
          label={t('advances.title')}
          onPress={() => navigation.navigate('Advances')}
        />
        <QuickAction
          icon="document-text-outline"
          tone="halfDay"
          label={t('opening.shortTitle')}
          onPress={() => navigation.navigate('OpeningFigures')}
        />
        {isOwner && (
          <QuickAction
            icon="calculator-outline"
            label={t('rates.title')}
            onPress={() => navigation.navigate('PayrollRates')}
          />
        )}
      </Row>
      {Boolean(runs.currentData?.items.length) && <SectionHeading title={t('runs.history')} />}
    </ListScreen>
  );
}
