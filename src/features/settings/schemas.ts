import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  createIdentifierSchema,
  optionalDate,
  optionalText,
  PAN_PATTERN,
  requiredDate,
  requiredNumber,
  requiredText,
  requiredTime,
} from '@/shared/forms/schemas';

import { parseCoordinates } from './coordinates';

type Translate = TFunction<'settings'>;

export const RADIUS_M = { min: 50, max: 500, default: 100 };

/** The fields that Company setup and Company settings share. */
export function createCompanySchema(t: Translate) {
  return z.object({
    name: requiredText(100),
    state: requiredText(5),
    payrollDay: requiredNumber(
      z.int().min(1, t('company.payrollDayRange')).max(28, t('company.payrollDayRange')),
    ),
    pan: createIdentifierSchema(PAN_PATTERN, t('company.invalidPan')),
    tan: createIdentifierSchema(/^[A-Z]{4}\d{5}[A-Z]$/, t('company.invalidTan')),
  });
}

export type CompanyValues = z.input<ReturnType<typeof createCompanySchema>>;

export function createCompanySettingsSchema(t: Translate) {
  return createCompanySchema(t).extend({
    address: optionalText(300),
    allowUnlocatedPunch: z.boolean(),
    leaveYear: z.enum(['calendar', 'financial']),
    locale: z.enum(['en', 'hi']),
  });
}

/** Outputs an `OfficeInput`. The form holds the pin as the text of its coordinates. */
export function createOfficeSchema(t: Translate) {
  const radiusMessage = t('office.radiusRange', { min: RADIUS_M.min, max: RADIUS_M.max });
  const location = z.string().transform((text, context) => {
    const coordinates = parseCoordinates(text);
    if (coordinates) return coordinates;
    context.addIssue(t(text.trim() === '' ? 'office.locationRequired' : 'office.invalidLocation'));
    return z.NEVER;
  });
  return z
    .object({
      name: requiredText(100),
      location,
      radiusM: requiredNumber(z.int().min(RADIUS_M.min, radiusMessage).max(RADIUS_M.max, radiusMessage)),
    })
    .transform(({ location: coordinates, ...office }) => ({ ...office, ...coordinates }));
}

export type OfficeValues = z.input<ReturnType<typeof createOfficeSchema>>;

export function createShiftSchema(t: Translate) {
  return z
    .object({
      name: requiredText(100),
      start: requiredTime,
      end: requiredTime,
      graceMin: requiredNumber(z.int().min(0).max(60)),
      weekOffs: z.array(z.number()).max(6, t('shift.needsWorkingDay')),
      effectiveFrom: optionalDate,
    })
    .refine(({ start, end }) => start !== end, { path: ['end'], message: t('shift.sameTimes') });
}

export const holidaySchema = z.object({ name: requiredText(100), date: requiredDate });
