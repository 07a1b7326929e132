paths:
  /leave/types:
    get:
      operationId: listLeaveTypes
      tags: [LeaveTypes]
      summary: List the leave types in use.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The types., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypeList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveType
      tags: [LeaveTypes]
      summary: Add a leave type.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypeInput' } } }
      responses:
        '201': { description: The type., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveType' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/types/{id}:
    patch:
      operationId: updateLeaveType
      tags: [LeaveTypes]
      summary: Change a leave type from the current leave year on.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypePatch' } } }
      responses:
        '200': { description: The type., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveType' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: archiveLeaveType
      tags: [LeaveTypes]
      summary: Withdraw a leave type. Its requests stay.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The type was archived. }
        default: { $ref: '#/components/responses/Problem' }

  /leave/balances:
    get:
      operationId: listLeaveBalances
      tags: [Leave]
      summary: List a member's balance of each leave type.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: year, in: query, description: Defaults to the current leave year., schema: { type: integer, minimum: 1900, maximum: 2099 } }
        - { $ref: '#/components/parameters/MemberIdFilter' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The balances., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveBalanceList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/statement:
    get:
      operationId: getLeaveStatement
      tags: [Leave]
      summary: Explain one balance line by line.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: typeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: year, in: query, description: Defaults to the current leave year., schema: { type: integer, minimum: 1900, maximum: 2099 } }
        - { $ref: '#/components/parameters/MemberIdFilter' }
      responses:
        '200': { description: The statement., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveStatement' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/adjustments:
    post:
      operationId: createLeaveAdjustment
      tags: [Leave]
      summary: Set an opening balance, or add or remove days.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveAdjustmentInput' } } }
      responses:
        '201': { description: The statement after the change., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveStatement' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/preview:
    get:
      operationId: previewLeaveRequest
      tags: [Leave]
      summary: Count the days of a request, and report why it would be refused.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: typeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { name: halfDay, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/MemberIdFilter' }
      responses:
        '200': { description: The preview., content: { application/json: { schema: { $ref: '#/components/schemas/LeavePreview' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave:
    get:
      operationId: listLeaveRequests
      tags: [Leave]
      summary: List a member's requests, latest dates first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/MemberIdFilter' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The requests., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequestList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveRequest
      tags: [Leave]
      summary: Apply for leave. Leave that a manager records for another member is approved at once.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequestInput' } } }
      responses:
        '201': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}/decision:
    post:
      operationId: decideLeaveRequest
      tags: [Leave]
      summary: Approve or reject a pending request.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveDecision' } } }
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}/cancellation:
    post:
      operationId: cancelLeaveRequest
      tags: [Leave]
      summary: Cancel a pending or approved request. Only a manager can cancel leave that has begun.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/approvals:
    get:
      operationId: listLeaveApprovals
      tags: [Leave]
      summary: List the pending requests that the caller can decide, oldest first.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The requests., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveApprovalList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /leave/calendar:
    get:
      operationId: getLeaveCalendar
      tags: [Leave]
      summary: Report who is away on each date of a month.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: month, in: query, required: true, schema: { type: string, format: month } }
      responses:
        '200': { description: The calendar., content: { application/json: { schema: { $ref: '#/components/schemas/LeaveCalendar' } } } }
        default: { $ref: '#/components/responses/Problem' }

errorCodes:
  LEAVE_OVERLAP: 409
  LEAVE_NOT_PENDING: 409
  LEAVE_NOT_CANCELLABLE: 409
  LEAVE_TYPE_IN_USE: 409
  INSUFFICIENT_BALANCE: 422
  LEAVE_NO_WORKING_DAYS: 422
  LEAVE_OUTSIDE_EMPLOYMENT: 422
  LEAVE_TOO_LONG: 422

auditActions: [leaveTypeCreated, leaveTypeUpdated, leaveTypeArchived, leaveRecorded, leaveApproved, leaveRejected, leaveCancelled, leaveBalanceAdjusted]

schemas:
  LeaveQuota: { type: number, minimum: 0, maximum: 366, multipleOf: 0.5, description: A number of days. }
  LeaveAccrual: { type: string, enum: [yearly, monthly] }
  LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
  LeaveDecisionStatus: { type: string, enum: [approved, rejected] }
  LeaveAdjustmentKind: { type: string, enum: [opening, adjustment] }
  LeaveStatementLineKind: { type: string, enum: [carryForward, quota, proratedQuota, accrual, opening, adjustment, leave] }
  LeaveType:
    type: object
    required: [id, companyId, name, paid, unlimited, annualQuota, accrual, prorateForJoiners, carryForwardLimit]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      name: { type: string, minLength: 1, maxLength: 40 }
      paid: { type: boolean }
      unlimited: { type: boolean, description: An unlimited type has no balance and ignores the fields below. }
      annualQuota: { $ref: '#/components/schemas/LeaveQuota' }
      accrual: { $ref: '#/components/schemas/LeaveAccrual' }
      prorateForJoiners: { type: boolean }
      carryForwardLimit: { $ref: '#/components/schemas/LeaveQuota' }
  LeaveTypeList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/LeaveType' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  LeaveTypeInput:
    description: Accrual is yearly by default.
    type: object
    required: [name]
    properties:
      name: { type: string, minLength: 1, maxLength: 40 }
      paid: { type: boolean }
      unlimited: { type: boolean, description: An unlimited type has no balance and ignores the fields below. }
      annualQuota: { $ref: '#/components/schemas/LeaveQuota' }
      accrual: { $ref: '#/components/schemas/LeaveAccrual' }
      prorateForJoiners: { type: boolean }
      carryForwardLimit: { $ref: '#/components/schemas/LeaveQuota' }
  LeaveTypePatch:
    description: Once the type has a pending or approved request, `paid` cannot change.
    type: object
    properties:
      name: { type: string, minLength: 1, maxLength: 40 }
      paid: { type: boolean }
      unlimited: { type: boolean, description: An unlimited type has no balance and ignores the fields below. }
      annualQuota: { $ref: '#/components/schemas/LeaveQuota' }
      accrual: { $ref: '#/components/schemas/LeaveAccrual' }
      prorateForJoiners: { type: boolean }
      carryForwardLimit: { $ref: '#/components/schemas/LeaveQuota' }
  LeavePeriod:
    description: A leave year, numbered by the calendar year in which it begins.
    type: object
    required: [year, from, to]
    properties:
      year: { type: integer }
      from: { type: string, format: date }
      to: { type: string, format: date }
  LeaveBalance:
    type: object
    required: [typeId, name, paid, balance, entitlement, available, used, pending]
    properties:
      typeId: { type: string, format: uuid }
      name: { type: string }
      paid: { type: boolean }
      balance: { type: number, nullable: true, description: Entitlement less used days. Null if unlimited. }
      entitlement: { type: number, nullable: true, description: Quota plus carry-forward plus adjustments. }
      available: { type: number, nullable: true, description: Balance less pending days. }
      used: { type: number }
      pending: { type: number }
  LeaveBalanceList:
    type: object
    required: [items, nextCursor, period]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/LeaveBalance' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
      period: { $ref: '#/components/schemas/LeavePeriod' }
  LeaveStatement:
    type: object
    required: [period, summary, lines]
    properties:
      period: { $ref: '#/components/schemas/LeavePeriod' }
      summary: { $ref: '#/components/schemas/LeaveBalance' }
      lines: { type: array, items: { $ref: '#/components/schemas/LeaveStatementLine' } }
  LeaveStatementLine:
    type: object
    required: [kind, date, days, balance, reason]
    properties:
      kind: { $ref: '#/components/schemas/LeaveStatementLineKind' }
      date: { type: string, format: date }
      to: { type: string, format: date, description: The last date of leave taken. }
      days: { type: number, description: Negative for a debit. }
      balance: { type: number, nullable: true, description: The balance after this line. Null if unlimited. }
      reason: { type: string }
  LeaveAdjustmentInput:
    description: An opening balance replaces the quota of the year, and any earlier opening balance.
    type: object
    required: [memberId, typeId, kind, days, reason]
    properties:
      memberId: { type: string, format: uuid }
      typeId: { type: string, format: uuid }
      year: { type: integer, minimum: 1900, maximum: 2099, description: Defaults to the current leave year. }
      kind: { $ref: '#/components/schemas/LeaveAdjustmentKind' }
      days: { type: number, minimum: -366, maximum: 366, multipleOf: 0.5 }
      reason: { type: string, maxLength: 500 }
  LeavePreview:
    type: object
    required: [days, excludedDays]
    properties:
      days: { type: number }
      excludedDays: { type: integer, description: The number of dates that do not count. }
      refusal: { $ref: '#/components/schemas/LeaveRefusal' }
  LeaveRefusal:
    description: The problem with which the request would be refused.
    type: object
    required: [code]
    properties:
      code: { $ref: '#/components/schemas/ErrorCode' }
      params: { type: object, additionalProperties: { type: string } }
  LeaveRequestInput:
    description: A request spans at most 366 dates, and a half day is a single date.
    type: object
    required: [typeId, from, to]
    properties:
      memberId: { type: string, format: uuid, description: Defaults to the caller. }
      typeId: { type: string, format: uuid }
      from: { type: string, format: date }
      to: { type: string, format: date }
      halfDay: { type: boolean }
      reason: { type: string, maxLength: 500 }
  LeaveRequest:
    type: object
    required: [id, memberId, typeId, typeName, paid, from, to, halfDay, days, reason, status, decidedBy, comment, createdAt, canCancel]
    properties:
      id: { type: string, format: uuid }
      memberId: { type: string, format: uuid }
      typeId: { type: string, format: uuid }
      typeName: { type: string }
      paid: { type: boolean }
      from: { type: string, format: date }
      to: { type: string, format: date }
      halfDay: { type: boolean }
      days: { type: number, description: Counted against the current calendar on every read. }
      reason: { type: string }
      status: { $ref: '#/components/schemas/LeaveStatus' }
      decidedBy: { type: string, format: uuid, nullable: true }
      comment: { type: string, nullable: true }
      createdAt: { type: string, format: date-time }
      canCancel: { type: boolean, description: Whether the caller can cancel it now. }
  LeaveRequestList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  LeaveDecision:
    type: object
    required: [status]
    properties:
      status: { $ref: '#/components/schemas/LeaveDecisionStatus' }
      comment: { type: string, maxLength: 500, nullable: true, description: Required for a rejection. }
  LeaveApproval:
    type: object
    required: [request, memberName, department, balance, awayCount, awayNames]
    properties:
      request: { $ref: '#/components/schemas/LeaveRequest' }
      memberName: { type: string }
      department: { type: string }
      balance: { type: number, nullable: true, description: The balance of the year in which the leave begins. Null if unlimited. }
      awayCount: { type: integer, description: The number of other members with approved or pending leave on these dates. }
      awayNames: { type: array, maxItems: 3, items: { type: string }, description: Some of those members. The same department comes first. }
  LeaveApprovalList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/LeaveApproval' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  LeaveCalendar:
    type: object
    required: [days, absences]
    properties:
      days: { type: array, items: { $ref: '#/components/schemas/LeaveCalendarDay' } }
      absences: { type: array, items: { $ref: '#/components/schemas/LeaveAbsence' }, description: Ordered by member name. }
  LeaveCalendarDay:
    type: object
    required: [date, approvedCount, pendingCount]
    properties:
      date: { type: string, format: date }
      holidayName: { type: string }
      approvedCount: { type: integer }
      pendingCount: { type: integer }
  LeaveAbsence:
    type: object
    required: [requestId, memberId, memberName, typeName, status, from, to, halfDay, dates]
    properties:
      requestId: { type: string, format: uuid }
      memberId: { type: string, format: uuid }
      memberName: { type: string }
      typeName: { type: string }
      status: { $ref: '#/components/schemas/LeaveStatus' }
      from: { type: string, format: date }
      to: { type: string, format: date }
      halfDay: { type: boolean }
      dates: { type: array, items: { type: string, format: date }, description: The counted dates within the month. }
