import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { MemberInput, SalaryPreview } from '@/store/api';
import { createEmployee, createSetupStubs, EMPLOYEE_ID, MEMBER_COUNTS } from '@/testing/employeeFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createProblem, type StubRequest, type Stubs } from '@/testing/stubServer';

import EmployeeFormScreen from './EmployeeFormScreen';

const split = { basic: 2_000_000, hra: 800_000, special: 1_200_000, otherAllowances: 0 };
const preview: SalaryPreview = {
  month: '2026-06',
  gross: 4_000_000,
  pfEmployee: 180_000,
  esiEmployee: 0,
  professionalTax: 0,
  estimatedTds: 50_000,
  tds: 50_000,
  net: 3_770_000,
  companyCost: 4_180_000,
};
const baseStubs: Stubs = {
  ...createSetupStubs(),
  'GET /member-counts': MEMBER_COUNTS,
  'GET /members/:id': createEmployee(),
  'GET /salary-split': split,
  'POST /payroll/salary-previews': preview,
  'POST /members': createEmployee(),
  'PATCH /members/:id': createEmployee(),
};
const unregisteredStubs = createSetupStubs({ pfRegistered: false, esiRegistered: false });

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));
const fillField = async (label: RegExp, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function saveForm() {
  await pressButton('Save');
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
}

describe('adding an employee', () => {
  function renderForm(stubs: Stubs = {}) {
    const { server } = renderScreen(EmployeeFormScreen, { stubs: { ...baseStubs, ...stubs } });
    return { getInput: () => server.getRequests('POST /members')[0]?.body as MemberInput | undefined };
  }

  async function fillBasics() {
    await fillField(/^Name/, 'Ravi Kumar');
    await fillField(/^Mobile/, '+91 ९००००-00002');
    await fillField(/^Date of joining/, '03/04/2026');
  }

  test('the first step is enough, with the proposed split and TDS', async () => {
    const { getInput } = renderForm();
    await fillBasics();
    await fillField(/^Monthly salary/, '₹40,000');
    await saveForm();

    expect(getInput()).toMatchObject({
      name: 'Ravi Kumar',
      mobile: '9000000002',
      doj: '2026-04-03',
      salary: { ...split, monthlyTds: 50_000, pfOptIn: true, effectiveFrom: '2026-04-03' },
    });
    expect(screen.getByText('Ravi Kumar added and invited')).toBeOnTheScreen();
  });

  test('previews take-home pay', async () => {
    renderForm();
    await fillField(/^Monthly salary/, '40000');

    expect(await screen.findByText('₹37,700')).toBeOnTheScreen();
  });

  test('requires a mobile number for punching', async () => {
    const { getInput } = renderForm();
    await fillField(/^Name/, 'Ravi Kumar');
    await pressButton('Save');

    expect(await screen.findByText(/Enter a mobile number, or/)).toBeOnTheScreen();
    expect(getInput()).toBeUndefined();
  });

  test('needs neither mobile nor salary for manual attendance', async () => {
    const { getInput } = renderForm();
    await fillField(/^Name/, 'Ravi Kumar');
    fireEvent(screen.getByLabelText('Mark attendance for them'), 'valueChange', true);
    await saveForm();

    expect(getInput()).toMatchObject({ attendanceMode: 'manual', mobile: '' });
    expect(getInput()?.salary).toBeUndefined();
  });

  test('returns to the step of a field that the server refused', async () => {
    const fieldErrors = [{ field: 'mobile', code: 'DUPLICATE' } as const];
    renderForm({ 'POST /members': createProblem(422, 'VALIDATION_FAILED', { fieldErrors }) });
    await fillBasics();
    await pressButton('More details');
    await screen.findByText('Step 2 of 5');
    await pressButton('Save');

    expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Name/)).toHaveDisplayValue('Ravi Kumar');
  });

  test('a business without PF and ESI gets no split, UAN or ESI number', async () => {
    renderForm(unregisteredStubs);
    await fillBasics();
    await pressButton('More details');
    await pressButton('Next');

    expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^PAN/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^UAN|^ESI number/)).toBeNull();
  });

  test('says when the invite was not sent', async () => {
    renderForm({ 'POST /members': createEmployee({ inviteStatus: 'failed' }) });
    await fillBasics();
    await saveForm();

    expect(screen.getByText(/the invite did not go/)).toBeOnTheScreen();
  });
});

