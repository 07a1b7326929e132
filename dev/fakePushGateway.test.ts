import { FakeNotifications } from '@/testing/fakeNotifications';

import { FakePushGateway } from './fakePushGateway';

test('records a message and shows it as a local notification', async () => {
  const notifications = new FakeNotifications();
  const gateway = new FakePushGateway(notifications);

  await gateway.send(['member-1'], 'Title', 'Body');

  expect(gateway.messages).toEqual([{ memberIds: ['member-1'], title: 'Title', body: 'Body' }]);
  expect(notifications.displayed).toMatchObject([{ title: 'Title', body: 'Body' }]);
});
