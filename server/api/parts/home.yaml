paths:
  /dashboard:
    get:
      operationId: getDashboard
      tags: [Dashboard]
      summary: Everything that Home shows, in one request.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: Home's data., content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  Dashboard:
    description: The counts and `team` are present for the owner and HR only.
    type: object
    required: [date, companyName, planStatus, planEndsAt, unreadNotificationCount, birthdays, announcements]
    properties:
      date: { type: string, format: date }
      companyName: { type: string }
      planStatus: { $ref: '#/components/schemas/PlanStatus' }
      planEndsAt: { type: string, format: date-time, description: When the trial or the plan ends or ended. }
      planDaysLeft: { type: integer, description: 'Dates from today to `planEndsAt`; omitted once it has passed.' }
      unreadNotificationCount: { type: integer }
      punchStatus: { $ref: '#/components/schemas/PunchStatus' }
      birthdays: { type: array, items: { $ref: '#/components/schemas/Birthday' } }
      announcements: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
      headcount: { type: integer }
      presentCount: { type: integer, description: On time; late arrivals are in `lateCount`. }
      lateCount: { type: integer }
      absentCount: { type: integer }
      team: { $ref: '#/components/schemas/TeamSummary' }
  TeamSummary:
    type: object
    required: [attendance, pending, payrollDue, setupChecklist]
    properties:
      attendance: { $ref: '#/components/schemas/AttendanceCounts' }
      pending: { $ref: '#/components/schemas/PendingCounts' }
      payrollDue: { $ref: '#/components/schemas/PayrollDue' }
      setupChecklist:
        description: Empty for HR, and once every step is done or skipped.
        type: array
        items: { $ref: '#/components/schemas/SetupChecklistItem' }
  PendingCounts:
    description: The requests that the caller can decide.
    type: object
    required: [leave, corrections, deletions]
    properties:
      leave: { type: integer }
      corrections: { type: integer }
      deletions: { type: integer }
  SetupChecklistItem:
    type: object
    required: [step, done]
    properties:
      step: { $ref: '#/components/schemas/SetupStep' }
      done: { type: boolean }
