import { Share } from 'react-native';

import { textSharing } from './textSharing';

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('reports %s as %s', async (action, expected) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await textSharing.shareText('Join us')).toBe(expected);
  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});
