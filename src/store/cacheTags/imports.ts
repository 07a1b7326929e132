import type { CacheTags } from './cacheTags';

export const importsCacheTags: CacheTags = {};
