import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsRoutes: RouteDefinitions = {};
