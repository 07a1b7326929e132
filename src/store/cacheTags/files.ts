import type { CacheTags } from './cacheTags';

export const filesCacheTags: CacheTags = {};
