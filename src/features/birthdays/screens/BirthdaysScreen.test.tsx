import { screen } from '@testing-library/react-native';

import type { Birthday } from '@/store/api';
import { createBirthday } from '@/testing/communityFixtures';
import { renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

import BirthdaysScreen from './BirthdaysScreen';

const renderList = (birthdays: Birthday[]) =>
  renderScreen(BirthdaysScreen, { stubs: { 'GET /birthdays': createPage(birthdays) } });

test('lists upcoming birthdays', async () => {
  renderList([createBirthday({ daysUntil: 1 })]);

  expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
});

test('explains an empty list', async () => {
  renderList([]);

  expect(await screen.findByText('No birthdays in the next 30 days')).toBeOnTheScreen();
});

test('is not empty when the only birthday is the member’s own', async () => {
  renderList([createBirthday({ memberId: MEMBER_ID, name: 'Asha' })]);

  expect(await screen.findByText('Happy birthday, Asha!')).toBeOnTheScreen();
  expect(screen.queryByText('No birthdays in the next 30 days')).toBeNull();
});
