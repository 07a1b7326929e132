paths:
  /announcements:
    get:
      operationId: listAnnouncements
      tags: [Announcements]
      summary: List announcements, pinned first and then newest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: A page of announcements., content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAnnouncement
      tags: [Announcements]
      summary: Post an announcement and notify every other member.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '201': { description: The announcement., content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /announcements/{id}:
    get:
      operationId: getAnnouncement
      tags: [Announcements]
      summary: Get an announcement.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The announcement., content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAnnouncement
      tags: [Announcements]
      summary: Edit, pin or unpin an announcement. Nobody is notified again.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementPatch' } } }
      responses:
        '200': { description: The announcement., content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAnnouncement
      tags: [Announcements]
      summary: Delete an announcement and its notifications.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The announcement was deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /announcements/{id}/read:
    put:
      operationId: markAnnouncementRead
      tags: [Announcements]
      summary: Mark an announcement and its notification as read by the caller.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The announcement is read. }
        default: { $ref: '#/components/responses/Problem' }

  /birthdays:
    get:
      operationId: listBirthdays
      tags: [Birthdays]
      summary: List the birthdays of today and the next 30 days, soonest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: A page of birthdays., content: { application/json: { schema: { $ref: '#/components/schemas/BirthdayList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /birthdays/{id}/wish:
    put:
      operationId: sendBirthdayWish
      tags: [Birthdays]
      summary: Wish the member `id`, whose birthday is today. A repeat has no effect.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The wish was sent. }
        default: { $ref: '#/components/responses/Problem' }

  /feedback:
    get:
      operationId: listFeedback
      tags: [Feedback]
      summary: List feedback, newest date first.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: reviewed, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: A page of feedback., content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createFeedback
      tags: [Feedback]
      summary: Send feedback, optionally with no trace of the sender.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      x-no-access-log: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackInput' } } }
      responses:
        '201': { description: The feedback., content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /feedback/summary:
    get:
      operationId: getFeedbackSummary
      tags: [Feedback]
      summary: Get the average and the distribution of all ratings.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: The summary., content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackSummary' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /feedback/{id}:
    patch:
      operationId: updateFeedback
      tags: [Feedback]
      summary: Mark feedback as reviewed or not reviewed.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackPatch' } } }
      responses:
        '200': { description: The feedback., content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      summary: List the caller's notifications, newest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: unread, in: query, description: Only unread notifications., schema: { type: boolean } }
        - { name: language, in: query, description: Defaults to the member's language., schema: { $ref: '#/components/schemas/Language' } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: A page of notifications., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendNotification
      tags: [Notifications]
      summary: Send a message as a notification. An employee can address only themselves.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationInput' } } }
      responses:
        '204': { description: The notification was stored and will be pushed. }
        default: { $ref: '#/components/responses/Problem' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [Notifications]
      summary: Mark some or all of the caller's notifications as read.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSelection' } } }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Problem' }

  /notifications/settings:
    get:
      operationId: getNotificationSettings
      tags: [NotificationSettings]
      summary: Get the caller's notification settings.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: The settings., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateNotificationSettings
      tags: [NotificationSettings]
      summary: Replace the caller's notification settings.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses:
        '200': { description: The settings., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /notifications/push-token:
    put:
      operationId: registerPushToken
      tags: [PushToken]
      summary: Assign a device's push token to the caller.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRegistration' } } }
      responses:
        '204': { description: The token was stored. }
        default: { $ref: '#/components/responses/Problem' }

errorCodes:
  BIRTHDAY_NOT_TODAY: 409

auditActions: [announcementDeleted]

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
  NotificationList:
    type: object
    required: [items, nextCursor, unreadCount]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
      unreadCount: { type: integer, description: Of all the caller's notifications. }
  NotificationInput:
    type: object
    required: [memberIds, title, body]
    properties:
      memberIds: { type: array, minItems: 1, maxItems: 500, items: { type: string, format: uuid } }
      title: { type: string, maxLength: 120 }
      body: { type: string, maxLength: 500 }
  NotificationSelection:
    type: object
    properties:
      ids: { type: array, minItems: 1, maxItems: 500, items: { type: string, format: uuid }, description: Defaults to all. }
  NotificationSettings:
    type: object
    required: [mutedCategories]
    properties:
      mutedCategories:
        description: Their notifications reach the inbox but are not pushed.
        type: array
        maxItems: 20
        items: { $ref: '#/components/schemas/NotificationCategory' }
  PushRegistration:
    type: object
    required: [token]
    properties:
      token: { type: string, maxLength: 1000, pattern: '^[!-~]+$' }
  Announcement:
    type: object
    required: [id, companyId, title, body, pinned, authorId, authorName, createdAt, edited, read]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      title: { type: string }
      body: { type: string }
      pinned: { type: boolean }
      authorId: { type: string, format: uuid }
      authorName: { type: string }
      createdAt: { type: string, format: date-time }
      edited: { type: boolean }
      read: { type: boolean, description: The caller has opened it or is its author. }
      readCount: { type: integer, description: How many members have opened it. Only in a single record for the owner and HR. }
  AnnouncementList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  AnnouncementInput:
    description: Lengths count Unicode code points.
    type: object
    required: [title, body]
    properties:
      title: { type: string, maxLength: 120 }
      body: { type: string, maxLength: 2000 }
      pinned: { type: boolean }
  AnnouncementPatch:
    type: object
    properties:
      title: { type: string, maxLength: 120 }
      body: { type: string, maxLength: 2000 }
      pinned: { type: boolean }
  Birthday:
    type: object
    required: [memberId, name, designation, date, daysUntil, wished, wisherNames]
    properties:
      memberId: { type: string, format: uuid }
      name: { type: string }
      designation: { type: string }
      date: { type: string, format: date, description: The next celebration. The year of birth is never sent. }
      daysUntil: { type: integer, description: 0 is today. }
      wished: { type: boolean, description: The caller has sent a wish today. }
      wisherNames: { type: array, items: { type: string }, description: Empty except on the caller's own birthday. }
  BirthdayList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Birthday' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  Feedback:
    type: object
    required: [id, companyId, anonymous, rating, text, reviewed, createdAt]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      anonymous: { type: boolean }
      memberId: { type: string, format: uuid, description: Absent when anonymous. }
      memberName: { type: string, description: Absent when anonymous. }
      rating: { type: integer }
      text: { type: string }
      reviewed: { type: boolean }
      createdAt: { type: string, format: date, description: A time could identify the sender and is not kept. }
  FeedbackList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Feedback' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  FeedbackInput:
    type: object
    required: [rating]
    properties:
      rating: { type: integer, minimum: 1, maximum: 5 }
      text: { type: string, maxLength: 2000 }
      anonymous: { type: boolean }
  FeedbackPatch:
    type: object
    required: [reviewed]
    properties:
      reviewed: { type: boolean }
  FeedbackSummary:
    type: object
    required: [totalCount, unreviewedCount, averageRating, ratingCounts]
    properties:
      totalCount: { type: integer }
      unreviewedCount: { type: integer }
      averageRating: { type: number, format: double, description: 0 without feedback. }
      ratingCounts: { type: array, items: { type: integer }, description: The counts of ratings 1 to 5. }
