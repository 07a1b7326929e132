import type { Advance, PayrollRules, PayrollRun, PayrollSettings, PayrollTotals, Payslip } from '@/store/api';

import { COMPANY_ID } from './sessionFixtures';

export function createPayrollRun(
  overrides: Partial<PayrollRun> = {},
  totals: Partial<PayrollTotals> = {},
): PayrollRun {
  return {
    id: 'run-1',
    companyId: COMPANY_ID,
    month: '2026-06',
    status: 'draft',
    previousNet: null,
    paidCount: 0,
    createdAt: '2026-07-01T04:30:00Z',
    finalisedAt: null,
    totals: {
      slipCount: 1,
      negativeNetCount: 0,
      gross: 3_000_000,
      arrears: 0,
      pfEmployee: 180_000,
      esiEmployee: 0,
      professionalTax: 0,
      tds: 50_000,
      deductions: 230_000,
      net: 2_770_000,
      eps: 125_000,
      employerEpf: 55_000,
      edli: 7_500,
      pfAdminCharge: 50_000,
      esiEmployer: 0,
      companyCost: 3_237_500,
      ...totals,
    },
    ...overrides,
  };
}

export function createRunSlip(overrides: Partial<Payslip> = {}): Payslip {
  return {
    id: 'slip-1',
    runId: 'run-1',
    memberId: 'ravi',
    memberName: 'Ravi Kumar',
    designation: 'Cashier',
    month: '2026-06',
    status: 'draft',
    employedDays: 30,
    payableDays: 30,
    overrideReason: '',
    gross: 3_000_000,
    additions: [],
    arrears: 0,
    pfEmployee: 180_000,
    pfEmployer: 180_000,
    esiEmployee: 0,
    esiEmployer: 0,
    tds: 50_000,
    tdsOverridden: false,
    otherDeductions: [],
    deductions: 230_000,
    net: 2_770_000,
    advanceBalance: 0,
    advanceSkipped: false,
    paymentMode: 'bank',
    paidOn: null,
    ...overrides,
  };
}

export function createPayrollSettings(overrides: Partial<PayrollSettings> = {}): PayrollSettings {
  return {
    companyId: COMPANY_ID,
    effectiveMonth: '2026-06',
    ruleSet: 'basicPay',
    pfRegistered: true,
    esiRegistered: true,
    professionalTaxEnabled: false,
    halfDayIsHalfPay: false,
    specialIsExcluded: false,
    pfRate: 0.12,
    pfWageCap: 1_500_000,
    esiEmpRate: 0.0075,
    esiErRate: 0.0325,
    esiGrossLimit: 2_100_000,
    professionalTax: {
      basis: 'month',
      customised: false,
      deductionMonths: [],
      slabs: [{ upTo: 2_499_900, amount: 0 }, { amount: 20_000 }],
    },
    ...overrides,
  };
}

export function createPayrollRules(overrides: Partial<PayrollRules> = {}): PayrollRules {
  return {
    settings: createPayrollSettings(),
    answered: true,
    firstOpenMonth: '2026-07',
    stateLeviesProfessionalTax: true,
    defaultPfWageCaps: { basicPay: 1_500_000, labourCode: 2_500_000 },
    ...overrides,
  };
}

export function createAdvance(overrides: Partial<Advance> = {}): Advance {
  return {
    id: 'advance-1',
    memberId: 'ravi',
    memberName: 'Ravi Kumar',
    amount: 1_000_000,
    instalment: 200_000,
    recovered: 400_000,
    balance: 600_000,
    givenOn: '2026-04-10',
    firstMonth: '2026-04',
    nextMonth: '2026-06',
    skippedMonths: [],
    note: 'School fees',
    closedOn: null,
    ...overrides,
  };
}