describe('editing an employee', () => {
  function renderForm(step: string, stubs: Stubs = {}) {
    const params = { memberId: EMPLOYEE_ID, step };
    const { server } = renderScreen(EmployeeFormScreen, { params, stubs: { ...baseStubs, ...stubs } });
    return { server, listInputs: () => server.getRequests('PATCH /members/:id').map(({ body }) => body) };
  }

  test('sends only the changed fields, with the version', async () => {
    const { listInputs } = renderForm('bank');
    await fillField(/^IFSC/, 'hdfc 0000123');
    await saveForm();

    expect(listInputs()).toEqual([{ ifsc: 'HDFC0000123', version: 3 }]);
  });

  test('explains an invalid identifier', async () => {
    renderForm('bank');
    await fillField(/^UAN/, '12345');
    await pressButton('Save');

    expect(await screen.findByText('A UAN has 12 digits')).toBeOnTheScreen();
  });

  test('a new monthly salary gets a new split from the chosen date', async () => {
    const { listInputs } = renderForm('salary');
    await fillField(/^Monthly salary/, '40000');
    await fillField(/^New salary starts on/, '01/07/2026');
    await saveForm();

    const salary = { ...split, monthlyTds: 50_000, pfOptIn: true, effectiveFrom: '2026-07-01' };
    expect(listInputs()).toEqual([{ salary, version: 3 }]);
  });

  test('an edited component changes the monthly salary and keeps the others', async () => {
    const { listInputs } = renderForm('salary');
    await fillField(/^HRA/, '12000');
    expect(screen.getByLabelText(/^Monthly salary/)).toHaveDisplayValue('32,000');
    await saveForm();

    expect(listInputs()).toMatchObject([{ salary: { basic: 2_000_000, hra: 1_200_000, special: 0 } }]);
  });

  test('a typed TDS replaces the estimate', async () => {
    const { listInputs } = renderForm('salary');
    await fillField(/^Monthly TDS/, '700');
    await fillField(/^Monthly salary/, '40000');
    await saveForm();

    expect(listInputs()).toMatchObject([{ salary: { monthlyTds: 70_000 } }]);
  });

  test('HR cannot change their own salary', async () => {
    renderScreen(EmployeeFormScreen, {
      role: 'hr',
      params: { memberId: MEMBER_ID, step: 'salary' },
      stubs: { ...baseStubs, 'GET /members/:id': createEmployee({ id: MEMBER_ID, appRole: 'hr' }) },
    });

    expect(await screen.findByText(/You cannot change your own salary/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Monthly salary/)).toBeNull();
  });

  test('HR cannot change their own shift or office', async () => {
    renderScreen(EmployeeFormScreen, {
      role: 'hr',
      params: { memberId: MEMBER_ID, step: 'work' },
      stubs: { ...baseStubs, 'GET /members/:id': createEmployee({ id: MEMBER_ID, appRole: 'hr' }) },
    });

    expect(await screen.findByRole('button', { name: /^Shift/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Office/ })).toBeDisabled();
  });

  describe('after another edit', () => {
    async function submitConflictingEdit() {
      const form = renderForm('basics');
      await fillField(/^Name/, 'Ravi K');
      const latest = createEmployee({ department: 'Store', version: 4 });
      form.server.setStubs({
        'GET /members/:id': latest,
        'PATCH /members/:id': ({ body }: StubRequest) =>
          (body as MemberInput).version === 4 ? latest : createProblem(409, 'EDIT_CONFLICT'),
      });
      await pressButton('Save');
      await screen.findByText(/Department: Store/);
      return form;
    }

    test('saves on top of it once confirmed', async () => {
      const { listInputs } = await submitConflictingEdit();
      await pressButton('Save my changes');
      await screen.findByText(PREVIOUS_SCREEN_TEXT);

      expect(listInputs().at(-1)).toEqual({ name: 'Ravi K', version: 4 });
    });

    test('keeps the input and saves nothing when cancelled', async () => {
      const { listInputs } = await submitConflictingEdit();
      await pressButton('Cancel');

      expect(await screen.findByText(/Someone else has just changed this/)).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Name/)).toHaveDisplayValue('Ravi K');
      expect(listInputs()).toHaveLength(1);
    });
  });
});
