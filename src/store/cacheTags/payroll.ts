import type { CacheTags } from './cacheTags';

export const payrollCacheTags: CacheTags = {};
