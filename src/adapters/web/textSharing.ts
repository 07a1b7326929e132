import type { TextSharing } from '../textSharing';
import { canShare, openShareSheet } from './openShareSheet';

export const textSharing: TextSharing = {
  async shareText(text) {
    if (canShare({ text })) return openShareSheet({ text });
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
