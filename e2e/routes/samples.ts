import type { Page } from '@playwright/test';

import type english from '@/shared/i18n/locales/en';
import type { RouteName } from '@/shared/navigation/routes';
import type { AppRole } from '@/store/api.generated';

import { createMobile } from '../support/apiClient';
import { ensureRunId, getFirstId, type SampleCompany } from './sampleCompany';

export interface RouteSample {
  /** Distinguishes the samples of one route. */
  variant?: string;
  /** Null is signed out. */
  role: AppRole | null;
  params?: Record<string, string>;
  /** Looks up params in the demo company. A sample that needs its records has no empty state. */
  loadParams?: (company: SampleCompany) => Promise<Record<string, string>>;
  /** Reaches what a URL cannot, so the sample has no loading or error state. `texts` are in the page's language. */
  interact?: (page: Page, texts: typeof english) => Promise<void>;
}

// These periods precede DEMO_TIME.
export const WORKED_DATE = '2026-09-16';
const FINALISED_MONTH = '2026-07';
const DRAFT_MONTH = '2026-08';

const asOwner: RouteSample = { role: 'owner' };
const asHr: RouteSample = { role: 'hr' };
const asEmployee: RouteSample = { role: 'employee' };

const loadMemberId = async ({ employee }: SampleCompany) => ({ memberId: employee.member.id });

const createRunSample = (month: string): RouteSample => ({
  ...asOwner,
  loadParams: async ({ owner }) => ({ runId: await ensureRunId(owner, month) }),
});

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

export const ROUTE_SAMPLES: Record<RouteName, RouteSample[]> = {
  Welcome: [{ role: null }],
  Code: [
    {
      role: null,
      async interact(page, { auth }) {
        await page.getByLabel(auth.welcome.address).fill(createMobile());
        await pressButton(page, auth.welcome.sendCode);
        await page.getByLabel(auth.code.label).waitFor();
      },
    },
  ],
  CompanyChooser: [asOwner],
  CompanySetup: [asOwner],

  Home: [
    { ...asOwner, variant: 'owner' },
    { ...asHr, variant: 'hr' },
    { ...asEmployee, variant: 'employee' },
  ],
  Announcements: [asOwner],
  AnnouncementDetail: [
    {
      ...asOwner,
      loadParams: async ({ owner }) => ({ announcementId: await getFirstId(owner, '/announcements') }),
    },
  ],
  AnnouncementForm: [asOwner],
  Birthdays: [asEmployee],
  Notifications: [asOwner],
  NotificationSettings: [asEmployee],

  Team: [asOwner],
  Employees: [asOwner],
  EmployeeDetail: ['profile', 'attendance', 'leave', 'slips', 'documents'].map((tab) => ({
    ...asOwner,
    variant: tab,
    params: { tab },
    loadParams: loadMemberId,
  })),
  EmployeeForm: [
    { ...asOwner, variant: 'new' },
    {
      ...asOwner,
      variant: 'invalid',
      async interact(page, { common }) {
        await pressButton(page, common.actions.save);
        await page.getByText(common.validation.required).first().waitFor();
      },
    },
    ...['work', 'salary', 'bank'].map((step) => ({
      ...asOwner,
      variant: step,
      params: { step },
      loadParams: loadMemberId,
    })),
  ],
  EmployeeImport: [asOwner],
  MyProfile: [asEmployee],

  MyAttendance: [asEmployee],
  AttendanceDay: [
    { ...asEmployee, variant: 'own', params: { date: WORKED_DATE } },
    {
      ...asHr,
      variant: 'correction',
      params: { date: WORKED_DATE },
      loadParams: loadMemberId,
      interact: (page, { attendance }) => pressButton(page, attendance.correction.open),
    },
  ],
  CorrectionRequest: [{ ...asEmployee, params: { date: WORKED_DATE } }],
  TeamAttendance: [asHr],
  MarkTeam: [asHr],

  MyLeave: [asEmployee],
  LeaveApply: [asEmployee],
  LeaveRecord: [asHr],
  LeaveStatement: [
    { ...asEmployee, loadParams: async ({ owner }) => ({ typeId: await getFirstId(owner, '/leave/types') }) },
  ],
  LeaveTypes: [asOwner],
  LeaveTypeForm: [asOwner],
  TeamCalendar: [asHr],
  Approvals: [asOwner],

  PayrollRuns: [asOwner],
  PayrollRun: [
    { ...createRunSample(DRAFT_MONTH), variant: 'draft' },
    {
      ...createRunSample(DRAFT_MONTH),
      variant: 'confirmation',
      interact: (page, { payroll }) => pressButton(page, payroll.finalise.action),
    },
    { ...createRunSample(FINALISED_MONTH), variant: 'finalised' },
  ],
  PayrollRow: [
    {
      ...asOwner,
      loadParams: async ({ owner }) => ({
        payslipId: await getFirstId(owner, `/payroll/runs/${await ensureRunId(owner, DRAFT_MONTH)}/payslips`),
      }),
    },
  ],
  PayrollRules: [asOwner],
  PayrollRates: [asOwner],
  OpeningFigures: [asOwner],
  Advances: [asOwner],
  AdvanceForm: [asOwner],
  MySalary: [asEmployee],
  Payslip: [
    {
      ...asEmployee,
      loadParams: async ({ employee }) => ({ payslipId: await getFirstId(employee, '/payslips') }),
    },
  ],

  More: [
    { ...asOwner, variant: 'owner' },
    { ...asEmployee, variant: 'employee' },
  ],
  Appearance: [asEmployee],
  CompanySettings: [asOwner],
  Offices: [asOwner],
  OfficeForm: [asOwner],
  Shifts: [asOwner],
  ShiftForm: [asOwner],
  Holidays: [
    { ...asOwner, variant: 'list' },
    {
      ...asOwner,
      variant: 'calendar',
      async interact(page, { settings, common }) {
        await pressButton(page, settings.holiday.add);
        await pressButton(page, common.form.openCalendar);
        await page.getByRole('dialog', { name: settings.holiday.date }).waitFor();
      },
    },
  ],
  SendFeedback: [asEmployee],
  FeedbackInbox: [asOwner],

  Plan: [asOwner],
  AuditLog: [asOwner],
  CompanyExport: [asOwner],
  DeleteCompany: [asOwner],
  DeletionRequest: [asEmployee],
};
