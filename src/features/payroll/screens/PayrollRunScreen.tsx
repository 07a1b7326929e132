import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinalisedRunActions } from '@/features/payslips/components/FinalisedRunActions';
import { DebouncedSearchField } from '@/shared/components/DebouncedSearchField';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { ListScreen } from '@/shared/components/ListScreen';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api, useGetPayrollRunQuery, type PayrollRun, type Payslip } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useCanManageMember } from '@/store/useSession';

import { CostBreakdown } from '../components/CostBreakdown';
import { DraftMenu } from '../components/DraftMenu';
import { FinaliseAction } from '../components/FinaliseAction';
import { NoSalaries } from '../components/NoSalaries';
import { FinalisedSlipSheet, MarkAllPaidButton } from '../components/PaymentActions';
import { ReviewList } from '../components/ReviewList';
import { RunHeader } from '../components/RunHeader';
import { getSlipColumns, SlipRow } from '../components/SlipRow';
import { useDraftReview } from '../hooks/useDraftReview';

/** A team smaller than this fits on a screen or two, and needs no search. */
const MIN_SEARCHABLE_SLIP_COUNT = 10;

export default function PayrollRunScreen({ route }: ScreenProps<'PayrollRun'>) {
  const { t } = useTranslation('payroll');
  const query = useGetPayrollRunQuery({ id: route.params.runId });

  return (
    <RecordLoader header={<HeaderBlock title={t('runs.title')} />} query={query} skeleton={<ListSkeleton />}>
      {(run) => <LoadedRun run={run} refetchRun={query.refetch} />}
    </RecordLoader>
  );
}

function LoadedRun({ run, refetchRun }: { run: PayrollRun; refetchRun: () => unknown }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const canChangePay = useCanManageMember();
  const isDraft = run.status === 'draft';
  const { slipCount } = run.totals;
  const review = useDraftReview(run.id, isDraft);
  const [search, setSearch] = useState('');
  const slips = usePagedList(api.endpoints.listRunPayslips, { id: run.id, search: search || undefined });
  const [selectedSlip, setSelectedSlip] = useState<Payslip>();

  const openSlip = useCallback(
    (slip: Payslip) => {
      if (isDraft)
        navigation.navigate(canChangePay(slip.memberId) ? 'PayrollRow' : 'Payslip', { payslipId: slip.id });
      else setSelectedSlip(slip);
    },
    [isDraft, canChangePay, navigation],
  );

  function renderFooter() {
    if (isDraft) return <FinaliseAction run={run} review={review} />;
    return run.paidCount < slipCount && <MarkAllPaidButton run={run} />;
  }

  return (
    <ListScreen
      header={<RunHeader run={run} right={isDraft && <DraftMenu run={run} review={review} />} />}
      footer={renderFooter()}
      query={slips}
      onRefresh={() => Promise.all([refetchRun(), slips.refetch(), isDraft && review.query.refetch()])}
      getKey={(slip) => slip.id}
      renderItem={(slip) => <SlipRow slip={slip} onPress={openSlip} />}
      table={{ columns: getSlipColumns(t), onPressRow: openSlip }}
      empty={<NoSalaries title={t('run.emptyTitle')} isSearch={search !== ''} />}
    >
      {isDraft ? <ReviewList runId={run.id} review={review} /> : <FinalisedRunActions runId={run.id} />}
      {slipCount > 0 && (
        <>
          <SectionHeading title={t('run.salaries')} />
          <CostBreakdown totals={run.totals} />
        </>
      )}
      {slipCount >= MIN_SEARCHABLE_SLIP_COUNT && (
        <DebouncedSearchField onSearch={setSearch} placeholder={t('run.search')} />
      )}
      {selectedSlip && <FinalisedSlipSheet slip={selectedSlip} onClose={() => setSelectedSlip(undefined)} />}
    </ListScreen>
  );
}
