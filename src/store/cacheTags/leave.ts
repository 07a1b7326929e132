import type { CacheTags } from './cacheTags';

export const leaveCacheTags: CacheTags = {};
