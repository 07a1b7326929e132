import type { AppRole, Member, Membership, Session } from '@/store/api';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';
export const COMPANY_ID = '00000000-0000-4000-8000-0000000000c1';

/** With no overrides, the member that tests are signed in as. */
export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: MEMBER_ID,
    companyId: COMPANY_ID,
    name: 'Asha Verma',
    appRole: 'employee',
    status: 'active',
    mobile: '9876543210',
    email: '',
    language: 'en',
    dob: null,
    hideBirthday: false,
    gender: 'female',
    relativeName: '',
    officialName: '',
    notes: '',
    doj: '2026-04-01',
    lastWorkingDay: null,
    periods: [],
    department: '',
    designation: '',
    shiftId: 'shift-1',
    officeId: 'office-1',
    attendanceMode: 'punch',
    locationPolicy: 'assignedOffice',
    paymentMode: 'bank',
    bankAccount: '',
    ifsc: '',
    upiId: '',
    pan: '',
    uan: '',
    esiNo: '',
    notInEps: false,
    oldTaxRegime: false,
    inviteStatus: 'sent',
    version: 1,
    ...overrides,
  };
}

export function createMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    companyId: COMPANY_ID,
    companyName: 'Verma Stores',
    memberId: MEMBER_ID,
    appRole: 'employee',
    active: true,
    ...overrides,
  };
}

export function createSession(appRole: AppRole, overrides: Partial<Session> = {}): Session {
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    member: createMember({ appRole }),
    memberships: [createMembership({ appRole })],
    ...overrides,
  };
}
