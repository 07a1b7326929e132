import type { CacheTags } from './cacheTags';

export const filesCacheTags: CacheTags = {
  // Completing a profile can bring a member into a file.
  getPayrollExports: ['Members'],
};
