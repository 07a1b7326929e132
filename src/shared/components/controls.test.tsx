import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { expirePlan } from '@/testing/dashboardFixtures';
import { renderComponent } from '@/testing/render';

import { Button } from './Button';
import { DateSwitcher } from './DateSwitcher';
import { Donut } from './Donut';
import { FilterChips } from './FilterChips';
import { MonthSwitcher } from './MonthSwitcher';
import { ProgressBar, SplitBar } from './ProgressBar';
import { Screen } from './Screen';
import { SegmentedControl } from './SegmentedControl';
import { TabStrip } from './TabStrip';

const options = [
  { value: 'all', label: 'All' },
  { value: 'late', label: 'Late' },
];

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" loading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['FilterChips', FilterChips<string>, 'radio'],
  ['SegmentedControl', SegmentedControl<string>, 'radio'],
  ['TabStrip', TabStrip<string>, 'tab'],
] as const)('%s reports the pressed option', async (_name, Control, role) => {
  const onChange = jest.fn();
  renderComponent(<Control label="Status" options={options} value="all" onChange={onChange} />);
  await userEvent.press(screen.getByRole(role, { name: 'Late' }));

  expect(onChange).toHaveBeenCalledWith('late');
});

test('MonthSwitcher stops at its maximum', () => {
  renderComponent(<MonthSwitcher month="2027-01" max="2027-01" onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('MonthSwitcher picks a month of another year', async () => {
  const onChange = jest.fn();
  renderComponent(<MonthSwitcher month="2027-01" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'January 2027' }));
  await userEvent.press(screen.getByRole('button', { name: 'Previous year' }));
  await userEvent.press(screen.getByRole('button', { name: 'March 2026' }));

  expect(onChange).toHaveBeenCalledWith('2026-03');
});

test('DateSwitcher steps back across a year end', async () => {
  const onChange = jest.fn();
  renderComponent(<DateSwitcher date="2027-01-01" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Previous day' }));

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test.each([
  [1.4, 100],
  [NaN, 0],
])('ProgressBar shows a progress of %d as %d percent', (progress, now) => {
  renderComponent(<ProgressBar label="Worked" progress={progress} />);

  expect(screen.getByLabelText('Worked')).toHaveAccessibilityValue({ now });
});

test.each([
  ['SplitBar', SplitBar],
  ['Donut', Donut],
])('%s is described by its label', (_name, Chart) => {
  const segments = [
    { value: 3, tone: 'success' },
    { value: 0, tone: 'danger' },
  ] as const;
  renderComponent(<Chart label="3 present" segments={segments} />);

  expect(screen.getByRole('img', { name: '3 present' })).toBeOnTheScreen();
});

test('a button ignores presses until the promise of the previous one settles', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderComponent(<Button label="Approve" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the floating button is hidden once the plan has expired', async () => {
  const { store } = renderComponent(
    <Screen floatingAction={{ label: 'Add', onPress: jest.fn() }}>{null}</Screen>,
  );
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expirePlan(store);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Add' })).toBeNull());
});
