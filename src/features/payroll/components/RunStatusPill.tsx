import { useTranslation } from 'react-i18next';

import { Pill } from '@/shared/components/Pill';
import type { PayrollRun } from '@/store/api';

export function RunStatusPill({ run: { status, paidCount, totals } }: { run: PayrollRun }) {
  const { t } = useTranslation('payroll');
  if (status === 'draft') return <Pill tone="warning" label={t('status.draft')} />;
  if (paidCount === 0) return <Pill tone="primary" icon="lock-closed" label={t('status.finalised')} />;
  if (paidCount === totals.slipCount)
    return <Pill tone="success" icon="checkmark" label={t('status.paid')} />;
  return <Pill tone="primary" label={t('runs.paidCount', { paid: paidCount, total: totals.slipCount })} />;
}
