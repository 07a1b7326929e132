import type { CacheTags } from './cacheTags';

export const homeCacheTags: CacheTags = {};
