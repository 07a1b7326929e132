import { fireEvent, screen } from '@testing-library/react-native';

import { createAnnouncement } from '@/testing/communityFixtures';
import type { TestOptions } from '@/testing/createTestStore';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stub } from '@/testing/stubServer';

import AnnouncementsScreen from './AnnouncementsScreen';

const renderList = (list: Stub, options: TestOptions = {}) =>
  renderScreen(AnnouncementsScreen, { stubs: { 'GET /announcements': list }, ...options });

test('marks pinned and unread announcements', async () => {
  renderList(
    createPage([createAnnouncement({ pinned: true, read: false }), createAnnouncement({ id: 'other' })]),
  );

  expect(await screen.findByText('Pinned · Meena Iyer · 09/06/2026')).toBeOnTheScreen();
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('opens an announcement', async () => {
  const { navigate } = renderList(createPage([createAnnouncement()]));

  fireEvent.press(await screen.findByText('Diwali bonus'));

  expect(navigate).toHaveBeenCalledWith('AnnouncementDetail', { announcementId: 'announcement-1' });
});

test('offers a manager to post', async () => {
  const { navigate } = renderList(createPage([]), { role: 'hr' });
  await screen.findByText('No announcements yet');

  fireEvent.press(screen.getByRole('button', { name: 'New announcement' }));

  expect(navigate).toHaveBeenCalledWith('AnnouncementForm');
});

test('does not offer an employee to post', async () => {
  renderList(createPage([]), { role: 'employee', language: 'hi' });

  expect(await screen.findByText('आपकी कंपनी की खबरें यहाँ दिखेंगी।')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'नई सूचना' })).toBeNull();
});

test('shows a failure as an error and not as an empty list', async () => {
  renderList(createProblem(500, 'INTERNAL'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No announcements yet')).toBeNull();
});
