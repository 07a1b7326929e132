import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Announcements: undefined;
    AnnouncementDetail: { announcementId: string };
    AnnouncementForm: { announcementId?: string } | undefined;
  }
}

export const announcementsRoutes: RouteDefinitions = {};
