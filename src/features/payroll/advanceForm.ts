import type { TFunction } from 'i18next';

import { isWholeRupees } from '@/shared/format/money';
import { positiveMoney } from '@/shared/forms/schemas';

export function createRupeeSchema(t: TFunction<'payroll'>) {
  return positiveMoney.refine(isWholeRupees, t('wholeRupees'));
}

/** Says how long an instalment takes, once both amounts are typed. */
export function describeRepayment(
  t: TFunction<'payroll'>,
  balance: number | null,
  instalment: number | null,
): string | undefined {
  return balance && instalment
    ? t('advances.monthCount', { count: Math.ceil(balance / instalment) })
    : undefined;
}
