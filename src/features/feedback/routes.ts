import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    SendFeedback: undefined;
    FeedbackInbox: undefined;
  }
}

export const feedbackRoutes: RouteDefinitions = {};
