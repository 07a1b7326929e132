import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppRole } from '@/store/api';
import { createAnnouncement } from '@/testing/communityFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createProblem, type Stub } from '@/testing/stubServer';

import AnnouncementDetailScreen from './AnnouncementDetailScreen';

const renderDetail = (announcement: Stub, role: AppRole = 'employee') =>
  renderScreen(AnnouncementDetailScreen, {
    role,
    params: { announcementId: 'announcement-1' },
    stubs: {
      'GET /announcements/:id': announcement,
      'PATCH /announcements/:id': announcement,
      'DELETE /announcements/:id': null,
      'PUT /announcements/:id/read': null,
    },
  });

async function chooseAction(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Edit, pin or delete' }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('marks an unread announcement as read', async () => {
  const { server } = renderDetail(createAnnouncement({ read: false }));

  await waitFor(() => expect(server.getRequests('PUT /announcements/announcement-1/read')).toHaveLength(1));
});

test('shares the text with the company name', async () => {
  const { adapters } = renderDetail(createAnnouncement());

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(adapters.textSharing.shareText).toHaveBeenCalledWith(
    'Diwali bonus\n\nIt is paid on Friday.\n\n– Verma Stores',
  );
});

test('gives an employee no menu', async () => {
  renderDetail(createAnnouncement());
  await screen.findByText('It is paid on Friday.');

  expect(screen.queryByRole('button', { name: 'Edit, pin or delete' })).toBeNull();
});

test('tells a manager how many have seen it', async () => {
  renderDetail(createAnnouncement({ readCount: 12 }), 'hr');

  expect(await screen.findByText('Seen by 12 people')).toBeOnTheScreen();
});

test('pins the announcement', async () => {
  const { server } = renderDetail(createAnnouncement(), 'hr');

  await chooseAction('Pin to the top');

  expect(await screen.findByText('Pinned to the top')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /announcements/:id')[0]?.body).toEqual({ pinned: true });
});

test('deletes after a confirmation and goes back', async () => {
  const { server } = renderDetail(createAnnouncement(), 'hr');

  await chooseAction('Delete');
  await screen.findByText('Delete this announcement?');
  expect(server.getRequests('DELETE /announcements/:id')).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(server.getRequests('DELETE /announcements/:id')).toHaveLength(1);
});

test('says when the announcement was removed', async () => {
  renderDetail(createProblem(404, 'NOT_FOUND'));

  expect(await screen.findByText('This announcement was removed')).toBeOnTheScreen();
});
