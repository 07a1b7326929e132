import type { CacheTags } from './cacheTags';

export const importsCacheTags: CacheTags = { importMembers: ['Attendance', 'Birthdays'] };
