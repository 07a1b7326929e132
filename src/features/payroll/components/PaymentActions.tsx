import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { Button } from '@/shared/components/Button';
import { confirmAction } from '@/shared/components/confirm';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { formatMoney } from '@/shared/format/money';
import { useMarkPayslipsPaidMutation, type PayrollRun, type Payslip } from '@/store/api';

/** The pinned button of a finalised run that has slips not yet marked as paid. */
export function MarkAllPaidButton({ run }: { run: PayrollRun }) {
  const { t } = useTranslation('payroll');
  const reportWrite = useReportedWrite();
  const [markPaid, { isLoading }] = useMarkPayslipsPaidMutation();

  async function markAllPaid() {
    const isConfirmed = await confirmAction({
      title: t('run.markAllTitle'),
      message: t('run.markAllMessage', { count: run.totals.slipCount - run.paidCount }),
      confirmLabel: t('run.markPaid'),
    });
    if (isConfirmed)
      await reportWrite(markPaid({ id: run.id, paymentMark: { paid: true } }), t('run.markedPaid'));
  }

  return (
    <Button
      icon="checkmark-done-outline"
      label={t('run.markAllPaid')}
      loading={isLoading}
      onPress={markAllPaid}
    />
  );
}

/** What can be done with one slip of a finalised run. It is open while mounted. */
export function FinalisedSlipSheet({ slip, onClose }: { slip: Payslip; onClose: () => void }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const reportWrite = useReportedWrite();
  const [markPaid] = useMarkPayslipsPaidMutation();
  const isUnpaid = slip.paidOn === null;

  return (
    <ActionSheet
      visible
      title={slip.memberName}
      subtitle={`${t('amounts.net')} ${formatMoney(slip.net)}`}
      onClose={onClose}
      actions={[
        {
          icon: 'document-text-outline',
          title: t('run.openSlip'),
          onPress: () => navigation.navigate('Payslip', { payslipId: slip.id }),
        },
        {
          icon: isUnpaid ? 'checkmark-outline' : 'arrow-undo-outline',
          tone: isUnpaid ? 'success' : 'neutral',
          title: t(isUnpaid ? 'run.markPaid' : 'run.markUnpaid'),
          onPress: () =>
            reportWrite(
              markPaid({ id: slip.runId, paymentMark: { paid: isUnpaid, payslipIds: [slip.id] } }),
              t(isUnpaid ? 'run.markedPaid' : 'run.markedUnpaid'),
            ),
        },
      ]}
    />
  );
}
