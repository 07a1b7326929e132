import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isValidDate } from '@/shared/format/date';
import { countCharacters, normalizeIdentifier, parseEmail, parseMobile } from '@/shared/format/parse';

// The web app's Content-Security-Policy forbids the `new Function` with which zod compiles schemas.
z.config({ jitless: true });

const MAX_PAISE = 10_000_000_000;

const rules = ['required', 'amount', 'positiveAmount', 'date', 'time', 'mobile', 'email'] as const;

/** Marks a refinement so that `createErrorMap` translates it as `validation.<rule>`. */
function describeRule(rule: (typeof rules)[number]) {
  return { params: { rule } };
}

/** Translates zod's issues. A message that a schema sets itself takes precedence. */
export function createErrorMap(t: TFunction<'common'>): z.core.$ZodErrorMap {
  return (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '')
      return t('validation.required');
    switch (issue.code) {
      case 'custom':
        return t(`validation.${rules.find((rule) => rule === issue.params?.rule) ?? 'invalid'}`);
      case 'invalid_type':
        return t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.number');
      case 'too_big':
        return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
          maximum: issue.maximum,
        });
      case 'too_small':
        if (issue.origin === 'number') return t('validation.tooSmall', { minimum: issue.minimum });
        return t(issue.origin === 'array' ? 'validation.required' : 'validation.invalid');
      default:
        return t('validation.invalid');
    }
  };
}

/** `maxLength` counts code points, as the server does. zod's `max` would count an emoji twice. */
export function optionalText(maxLength: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      if (countCharacters(text) > maxLength)
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength });
    });
}

export function requiredText(maxLength: number) {
  return optionalText(maxLength).min(1);
}

/** For a `NumberField`, whose value is null while empty. Example: `requiredNumber(z.int().min(1).max(28))`. */
export function requiredNumber(schema: z.ZodNumber = z.number()) {
  return z.custom<number | null>().pipe(schema);
}

/** For a `MoneyField`: paise, or null while empty. */
export const optionalMoney = z.custom<number | null>(
  (paise) => paise === null || (typeof paise === 'number' && paise <= MAX_PAISE),
  describeRule('amount'),
);

export const requiredMoney = optionalMoney.pipe(z.number());

export const positiveMoney = requiredMoney.refine((paise) => paise > 0, describeRule('positiveAmount'));

/** For a `DateField`: "YYYY-MM-DD", or "" while empty. */
export const optionalDate = z
  .string()
  .refine((date) => date === '' || isValidDate(date), describeRule('date'));

export const requiredDate = optionalDate.min(1);

/** For a `TimeField`: "HH:mm", or "" while empty. */
export const optionalTime = z
  .string()
  .refine((time) => /^(([01]\d|2[0-3]):[0-5]\d)?$/.test(time), describeRule('time'));

export const requiredTime = optionalTime.min(1);

/** Accepts a number as people type it and outputs its ten digits, or "" when empty. */
export const optionalMobile = z
  .string()
  .trim()
  .refine((text) => text === '' || parseMobile(text) !== null, describeRule('mobile'))
  .overwrite((text) => parseMobile(text) ?? text);

export const optionalEmail = optionalText(254)
  .toLowerCase()
  .refine((text) => text === '' || parseEmail(text) !== null, describeRule('email'));

export const PAN_PATTERN = /^[A-Z]{5}\d{4}[A-Z]$/;

/** For an optional PAN, IFSC or similar code: normalizes the typed text, then matches it with `pattern`. */
export function createIdentifierSchema(pattern: RegExp, message: string) {
  return z
    .string()
    .overwrite(normalizeIdentifier)
    .refine((identifier) => identifier === '' || pattern.test(identifier), message);
}
