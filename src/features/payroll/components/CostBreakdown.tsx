import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import type { PayrollTotals } from '@/store/api';

import { AmountLines } from './AmountLines';

/** A row that opens the run's totals, for the employees and for the company. */
export function CostBreakdown({ totals }: { totals: PayrollTotals }) {
  const { t } = useTranslation('payroll');
  const [isOpen, setIsOpen] = useState(false);
  const statutoryDeductions = totals.pfEmployee + totals.esiEmployee + totals.professionalTax + totals.tds;
  const earnings = [
    [t('amounts.gross'), totals.gross],
    [t('amounts.additions'), totals.arrears],
  ] as const;

  return (
    <>
      <Card variant="flush">
        <ListRow icon="pie-chart-outline" title={t('cost.title')} onPress={() => setIsOpen(true)} />
      </Card>
      <BottomSheet visible={isOpen} title={t('cost.title')} onClose={() => setIsOpen(false)}>
        <Text variant="heading">{t('cost.employeeSide')}</Text>
        <AmountLines
          lines={[
            ...earnings,
            [t('amounts.pf'), -totals.pfEmployee],
            [t('amounts.esi'), -totals.esiEmployee],
            [t('amounts.professionalTax'), -totals.professionalTax],
            [t('amounts.tds'), -totals.tds],
            [t('cost.otherDeductions'), statutoryDeductions - totals.deductions],
          ]}
          totalLabel={t('amounts.net')}
          total={totals.net}
        />
        <Text variant="heading">{t('cost.employerSide')}</Text>
        <AmountLines
          lines={[
            ...earnings,
            [t('cost.eps'), totals.eps],
            [t('cost.employerEpf'), totals.employerEpf],
            [t('cost.edli'), totals.edli],
            [t('cost.pfAdminCharge'), totals.pfAdminCharge],
            [t('cost.esiEmployer'), totals.esiEmployer],
          ]}
          totalLabel={t('amounts.companyCost')}
          total={totals.companyCost}
        />
      </BottomSheet>
    </>
  );
}
