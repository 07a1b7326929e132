import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { Payslip } from '@/store/api';

export function PayslipRow({ payslip }: { payslip: Payslip }) {
  const { t } = useTranslation('payslips');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="document-text-outline"
      title={formatMonth(payslip.month)}
      subtitle={t('list.paidDays', { count: payslip.payableDays })}
      trailing={
        <>
          <Text variant="bodyStrong">{formatMoney(payslip.net)}</Text>
          {payslip.paidOn !== null && <Pill tone="success" label={t('list.paid')} />}
        </>
      }
      showChevron
      onPress={() => navigation.navigate('Payslip', { payslipId: payslip.id })}
    />
  );
}
