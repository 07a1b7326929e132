import { fireEvent, screen } from '@testing-library/react-native';

import type { Feedback, FeedbackSummary } from '@/store/api';
import { createFeedback } from '@/testing/communityFixtures';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stub, type StubRequest } from '@/testing/stubServer';

import FeedbackInboxScreen from './FeedbackInboxScreen';

const SUMMARY: FeedbackSummary = {
  totalCount: 3,
  unreviewedCount: 1,
  averageRating: 13 / 3,
  ratingCounts: [0, 0, 0, 2, 1],
};

function renderInbox(items: Feedback[], summary: Stub = SUMMARY) {
  return renderScreen(FeedbackInboxScreen, {
    stubs: {
      'GET /feedback/summary': summary,
      'GET /feedback': ({ params }: StubRequest) =>
        createPage(items.filter((item) => item.reviewed === params.reviewed)),
      'PATCH /feedback/:id': ({ body }: StubRequest) =>
        (items[0] = createFeedback(body as Partial<Feedback>)),
    },
  });
}

test('shows the average and the distribution', async () => {
  renderInbox([createFeedback()]);

  expect(await screen.findByText('4.3')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '4 out of 5: 2 responses' })).toHaveAccessibilityValue({
    now: 67,
  });
});

test('names the sender unless the feedback is anonymous', async () => {
  renderInbox([
    createFeedback(),
    createFeedback({ id: 'named', anonymous: false, memberName: 'Ravi Kumar' }),
  ]);

  expect(await screen.findByText('Ravi Kumar')).toBeOnTheScreen();
  expect(screen.getByText('Anonymous')).toBeOnTheScreen();
});

test('moves feedback to the reviewed list', async () => {
  renderInbox([createFeedback()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark reviewed' }));
  await screen.findByText('You have reviewed everything');
  fireEvent.press(screen.getByRole('radio', { name: /^Reviewed/ }));

  expect(await screen.findByText('The fan is broken.')).toBeOnTheScreen();
});

test('shows no average without feedback', async () => {
  renderInbox([], { totalCount: 0, unreviewedCount: 0, averageRating: 0, ratingCounts: [0, 0, 0, 0, 0] });

  expect(await screen.findByText('No feedback yet')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test('offers a retry when the summary fails', async () => {
  renderInbox([createFeedback()], createProblem(500, 'INTERNAL'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
