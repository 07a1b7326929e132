import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PayrollFix, ReviewGroup, ReviewItem, ReviewKind } from '@/store/api';
import type { TestOptions } from '@/testing/createTestStore';
import { createPayrollRun, createRunSlip } from '@/testing/payrollFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import PayrollRunScreen from './PayrollRunScreen';

const RAVI: ReviewItem = { memberId: 'ravi', memberName: 'Ravi Kumar', payslipId: 'slip-1' };

function stubReview(...groups: ReviewGroup[]): Stubs {
  return { 'GET /payroll/runs/:id/review': { outdated: false, groups } };
}

function renderRun(stubs: Stubs = {}, options: TestOptions = {}) {
  return renderScreen(PayrollRunScreen, {
    ...options,
    params: { runId: 'run-1' },
    stubs: {
      'GET /payroll/runs/:id': createPayrollRun({ previousNet: 2_870_000 }),
      'GET /payroll/runs/:id/payslips': createPage([createRunSlip()]),
      'POST /payroll/runs/:id/:action': {},
      'DELETE /payroll/runs/:id': null,
      ...stubReview(),
      ...stubs,
    },
  });
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

describe('a draft', () => {
  test('shows the change from last month, and that a clean month needs nothing', async () => {
    renderRun();

    expect(await screen.findByText('−₹1,000 from May')).toBeOnTheScreen();
    expect(await screen.findByText('Nothing needs your attention this month.')).toBeOnTheScreen();
  });

  test('PF is switched on for a whole group in one tap', async () => {
    const items = [RAVI, { memberId: 'meena', memberName: 'Meena Iyer' }];
    const enrolment = 'POST /payroll/runs/:id/pf-enrolment';
    const { server } = renderRun({ ...stubReview({ kind: 'notInPf', items }), [enrolment]: {} });

    await pressButton('Deduct PF for these 2');

    expect(server.getRequests(enrolment)).toHaveLength(1);
  });

  test('a row opens its editor', async () => {
    const { navigate } = renderRun();

    fireEvent.press(await screen.findByText('Gross ₹30,000 · Deductions ₹2,300'));

    expect(navigate).toHaveBeenCalledWith('PayrollRow', { payslipId: 'slip-1' });
  });

  test("HR's own row opens the slip instead", async () => {
    const ownSlips = createPage([createRunSlip({ memberId: MEMBER_ID })]);
    const { navigate } = renderRun({ 'GET /payroll/runs/:id/payslips': ownSlips }, { role: 'hr' });

    fireEvent.press(await screen.findByText('Ravi Kumar'));

    expect(navigate).toHaveBeenCalledWith('Payslip', { payslipId: 'slip-1' });
  });

  test("breaks down the employer's costs", async () => {
    renderRun();

    fireEvent.press(await screen.findByText('Cost breakdown'));

    expect(screen.getByText('Pension (EPS)')).toBeOnTheScreen();
    expect(screen.getByText('₹1,250')).toBeOnTheScreen();
    expect(screen.queryByText('Employer’s ESI')).toBeNull();
  });

  test('is regenerated once when it is outdated', async () => {
    const { server } = renderRun({ 'GET /payroll/runs/:id/review': { outdated: true, groups: [] } });

    await screen.findByText('Draft updated with the latest details');

    expect(await screen.findByRole('button', { name: 'Regenerate draft' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finalise' })).toBeDisabled();
    expect(server.getRequests('POST /payroll/runs/:id/regeneration')).toHaveLength(1);
  });

  test('is discarded after confirmation', async () => {
    const { server } = renderRun();

    await pressButton('More options');
    fireEvent.press(screen.getByText('Discard draft'));
    await pressButton('Discard draft');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /payroll/runs/:id')).toHaveLength(1);
  });

  test('that cannot be loaded offers a retry', async () => {
    renderRun({ 'GET /payroll/runs/:id': createProblem(500, 'INTERNAL') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the review list', () => {
  const date = '2026-06-07';

  test.each<[string, ReviewKind, Partial<ReviewItem>, Partial<PayrollFix>]>([
    ['Pay 0 days', 'noWork', { amount: 400_000 }, { action: 'payNoDays', reason: 'No work this month' }],
    [
      'Mark absent',
      'shortDay',
      { date, count: 20 },
      { action: 'markAbsent', date, reason: 'Worked under an hour' },
    ],
    [
      'Swap with absence on 2 Jun',
      'offDayWork',
      { date, swapDate: '2026-06-02' },
      { action: 'swapDay', date, reason: 'Day off swapped with a working day' },
    ],
    ['Add ₹1,000', 'offDayWork', { date, amount: 100_000 }, { action: 'payExtraDay', date }],
    ['Deduct ₹8,125 a month', 'tdsEstimate', { amount: 812_500 }, { action: 'updateTds' }],
    ['Deduct now', 'previousMonthDifference', { amount: -100_000 }, { action: 'acceptDifference' }],
    ['Pay as arrear', 'previousMonthDifference', { amount: 100_000 }, { action: 'acceptDifference' }],
    ['Already settled', 'previousMonthDifference', { amount: 100_000 }, { action: 'dismissDifference' }],
  ])('"%s" fixes %s in one tap', async (label, kind, item, expected) => {
    const { server } = renderRun(stubReview({ kind, items: [{ ...RAVI, ...item }] }));

    await pressButton(`${label}: Ravi Kumar`);

    await screen.findByText('Done. The draft is updated.');
    expect(server.getRequests('POST /payroll/runs/:id/fixes')[0]?.body).toEqual({
      memberId: 'ravi',
      ...expected,
    });
  });

  test.each<[string, ReviewKind, unknown[]]>([
    ['Leave waiting for a decision', 'pendingLeave', ['Approvals']],
    ['Flagged punches', 'unreviewedFlags', ['AttendanceDay', { date, memberId: 'kiran' }]],
    ['UAN missing', 'missingUan', ['EmployeeForm', { memberId: 'kiran', step: 'bank' }]],
  ])('an item of "%s" opens its fix', async (title, kind, expected) => {
    const { navigate } = renderRun(
      stubReview({ kind, items: [{ memberId: 'kiran', memberName: 'Kiran', date, count: 1 }] }),
    );

    fireEvent.press(await screen.findByText(title));
    fireEvent.press(screen.getByText('Kiran'));

    expect(navigate).toHaveBeenCalledWith(...expected);
  });

  test('reveals a long group in steps', async () => {
    const items = ['A', 'B', 'C', 'D', 'E'].map((id) => ({ memberId: id, memberName: `Member ${id}` }));
    renderRun(stubReview({ kind: 'noSalary', items }));

    await pressButton('Show 2 more');

    expect(screen.getByText('Member E')).toBeOnTheScreen();
  });

  test('offers HR no fix for their own pay', async () => {
    renderRun(stubReview({ kind: 'noWork', items: [{ ...RAVI, memberId: MEMBER_ID }] }), { role: 'hr' });

    expect(await screen.findByText('Only the owner can change your own pay.')).toBeOnTheScreen();
    expect(screen.queryByText('Pay 0 days')).toBeNull();
  });
});

describe('finalising', () => {
  test('names everyone paid for untracked days, and sends the reviewed total', async () => {
    const items = [
      { ...RAVI, count: 10 },
      { memberId: 'gopal', memberName: 'Gopal Das', count: 25 },
      { memberId: 'meena', memberName: 'Meena Iyer', count: 10 },
    ];
    const { server } = renderRun(stubReview({ kind: 'untrackedDays', items }));

    await pressButton('Finalise');
    expect(screen.getByText('25 days: Gopal Das 10 days: Ravi Kumar, Meena Iyer')).toBeOnTheScreen();
    await pressButton('Finalise and publish slips');

    await screen.findByText('Payroll finalised. Slips are published.');
    expect(server.getRequests('POST /payroll/runs/:id/finalise')[0]?.params).toEqual({
      reviewedNet: 2_770_000,
    });
  });

  test('opens unanswered rules first for the owner', async () => {
    const { navigate } = renderRun(stubReview({ kind: 'rulesUnanswered', items: [] }));

    await pressButton('Finalise');

    expect(navigate).toHaveBeenCalledWith('PayrollRules');
    expect(screen.queryByText('Finalise and publish slips')).toBeNull();
  });

  test('does not wait for unanswered rules for HR', async () => {
    renderRun(stubReview({ kind: 'rulesUnanswered', items: [] }), { role: 'hr' });

    await pressButton('Finalise');

    expect(screen.getByText('Finalise and publish slips')).toBeOnTheScreen();
  });

  test('is blocked by a negative net, which its row shows', async () => {
    renderRun({
      'GET /payroll/runs/:id': createPayrollRun({}, { negativeNetCount: 1 }),
      'GET /payroll/runs/:id/payslips': createPage([createRunSlip({ net: -100 })]),
    });

    expect(await screen.findByText('Net below ₹0')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Finalise', busy: false })).toBeDisabled();
  });

  test('says when the figures changed meanwhile', async () => {
    renderRun({ 'POST /payroll/runs/:id/:action': createProblem(409, 'DRAFT_OUTDATED') });

    await pressButton('Finalise');
    await pressButton('Finalise and publish slips');

    expect(await screen.findByText(/The figures changed while you were reviewing/)).toBeOnTheScreen();
  });
});

describe('a finalised run', () => {
  const finalisedStubs = {
    'GET /payroll/runs/:id': createPayrollRun({ status: 'finalised' }),
    'GET /payroll/runs/:id/payslips': createPage([createRunSlip({ status: 'finalised' })]),
  };

  test('offers no edit', async () => {
    const { navigate } = renderRun(finalisedStubs);

    fireEvent.press(await screen.findByText('Ravi Kumar'));

    expect(navigate).not.toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: /^Finalise$|More options/ })).toBeNull();
  });

  test('marks one slip as paid', async () => {
    const { server } = renderRun(finalisedStubs);

    fireEvent.press(await screen.findByText('Ravi Kumar'));
    fireEvent.press(screen.getByText('Mark as paid'));

    await screen.findByText('Marked as paid');
    expect(server.getRequests('POST /payroll/runs/:id/payments')[0]?.body).toEqual({
      paid: true,
      payslipIds: ['slip-1'],
    });
  });

  test('marks all slips as paid after confirmation', async () => {
    const { server } = renderRun(finalisedStubs);

    await pressButton('Mark all as paid');
    await pressButton('Mark as paid');

    await screen.findByText('Marked as paid');
    expect(server.getRequests('POST /payroll/runs/:id/payments')[0]?.body).toEqual({ paid: true });
  });
});
