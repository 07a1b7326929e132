import { ALL_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsRoutes: RouteDefinitions = {
  Notifications: {
    path: 'notifications',
    roles: ALL_ROLES,
    load: () => import('./screens/NotificationsScreen'),
  },
  NotificationSettings: {
    path: 'settings/notifications',
    roles: ALL_ROLES,
    load: () => import('./screens/NotificationSettingsScreen'),
  },
};
