import { getCurrentMonth, getLatest, getToday } from '@/shared/format/date';
import type { Language, Member, MemberInput, PayrollRules } from '@/store/api';

import type { CompanySetup } from '../hooks/useCompanySetup';
import { sumComponents } from '../salary';
import type { MemberValues, SalaryValues } from './schema';

/** Returns the start of the first month whose pay can still change, but no date before the current structure's. */
function getDefaultEffectiveFrom(rules: PayrollRules, currentEffectiveFrom: string): string {
  return getLatest(`${getCurrentMonth()}-01`, `${rules.firstOpenMonth}-01`, currentEffectiveFrom);
}

function createSalaryValues(rules: PayrollRules, member?: Member): SalaryValues {
  const salary = member?.salary;
  return {
    monthly: salary ? sumComponents(salary) : null,
    hasCustomSplit: Boolean(salary),
    basic: salary?.basic ?? null,
    hra: salary?.hra ?? null,
    special: salary?.special ?? null,
    otherAllowances: salary?.otherAllowances ?? null,
    monthlyTds: salary?.monthlyTds ?? null,
    // Until the owner has answered the payroll questions, `pfRegistered` is only the server's default.
    pfOptIn: salary?.pfOptIn ?? (rules.answered && rules.settings.pfRegistered),
    effectiveFrom: getDefaultEffectiveFrom(rules, salary?.effectiveFrom ?? ''),
  };
}

/** Returns the form's initial values for `member`, or for a new member who is invited in `language`. */
export function createMemberValues(setup: CompanySetup, language: Language, member?: Member): MemberValues {
  return {
    name: member?.name ?? '',
    mobile: member?.mobile ?? '',
    doj: member?.doj ?? getToday(),
    attendanceMode: member?.attendanceMode ?? 'punch',
    designation: member?.designation ?? '',
    department: member?.department ?? '',
    shiftId: member?.upcomingShift?.shiftId ?? member?.shiftId ?? setup.shifts.items[0]?.id ?? '',
    shiftEffectiveFrom: member?.upcomingShift?.effectiveFrom ?? '',
    officeId: member?.officeId ?? setup.offices.items[0]?.id ?? '',
    locationPolicy: member?.locationPolicy ?? 'assignedOffice',
    appRole: member?.appRole ?? 'employee',
    salary: createSalaryValues(setup.rules, member),
    paymentMode: member?.paymentMode ?? 'bank',
    bankAccount: member?.bankAccount ?? '',
    ifsc: member?.ifsc ?? '',
    upiId: member?.upiId ?? '',
    pan: member?.pan ?? '',
    uan: member?.uan ?? '',
    esiNo: member?.esiNo ?? '',
    notInEps: member?.notInEps ?? false,
    oldTaxRegime: member?.oldTaxRegime ?? false,
    email: member?.email ?? '',
    dob: member?.dob ?? '',
    gender: member?.gender ?? 'unspecified',
    relativeName: member?.relativeName ?? '',
    officialName: member?.officialName ?? '',
    language: member?.language ?? language,
  };
}

function pickChangedValues<Values extends object>(values: Values, initialValues: Values): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Returns the input for a new member, without the salary. */
export function toMemberInput({ salary, shiftEffectiveFrom, ...input }: MemberValues): MemberInput {
  return input;
}

/** Returns only the edited fields, without the salary, so that an update keeps other people's changes. */
export function toMemberChanges(values: MemberValues, initialValues: MemberValues): MemberInput {
  const changes = pickChangedValues(toMemberInput(values), toMemberInput(initialValues));
  const { shiftId, shiftEffectiveFrom } = values;
  const hasShiftChanged =
    shiftId !== initialValues.shiftId || shiftEffectiveFrom !== initialValues.shiftEffectiveFrom;
  return hasShiftChanged
    ? { ...changes, shiftId, shiftEffectiveFrom: shiftEffectiveFrom || undefined }
    : changes;
}

export function hasSalaryChanged(salary: SalaryValues, initialSalary: SalaryValues): boolean {
  return Boolean(salary.monthly) && Object.keys(pickChangedValues(salary, initialSalary)).length > 0;
}
