import type { TFunction } from 'i18next';
import { z } from 'zod';

import { listDatesInMonth } from '@/shared/format/date';
import {
  optionalText,
  positiveMoney,
  requiredMoney,
  requiredNumber,
  requiredText,
} from '@/shared/forms/schemas';
import type { AppForm } from '@/shared/forms/useAppForm';
import type { AdditionKind, Payslip, PayslipOverride, PayslipUpdate } from '@/store/api';

export const MAX_LABEL_LENGTH = 60;
export const MAX_LINE_COUNT = 20;
export const MAX_REASON_LENGTH = 200;

/** A field behind a switch is checked only while the switch is on. */
export function createRowSchema(t: TFunction<'payroll'>, month: string) {
  const dayCount = listDatesInMonth(month).length;
  const payableDays = z.number().min(0).max(dayCount).multipleOf(0.5, t('row.halfDaysOnly'));

  return z.object({
    additions: z.array(
      z.object({
        kind: z.custom<AdditionKind>(),
        label: optionalText(MAX_LABEL_LENGTH),
        amount: positiveMoney,
        date: z.string().optional(),
      }),
    ),
    otherDeductions: z.array(z.object({ label: requiredText(MAX_LABEL_LENGTH), amount: positiveMoney })),
    days: z.discriminatedUnion('isOverridden', [
      z.object({ isOverridden: z.literal(false), count: z.custom<number | null>(), reason: z.string() }),
      z.object({
        isOverridden: z.literal(true),
        count: requiredNumber(payableDays),
        reason: requiredText(MAX_REASON_LENGTH),
      }),
    ]),
    tds: z.discriminatedUnion('isOverridden', [
      z.object({ isOverridden: z.literal(false), amount: z.custom<number | null>() }),
      z.object({ isOverridden: z.literal(true), amount: requiredMoney }),
    ]),
    skipAdvance: z.boolean(),
    keepsDifference: z.boolean(),
  });
}

type RowSchema = ReturnType<typeof createRowSchema>;
export type RowForm = AppForm<z.input<RowSchema>, z.output<RowSchema>>;

export function getRowDefaults(slip: Payslip): z.input<RowSchema> {
  return {
    additions: slip.additions.filter(({ kind }) => kind !== 'previousMonth'),
    otherDeductions: slip.otherDeductions
      .filter(({ kind }) => kind === 'oneOff')
      .map(({ label, amount }) => ({ label, amount })),
    days: { isOverridden: slip.overrideReason !== '', count: slip.payableDays, reason: slip.overrideReason },
    tds: { isOverridden: slip.tdsOverridden, amount: slip.tds },
    skipAdvance: slip.advanceSkipped,
    keepsDifference: true,
  };
}

export function toPayslipUpdate(values: z.output<RowSchema>, slip: Payslip): PayslipUpdate {
  const { additions, otherDeductions, days, tds, skipAdvance, keepsDifference } = values;
  const reset: PayslipOverride[] = [];
  if (!days.isOverridden) reset.push('payableDays');
  if (!tds.isOverridden) reset.push('tds');
  if (!keepsDifference) reset.push('previousMonth');

  return {
    additions,
    otherDeductions,
    reset,
    ...(days.isOverridden && { payableDays: days.count, overrideReason: days.reason }),
    ...(tds.isOverridden && { tds: tds.amount }),
    // Sending it unchanged would also skip a second advance that was not skipped.
    ...(skipAdvance !== slip.advanceSkipped && { skipAdvance }),
  };
}
