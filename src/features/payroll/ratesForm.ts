import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isWholeRupees } from '@/shared/format/money';
import { requiredMoney, requiredNumber } from '@/shared/forms/schemas';
import type { AppForm } from '@/shared/forms/useAppForm';
import type { PayrollSettings, PayrollSettingsInput, RuleSet } from '@/store/api';

export const MAX_SLAB_COUNT = 20;

const MAX_PERCENT = 50;
const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10_000;

// Going through whole basis points keeps 0.0075 from being shown as 0.7499999.
const toPercent = (rate: number) => Math.round(rate * BASIS_POINTS_PER_UNIT) / BASIS_POINTS_PER_PERCENT;
const toRate = (percent: number) => Math.round(percent * BASIS_POINTS_PER_PERCENT) / BASIS_POINTS_PER_UNIT;

export function createRatesSchema(t: TFunction<'payroll'>) {
  const rate = requiredNumber(
    z.number().min(0).max(MAX_PERCENT).multipleOf(0.01, t('rates.twoDecimals')),
  ).transform(toRate);
  const tax = requiredMoney.refine(isWholeRupees, t('wholeRupees'));
  const slabs = z.array(z.object({ upTo: requiredMoney, amount: tax })).superRefine((bounded, context) => {
    bounded.forEach(({ upTo }, index) => {
      const previous = bounded[index - 1];
      if (previous && upTo <= previous.upTo) {
        context.addIssue({ code: 'custom', path: [index, 'upTo'], message: t('slabs.ascending') });
      }
    });
  });

  return z.object({
    effectiveMonth: z.string(),
    ruleSet: z.custom<RuleSet>(),
    halfDayIsHalfPay: z.boolean(),
    specialIsExcluded: z.boolean(),
    pfRegistered: z.boolean(),
    pfRate: rate,
    pfWageCap: requiredMoney,
    esiRegistered: z.boolean(),
    esiEmpRate: rate,
    esiErRate: rate,
    esiGrossLimit: requiredMoney,
    professionalTaxEnabled: z.boolean(),
    // `slabs` holds those with an upper bound, and `topAmount` is the tax above the last of them.
    table: z.discriminatedUnion('isCustomised', [
      z.object({
        isCustomised: z.literal(false),
        slabs: z.custom<z.input<typeof slabs>>(),
        topAmount: z.custom<number | null>(),
      }),
      z.object({ isCustomised: z.literal(true), slabs, topAmount: tax }),
    ]),
  });
}

type RatesSchema = ReturnType<typeof createRatesSchema>;
export type RatesForm = AppForm<z.input<RatesSchema>, z.output<RatesSchema>>;

export function getRatesDefaults(
  { professionalTax, ...settings }: PayrollSettings,
  effectiveMonth: string,
): z.input<RatesSchema> {
  return {
    ...settings,
    effectiveMonth,
    pfRate: toPercent(settings.pfRate),
    esiEmpRate: toPercent(settings.esiEmpRate),
    esiErRate: toPercent(settings.esiErRate),
    table: {
      isCustomised: professionalTax.customised,
      slabs: professionalTax.slabs.slice(0, -1).map(({ upTo = null, amount }) => ({ upTo, amount })),
      topAmount: professionalTax.slabs.at(-1)?.amount ?? null,
    },
  };
}

export function toSettingsInput({ table, ...values }: z.output<RatesSchema>): PayrollSettingsInput {
  return {
    ...values,
    professionalTaxSlabs: table.isCustomised ? [...table.slabs, { amount: table.topAmount }] : [],
  };
}
