import { ALL_ROLES, MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Announcements: undefined;
    AnnouncementDetail: { announcementId: string };
    AnnouncementForm: { announcementId?: string } | undefined;
  }
}

export const announcementsRoutes: RouteDefinitions = {
  Announcements: {
    path: 'announcements',
    roles: ALL_ROLES,
    load: () => import('./screens/AnnouncementsScreen'),
  },
  AnnouncementDetail: {
    path: 'announcements/:announcementId',
    roles: ALL_ROLES,
    load: () => import('./screens/AnnouncementDetailScreen'),
  },
  AnnouncementForm: {
    path: 'write-announcement',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/AnnouncementFormScreen'),
  },
};
