import { ALL_ROLES, MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    SendFeedback: undefined;
    FeedbackInbox: undefined;
  }
}

export const feedbackRoutes: RouteDefinitions = {
  SendFeedback: {
    path: 'send-feedback',
    roles: ALL_ROLES,
    presentation: 'modal',
    load: () => import('./screens/SendFeedbackScreen'),
  },
  FeedbackInbox: {
    path: 'feedback',
    roles: MANAGER_ROLES,
    load: () => import('./screens/FeedbackInboxScreen'),
  },
};
