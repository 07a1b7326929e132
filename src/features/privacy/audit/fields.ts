import type { AuditChange, AuditField } from '@/store/api';

export type ValueFormat =
  | 'text'
  | 'boolean'
  | 'option'
  | 'money'
  | 'rate'
  | 'date'
  | 'month'
  | 'time'
  | 'days'
  | 'duration'
  | 'distance'
  | 'weekdays';

/** Fields are shown in this order. */
export const FIELD_FORMATS: Record<AuditField, ValueFormat> = {
  name: 'text',
  title: 'text',
  count: 'text',
  date: 'date',
  month: 'month',
  effectiveMonth: 'month',
  effectiveFrom: 'date',
  from: 'date',
  to: 'date',
  year: 'text',
  financialYear: 'text',
  status: 'option',
  workedMin: 'duration',
  flagged: 'boolean',
  halfDay: 'boolean',
  kind: 'option',
  days: 'days',
  reason: 'text',
  state: 'option',
  address: 'text',
  pan: 'text',
  tan: 'text',
  payrollDay: 'text',
  locale: 'option',
  allowUnlocatedPunch: 'boolean',
  leaveYear: 'option',
  lat: 'text',
  lng: 'text',
  radiusM: 'distance',
  start: 'time',
  end: 'time',
  graceMin: 'duration',
  weekOffs: 'weekdays',
  appRole: 'option',
  mobile: 'text',
  email: 'text',
  language: 'option',
  dob: 'text',
  gender: 'option',
  relativeName: 'text',
  officialName: 'text',
  notes: 'text',
  doj: 'date',
  department: 'text',
  designation: 'text',
  officeId: 'text',
  shiftId: 'text',
  attendanceMode: 'option',
  locationPolicy: 'option',
  paymentMode: 'option',
  bankAccount: 'text',
  ifsc: 'text',
  upiId: 'text',
  uan: 'text',
  esiNo: 'text',
  notInEps: 'boolean',
  oldTaxRegime: 'boolean',
  lastWorkingDay: 'date',
  rejoiningDate: 'date',
  basic: 'money',
  hra: 'money',
  special: 'money',
  otherAllowances: 'money',
  monthlyTds: 'money',
  pfOptIn: 'boolean',
  paid: 'boolean',
  unlimited: 'boolean',
  annualQuota: 'days',
  accrual: 'option',
  prorateForJoiners: 'boolean',
  carryForwardLimit: 'days',
  slipCount: 'text',
  net: 'money',
  payableDays: 'days',
  overrideReason: 'text',
  arrears: 'money',
  pay: 'money',
  tds: 'money',
  deductions: 'money',
  dismissedDifference: 'money',
  ruleSet: 'option',
  pfRegistered: 'boolean',
  esiRegistered: 'boolean',
  professionalTaxEnabled: 'boolean',
  professionalTaxCustomised: 'boolean',
  halfDayIsHalfPay: 'boolean',
  specialIsExcluded: 'boolean',
  pfRate: 'rate',
  pfWageCap: 'money',
  esiGrossLimit: 'money',
  esiEmpRate: 'rate',
  esiErRate: 'rate',
  amount: 'money',
  instalment: 'money',
  advanceBalance: 'money',
  skippedMonthCount: 'text',
  exportType: 'option',
  planId: 'option',
  planEndsOn: 'date',
};

const FIELD_ORDER = Object.keys(FIELD_FORMATS);

/** These say what an entry is about, so they are shown also when they did not change. */
const CONTEXT_FIELDS: readonly AuditField[] = ['date', 'month', 'effectiveMonth', 'effectiveFrom'];

export function sortChanges(changes: readonly AuditChange[]): AuditChange[] {
  return [...changes].sort(
    (left, right) => FIELD_ORDER.indexOf(left.field) - FIELD_ORDER.indexOf(right.field),
  );
}

/** Reports whether the field's value was replaced by another. */
export function isReplacement({ before, after }: AuditChange): boolean {
  return before !== undefined && after !== undefined && before !== after;
}

/** The server sends this on both sides of a value that changed but is not recorded. */
export function isRedacted({ after }: AuditChange): boolean {
  return after === '•••';
}

/** Reports whether the change belongs in an entry's summary. */
export function isNotable(change: AuditChange): boolean {
  return change.before !== change.after || isRedacted(change) || CONTEXT_FIELDS.includes(change.field);
}
