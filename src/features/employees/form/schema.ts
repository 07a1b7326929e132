import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getToday, isValidDate } from '@/shared/format/date';
import {
  createIdentifierSchema,
  optionalDate,
  optionalEmail,
  optionalMobile,
  optionalMoney,
  optionalText,
  PAN_PATTERN,
  requiredDate,
  requiredText,
} from '@/shared/forms/schemas';
import type { Member } from '@/store/api';

const salarySchema = z.object({
  monthly: optionalMoney,
  /** While false, the components are ignored and the server's proposal for `monthly` applies. */
  hasCustomSplit: z.boolean(),
  basic: optionalMoney,
  hra: optionalMoney,
  special: optionalMoney,
  otherAllowances: optionalMoney,
  /** Null applies the server's estimate. */
  monthlyTds: optionalMoney,
  pfOptIn: z.boolean(),
  effectiveFrom: requiredDate,
});

export type SalaryValues = z.output<typeof salarySchema>;

/** `member` is the record being edited, or undefined for a new one. */
export function createMemberSchema(t: TFunction<'employees'>, member?: Member) {
  return z
    .object({
      name: requiredText(100),
      mobile: optionalMobile,
      doj: requiredDate,
      attendanceMode: z.enum(['punch', 'manual']),
      designation: optionalText(100),
      department: optionalText(100),
      shiftId: z.string(),
      shiftEffectiveFrom: optionalDate,
      officeId: z.string(),
      locationPolicy: z.enum(['assignedOffice', 'anyOffice', 'anywhere']),
      appRole: z.enum(['employee', 'hr', 'owner']),
      salary: salarySchema.refine(({ monthly }) => Boolean(monthly) || !member?.salary, {
        path: ['monthly'],
        params: { rule: 'positiveAmount' },
      }),
      paymentMode: z.enum(['bank', 'upi', 'cash']),
      bankAccount: createIdentifierSchema(/^\d{9,18}$/, t('form.invalid.bankAccount')),
      ifsc: createIdentifierSchema(/^[A-Z]{4}0[A-Z\d]{6}$/, t('form.invalid.ifsc')),
      upiId: optionalText(100).regex(/^([^@]+@[^@]+)?$/, t('form.invalid.upiId')),
      pan: createIdentifierSchema(PAN_PATTERN, t('form.invalid.pan')),
      uan: createIdentifierSchema(/^\d{12}$/, t('form.invalid.uan')),
      esiNo: createIdentifierSchema(/^\d{10}$/, t('form.invalid.esiNo')),
      notInEps: z.boolean(),
      oldTaxRegime: z.boolean(),
      email: optionalEmail,
      dob: optionalDate.refine((dob) => !isValidDate(dob) || dob < getToday(), t('form.invalid.dob')),
      gender: z.enum(['unspecified', 'female', 'male', 'other']),
      relativeName: optionalText(100),
      officialName: optionalText(85),
      language: z.enum(['en', 'hi']),
    })
    .refine(
      ({ mobile, attendanceMode, appRole }) =>
        mobile !== '' || attendanceMode === 'manual' || appRole === 'owner',
      { path: ['mobile'], message: t('form.mobileRequired') },
    );
}

export type MemberValues = z.output<ReturnType<typeof createMemberSchema>>;
