import { screen, userEvent } from '@testing-library/react-native';

import type { AppRole } from '@/store/api';
import { renderComponent } from '@/testing/render';

import type { PlanState } from '../planAppearance';
import { PlanBanner } from './PlanBanner';

function renderBanner(role: AppRole, planStatus: PlanState['planStatus'], planDaysLeft?: number) {
  return renderComponent(
    <PlanBanner plan={{ planStatus, planDaysLeft, planEndsAt: '2026-06-15T04:30:00Z' }} />,
    { role },
  );
}

test('the owner opens the plan from the trial countdown', async () => {
  const { navigate } = renderBanner('owner', 'trial', 14);

  await userEvent.press(screen.getByText('Free trial ends in 14 days'));

  expect(navigate).toHaveBeenCalledWith('Plan');
});

test('HR sees the countdown without a link', () => {
  renderBanner('hr', 'trial', 0);

  expect(screen.getByText('Free trial ends today')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('an employee sees no countdown', () => {
  renderBanner('employee', 'trial', 2);

  expect(screen.queryByText(/ends/)).not.toBeOnTheScreen();
});

test.each([
  [8, 0],
  [7, 1],
])('a plan with %i days left has %i warnings', (daysLeft, expectedCount) => {
  renderBanner('owner', 'active', daysLeft);

  expect(screen.queryAllByText(/Plan ends/)).toHaveLength(expectedCount);
});

test.each(['owner', 'hr', 'employee'] as const)('the %s is told that the company is read-only', (role) => {
  renderBanner(role, 'expired');

  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
});
