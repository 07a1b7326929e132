import type { CacheTags } from './cacheTags';

export const attendanceCacheTags: CacheTags = {};
