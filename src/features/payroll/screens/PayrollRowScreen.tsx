import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/toast';
import { formatMoney } from '@/shared/format/money';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetPayslipQuery, useUpdatePayslipMutation, type Payslip } from '@/store/api';
import { useCanManageMember } from '@/store/useSession';

import { AdditionLines, DeductionLines } from '../components/RowLines';
import { RowOverrides } from '../components/RowOverrides';
import { RowSummary } from '../components/RowSummary';
import { createRowSchema, getRowDefaults, toPayslipUpdate } from '../rowForm';

export default function PayrollRowScreen({ route }: ScreenProps<'PayrollRow'>) {
  const { t } = useTranslation('payroll');
  const canChangePay = useCanManageMember();
  const query = useGetPayslipQuery({ id: route.params.payslipId });

  function renderRow(slip: Payslip) {
    if (slip.status === 'draft' && canChangePay(slip.memberId)) return <RowEditor slip={slip} />;
    return (
      <Screen title={t('row.title')} narrow>
        <Notice
          icon="lock-closed-outline"
          message={t(slip.status === 'draft' ? 'review.ownRow' : 'row.locked')}
        />
        <RowSummary slip={slip} />
      </Screen>
    );
  }

  return (
    <RecordLoader title={t('row.title')} query={query}>
      {renderRow}
    </RecordLoader>
  );
}

function RowEditor({ slip }: { slip: Payslip }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const [updatePayslip] = useUpdatePayslipMutation();
  const form = useAppForm({
    schema: createRowSchema(t, slip.month),
    defaultValues: getRowDefaults(slip),
    serverFieldNames: { payableDays: 'days.count', overrideReason: 'days.reason', tds: 'tds.amount' },
    onSubmit: async (values) => {
      const { net } = await updatePayslip({
        id: slip.id,
        payslipUpdate: toPayslipUpdate(values, slip),
      }).unwrap();
      showToast(t('row.saved', { amount: formatMoney(net) }), net < 0 ? 'danger' : 'success');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('row.title')}>
      <RowSummary slip={slip} />
      <AdditionLines form={form} />
      <DeductionLines form={form} />
      <RowOverrides form={form} slip={slip} />
    </FormScreen>
  );
}
