import type { CacheTags } from './cacheTags';

export const peopleCacheTags: CacheTags = {};
