import { Share } from 'react-native';

import type { TextSharing } from '../textSharing';

export const textSharing: TextSharing = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
};
