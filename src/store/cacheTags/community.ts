import type { CacheTags } from './cacheTags';

export const communityCacheTags: CacheTags = {
  markAnnouncementRead: ['Notifications'],
  deleteAnnouncement: ['Notifications'],
  listBirthdays: ['Members'],
};
