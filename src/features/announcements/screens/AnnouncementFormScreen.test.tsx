import { fireEvent, screen } from '@testing-library/react-native';

import { createAnnouncement } from '@/testing/communityFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createProblem, type Stub } from '@/testing/stubServer';

import AnnouncementFormScreen from './AnnouncementFormScreen';

function postMessage(body: string, response: Stub = createAnnouncement()) {
  const context = renderScreen(AnnouncementFormScreen, { stubs: { 'POST /announcements': response } });
  fireEvent.changeText(screen.getByLabelText('Title'), ' Holiday ');
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  fireEvent.press(screen.getByRole('button', { name: 'Post to everyone' }));
  return context;
}

test('posts 2,000 code points, as the server counts them', async () => {
  const body = 'क🎉'.repeat(1000);
  const { server } = postMessage(body);
  expect(screen.getByText('2000/2000')).toBeOnTheScreen();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);

  expect(server.getRequests('POST /announcements')[0]?.body).toEqual({
    title: 'Holiday',
    body,
    pinned: false,
  });
});

test('refuses a longer message', async () => {
  const { server } = postMessage('क'.repeat(2001));

  expect(await screen.findByText('Use at most 2000 characters')).toBeOnTheScreen();
  expect(server.getRequests('POST /announcements')).toHaveLength(0);
});

test('keeps the text when posting fails', async () => {
  postMessage('Closed on Monday', createProblem(500, 'INTERNAL'));

  await screen.findByText(/went wrong/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Closed on Monday');
});

test('edits an existing announcement', async () => {
  const announcement = createAnnouncement({ pinned: true });
  const { server } = renderScreen(AnnouncementFormScreen, {
    params: { announcementId: announcement.id },
    stubs: { 'GET /announcements/:id': announcement, 'PATCH /announcements/:id': announcement },
  });

  fireEvent.changeText(await screen.findByLabelText('Message'), 'It is paid on Monday.');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('PATCH /announcements/announcement-1')[0]?.body).toEqual({
    title: 'Diwali bonus',
    body: 'It is paid on Monday.',
    pinned: true,
  });
});
