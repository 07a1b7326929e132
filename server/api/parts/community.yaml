notificationKinds: [announcement, leaveRequested, leaveDecided, leaveCancelled, correctionRequested, correctionDecided, slipPublished, slipPaid, payrollDraftReady, bankAccountChanged, birthdayWish, deletionRequested, deletionDecided, message]

schemas:
  NotificationCategory:
    description: A group of notification kinds that a member can mute.
    type: string
    enum: [announcements, requests, decisions, payslips, payroll, birthdays]
  LiveTopic:
    description: A group of resources that changed.
    type: string
    enum: [announcements, approvals, attendance, birthdays, company, feedback, leave, members, notifications, payroll, payslips, schedule]
  LiveMessageType:
    description: |
      `ready`: the token was accepted. `changed`: refetch `topics`. `notification`: display `notification`.
      `resync`: events may have been lost, so refetch everything. `heartbeat`: the connection is alive.
    type: string
    enum: [ready, changed, notification, resync, heartbeat]
  LiveCredentials:
    description: The client's first and only message on the WebSocket at `/live`.
    type: object
    required: [accessToken]
    properties:
      accessToken: { type: string, maxLength: 2000 }
  LiveMessage:
    description: A server's message on the WebSocket at `/live`.
    type: object
    required: [type]
    properties:
      type: { $ref: '#/components/schemas/LiveMessageType' }
      topics: { type: array, items: { $ref: '#/components/schemas/LiveTopic' } }
      notification: { $ref: '#/components/schemas/Notification' }
  Notification:
    type: object
    required: [id, kind, title, body, createdAt, read, muted]
    properties:
      id: { type: string, format: uuid, description: Shared by all recipients. A device displays each id once. }
      kind: { $ref: '#/components/schemas/NotificationKind' }
      title: { type: string }
      body: { type: string }
      targetId: { type: string, format: uuid, description: The record that a tap opens. }
      date: { type: string, format: date, description: The day that a correction concerns. }
      createdAt: { type: string, format: date-time }
      read: { type: boolean }
      muted: { type: boolean, description: The recipient switched off alerts of this category. }
