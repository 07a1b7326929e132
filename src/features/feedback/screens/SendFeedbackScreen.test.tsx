import { fireEvent, screen } from '@testing-library/react-native';

import { createFeedback } from '@/testing/communityFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';

import SendFeedbackScreen from './SendFeedbackScreen';

const renderForm = () =>
  renderScreen(SendFeedbackScreen, { role: 'employee', stubs: { 'POST /feedback': createFeedback() } });

test('sends a rating alone, with the member’s name', async () => {
  const { server } = renderForm();
  expect(screen.getByText('The owner and HR will see this with your name.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: '5 out of 5, Excellent' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /feedback')[0]?.body).toEqual({ rating: 5, text: '', anonymous: false });
});

test('sends anonymously', async () => {
  const { server } = renderForm();

  fireEvent.press(screen.getByRole('radio', { name: '2 out of 5, Not good' }));
  fireEvent.changeText(screen.getByLabelText('Tell us more'), 'The fan is broken.');
  fireEvent.press(screen.getByText('Send without my name'));
  fireEvent.press(screen.getByRole('button', { name: 'Send anonymously' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /feedback')[0]?.body).toEqual({
    rating: 2,
    text: 'The fan is broken.',
    anonymous: true,
  });
});

test('asks for a rating', async () => {
  renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
});
