import type { Member, MemberCounts, PayrollRules, PayrollSettings, SalaryStructure } from '@/store/api';

import { COMPANY_ID, createMember } from './sessionFixtures';
import { createPage, type Stubs } from './stubServer';

export const EMPLOYEE_ID = 'member-2';

export function createSalaryStructure(overrides: Partial<SalaryStructure> = {}): SalaryStructure {
  return {
    id: 'salary-1',
    memberId: EMPLOYEE_ID,
    basic: 2_000_000,
    hra: 1_000_000,
    special: 0,
    otherAllowances: 0,
    monthlyTds: 0,
    pfOptIn: true,
    effectiveFrom: '2026-04-01',
    ...overrides,
  };
}

/** A member other than the one that tests are signed in as. */
export function createEmployee(overrides: Partial<Member> = {}): Member {
  return createMember({
    id: EMPLOYEE_ID,
    name: 'Ravi Kumar',
    mobile: '9000000002',
    department: 'Sales',
    designation: 'Cashier',
    bankAccount: '001234567890',
    salary: createSalaryStructure(),
    version: 3,
    ...overrides,
  });
}

export const MEMBER_COUNTS: MemberCounts = {
  total: 3,
  appRoles: [{ value: 'employee', count: 3 }],
  departments: [{ value: 'Sales', count: 2 }],
  statuses: [
    { value: 'active', count: 2 },
    { value: 'invited', count: 1 },
  ],
};

type Registrations = Pick<PayrollSettings, 'pfRegistered' | 'esiRegistered'>;

/** Stubs the offices, the shifts and the parts of the payroll rules that the member screens read. */
export function createSetupStubs(
  settings: Registrations = { pfRegistered: true, esiRegistered: true },
): Stubs {
  const shift = { companyId: COMPANY_ID, graceMin: 10, weekOffs: [0], effectiveFrom: null };
  const rules = { answered: true, firstOpenMonth: '2026-04' } satisfies Partial<PayrollRules>;
  return {
    'GET /offices': createPage([
      { id: 'office-1', companyId: COMPANY_ID, name: 'Main shop', lat: 0, lng: 0, radiusM: 100 },
    ]),
    'GET /shifts': createPage([
      { ...shift, id: 'shift-1', name: 'General', start: '09:30', end: '18:30' },
      { ...shift, id: 'shift-2', name: 'Night', start: '22:00', end: '06:00' },
    ]),
    'GET /payroll/rules': { ...rules, settings },
  };
}
