import type { CacheTags } from './cacheTags';

export const opsCacheTags: CacheTags = {};
