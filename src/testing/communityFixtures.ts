import type { Announcement, Birthday, Feedback, Notification } from '@/store/api';

import { COMPANY_ID } from './sessionFixtures';

export function createAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: 'announcement-1',
    companyId: COMPANY_ID,
    title: 'Diwali bonus',
    body: 'It is paid on Friday.',
    pinned: false,
    authorId: 'member-2',
    authorName: 'Meena Iyer',
    createdAt: '2026-06-09T04:00:00Z',
    edited: false,
    read: true,
    ...overrides,
  };
}

export function createBirthday(overrides: Partial<Birthday> = {}): Birthday {
  return {
    memberId: 'member-2',
    name: 'Ravi Kumar',
    designation: 'Cashier',
    date: '2026-06-09',
    daysUntil: 0,
    wished: false,
    wisherNames: [],
    ...overrides,
  };
}

export function createFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    id: 'feedback-1',
    companyId: COMPANY_ID,
    anonymous: true,
    rating: 4,
    text: 'The fan is broken.',
    reviewed: false,
    createdAt: '2026-06-09',
    ...overrides,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'announcement',
    title: 'Diwali bonus',
    body: 'New announcement from Meena Iyer',
    targetId: 'announcement-1',
    createdAt: '2026-06-09T04:00:00Z',
    read: false,
    muted: false,
    ...overrides,
  };
}

export function createInbox(items: Notification[]) {
  return { items, nextCursor: null, unreadCount: items.filter(({ read }) => !read).length };
}
