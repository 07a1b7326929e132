import type { PayrollRules } from '@/store/api';

import type { MemberValues } from './schema';

export const STEP_FIELDS = {
  basics: ['name', 'mobile', 'doj', 'attendanceMode'],
  work: [
    'designation',
    'department',
    'shiftId',
    'shiftEffectiveFrom',
    'officeId',
    'locationPolicy',
    'appRole',
  ],
  salary: ['salary'],
  bank: ['paymentMode', 'bankAccount', 'ifsc', 'upiId', 'pan', 'uan', 'esiNo', 'notInEps', 'oldTaxRegime'],
  personal: ['email', 'dob', 'gender', 'relativeName', 'officialName', 'language'],
} as const satisfies Record<string, readonly (keyof MemberValues)[]>;

export type FormStep = keyof typeof STEP_FIELDS;

export const FORM_STEPS = Object.keys(STEP_FIELDS) as FormStep[];

/** Reports whether the components of a salary matter, which they do only for PF and ESI. */
export function needsSalarySplit({ settings }: PayrollRules): boolean {
  return settings.pfRegistered || settings.esiRegistered;
}

/** Returns the first step that has one of `fieldPaths`, such as "ifsc" or "salary.basic". */
export function findStep(fieldPaths: string[]): FormStep | undefined {
  const fieldNames = fieldPaths.map((path) => path.split('.')[0]);
  return FORM_STEPS.find((step) => STEP_FIELDS[step].some((name) => fieldNames.includes(name)));
}
