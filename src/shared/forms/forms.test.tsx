import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { createApiError } from '@/store/apiError';
import { expirePlan } from '@/testing/dashboardFixtures';
import { PREVIOUS_SCREEN_TEXT, renderComponent } from '@/testing/render';

import { DateField } from './DateField';
import { FormScreen } from './FormScreen';
import { MoneyField, NumberField } from './NumberField';
import {
  optionalDate,
  optionalMobile,
  optionalMoney,
  optionalTime,
  requiredNumber,
  requiredText,
} from './schemas';
import { TextField } from './TextField';
import { TimeField } from './TimeField';
import { useAppForm } from './useAppForm';

const schema = z.object({
  name: requiredText(10),
  mobile: optionalMobile,
  amount: optionalMoney,
  count: requiredNumber(z.int().max(28)),
  date: optionalDate,
  time: optionalTime,
});

function SampleForm({ save }: { save: (values: z.output<typeof schema>) => Promise<unknown> }) {
  const navigation = useNavigation();
  const form = useAppForm({
    schema,
    defaultValues: { name: 'Asha', mobile: '', amount: null, count: 1, date: '', time: '' },
    onSubmit: async (values) => {
      await save(values);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Sample">
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="mobile" label="Mobile" kind="mobile" />
      <MoneyField control={form.control} name="amount" label="Amount" />
      <NumberField control={form.control} name="count" label="Count" />
      <DateField control={form.control} name="date" label="Date" />
      <TimeField control={form.control} name="time" label="Time" />
    </FormScreen>
  );
}

function renderForm(save = jest.fn().mockResolvedValue(undefined)) {
  renderComponent(<SampleForm save={save} />);
  return save;
}

const fillField = (label: string, text: string) => userEvent.paste(screen.getByLabelText(label), text);
const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

test.each([
  ['Name', ' Ravi ', { name: 'Ravi' }],
  ['Mobile', '+91 98765 43210', { mobile: '9876543210' }],
  ['Amount', '₹1,20,000', { amount: 12_000_000 }],
  ['Count', '१२', { count: 12 }],
  ['Date', '26012027', { date: '2027-01-26' }],
  ['Time', '18:30', { time: '18:30' }],
])('submits %s typed as %j in its parsed form', async (label, text, expected) => {
  const save = renderForm();
  await fillField(label, text);
  await pressButton('Save');

  await waitFor(() => expect(save).toHaveBeenCalledWith(expect.objectContaining(expected)));
});

test.each([
  ['Name', '  ', 'This is required'],
  ['Name', 'Asha Rani Verma', 'Use at most 10 characters'],
  ['Mobile', '98765', 'Enter a 10-digit mobile number'],
  ['Amount', '12k', 'Enter an amount up to ₹10 crore'],
  ['Count', '', 'This is required'],
  ['Count', 'ten', 'Enter a number'],
  ['Count', '1.5', 'Enter a whole number'],
  ['Count', '29', 'Enter 28 or less'],
  ['Date', '31/02/2027', 'Enter a date as DD/MM/YYYY'],
  ['Time', '25:00', 'Enter a time like 9:30'],
])('refuses %s typed as %j and keeps the text', async (label, text, message) => {
  const save = renderForm();
  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(save).not.toHaveBeenCalled();
});

test('inserts the slashes of a date as it is typed', async () => {
  renderForm();
  await userEvent.type(screen.getByLabelText('Date'), '26012');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('26/01/2');
});

test('groups an amount on blur', async () => {
  renderForm();
  await userEvent.type(screen.getByLabelText('Amount'), '120000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,20,000');
});

test('PM moves a typed time to the afternoon', async () => {
  const save = renderForm();
  await userEvent.type(screen.getByLabelText('Time'), '630');
  await userEvent.press(screen.getByRole('radio', { name: 'PM' }));
  await pressButton('Save');

  await waitFor(() => expect(save).toHaveBeenCalledWith(expect.objectContaining({ time: '18:30' })));
});

test('typing a time digit by digit keeps the chosen period', async () => {
  const save = renderForm();
  await userEvent.type(screen.getByLabelText('Time'), '130');
  await pressButton('Save');

  await waitFor(() => expect(save).toHaveBeenCalledWith(expect.objectContaining({ time: '01:30' })));
});

test('the return key focuses the next input', () => {
  renderForm();
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('a second press does not submit again', async () => {
  const save = renderForm(jest.fn(() => new Promise(() => {})));
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(button).toBeBusy());
  expect(save).toHaveBeenCalledTimes(1);
});

test("shows the server's field error", async () => {
  const fieldErrors = [{ field: 'name', code: 'DUPLICATE' as const }];
  renderForm(jest.fn().mockRejectedValue(createApiError('VALIDATION_FAILED', { status: 422, fieldErrors })));
  await pressButton('Save');

  expect(await screen.findByText('Please check the fields marked in red.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('aria-invalid', true);
});

test('keeps the input when there is no connection', async () => {
  renderForm(jest.fn().mockRejectedValue(createApiError('NETWORK_ERROR')));
  await fillField('Name', 'Ravi');
  await pressButton('Save');

  expect(await screen.findByText(/Not sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
});

test('leaves without a prompt after saving', async () => {
  renderForm();
  await fillField('Name', 'Ravi');
  await pressButton('Save');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('Keep editing stays on a changed form', async () => {
  renderForm();
  await fillField('Name', 'Ravi');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
});

test('Discard leaves a changed form', async () => {
  renderForm();
  await fillField('Name', 'Ravi');
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('cannot be submitted once the plan has expired, and says so', async () => {
  expirePlan(renderComponent(<SampleForm save={jest.fn()} />).store);

  expect(await screen.findByText(/Nothing can be saved until the owner renews/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
