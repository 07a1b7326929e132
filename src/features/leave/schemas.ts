import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isValidDate } from '@/shared/format/date';
import { optionalText, requiredDate, requiredNumber } from '@/shared/forms/schemas';

export const MAX_REASON_LENGTH = 500;
const MAX_DAY_COUNT = 366;

/** A number of whole or half days, for a `NumberField`. */
export function createDayCountSchema(t: TFunction<'leave'>) {
  return requiredNumber(z.number().min(0).max(MAX_DAY_COUNT).multipleOf(0.5, t('wholeOrHalfDays')));
}

export function createRequestSchema(t: TFunction<'leave'>) {
  return z
    .object({
      memberId: z.string().min(1),
      typeId: z.string().min(1),
      from: requiredDate,
      to: z.string(),
      halfDay: z.boolean(),
      reason: optionalText(MAX_REASON_LENGTH),
    })
    .overwrite((values) => (values.halfDay ? { ...values, to: values.from } : values))
    .refine(({ to }) => isValidDate(to), { path: ['to'], params: { rule: 'date' } })
    .refine(({ from, to }) => !isValidDate(from) || to >= from, {
      path: ['to'],
      message: t('request.endsTooEarly'),
    });
}

export type RequestValues = z.infer<ReturnType<typeof createRequestSchema>>;
