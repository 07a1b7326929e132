import type { CacheTags } from './cacheTags';

export const communityCacheTags: CacheTags = {};
