errorCodes:
  ALREADY_PUNCHED_IN: 409
  NOT_PUNCHED_IN: 409
  CORRECTION_REQUEST_EXISTS: 409
  CORRECTION_REQUEST_CLOSED: 409
  LOCATION_REQUIRED: 422
  NOT_EMPLOYED_ON_DATE: 422
  ATTENDANCE_IN_FUTURE: 422

auditActions: [attendanceCorrected, attendanceCorrectionRemoved, attendanceFlagsAccepted, correctionRequestDecided]

paths:
  /punches:
    post:
      operationId: createPunch
      tags: [Attendance]
      summary: Punch in or out. Resending an id returns the stored punch.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PunchInput' } } }
      responses:
        '201': { description: The stored punch., content: { application/json: { schema: { $ref: '#/components/schemas/Punch' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /attendance:
    get:
      operationId: listAttendance
      tags: [Attendance]
      summary: List a member's employed days of a month.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: month, in: query, required: true, schema: { type: string, format: month } }
        - $ref: '#/components/parameters/MemberIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The days in date order., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceList' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/team:
    get:
      operationId: listTeamAttendance
      tags: [Attendance]
      summary: List one date of every employed member. The counts ignore the status and flagged filters.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: date, in: query, description: Defaults to today., schema: { type: string, format: date } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AttendanceCategory' } }
        - { name: flagged, in: query, schema: { type: boolean } }
        - { name: officeId, in: query, schema: { type: string, format: uuid } }
        - { name: search, in: query, description: Part of a name., schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The days in name order., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceList' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/day:
    get:
      operationId: getAttendanceLog
      tags: [Attendance]
      summary: Get one day of a member, with its shift, correction and latest correction request.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
        - $ref: '#/components/parameters/MemberIdFilter'
      responses:
        '200': { description: The log., content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceLog' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/muster-roll:
    get:
      operationId: exportMusterRoll
      tags: [Attendance]
      summary: Download a month as a grid of members by day.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: month, in: query, required: true, schema: { type: string, format: month } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The workbook.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/corrections:
    put:
      operationId: correctAttendance
      tags: [Attendance]
      summary: Set the status of one or many days, all or none. A day with punches needs a reason.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionBatch' } } }
      responses:
        '204': { description: The days were corrected. }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/correction-removals:
    post:
      operationId: removeCorrection
      tags: [Attendance]
      summary: Remove a day's correction, so that its punches decide it again.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceDayKey' } } }
      responses:
        '204': { description: The day has no correction. }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/flag-acceptances:
    post:
      operationId: acceptAttendanceFlags
      tags: [Attendance]
      summary: Accept the current flags of a day.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceDayKey' } } }
      responses:
        '204': { description: The day is no longer flagged. }
        default: { $ref: '#/components/responses/Problem' }
  /correction-requests:
    get:
      operationId: listPendingCorrectionRequests
      tags: [Attendance]
      summary: List the pending correction requests that the caller can decide, oldest first.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The requests., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCorrectionRequest
      tags: [Attendance]
      summary: Ask for one of the caller's days to be corrected to the given times.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestInput' } } }
      responses:
        '201': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /correction-requests/{id}/decision:
    post:
      operationId: decideCorrectionRequest
      tags: [Attendance]
      summary: Approve or reject a pending request. Rejection needs a comment.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionDecision' } } }
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }
  /correction-requests/{id}/cancellation:
    post:
      operationId: cancelCorrectionRequest
      tags: [Attendance]
      summary: Withdraw one of the caller's pending requests.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  PunchType: { type: string, enum: [in, out] }
  PunchState: { type: string, enum: [notIn, in, out] }
  FlagReason: { type: string, enum: [outsideGeofence, noLocation, mockedLocation, delayedSync, invalidDeviceTime, noPunchOut] }
  AttendanceStatus: { type: string, enum: [present, late, halfDay, absent, onLeave, weekOff, holiday] }
  AttendanceCategory:
    description: The status, or for a day without one `notMarked` if it is untracked and `notYetIn` otherwise.
    type: string
    enum: [present, late, halfDay, absent, onLeave, weekOff, holiday, notYetIn, notMarked]
  PunchInput:
    type: object
    required: [id, type, deviceAt]
    properties:
      id: { type: string, format: uuid }
      type: { $ref: '#/components/schemas/PunchType' }
      deviceAt: { type: string, format: date-time, maxLength: 40 }
      queued: { type: boolean, description: True on every attempt but an immediate first one. }
      lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
      lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
      accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000, nullable: true }
      mocked: { type: boolean }
  Punch:
    type: object
    required: [id, memberId, type, at, deviceAt, lat, lng, accuracyM, insideGeofence, officeName, distanceM, flagged, flagReasons]
    properties:
      id: { type: string, format: uuid }
      memberId: { type: string, format: uuid }
      type: { $ref: '#/components/schemas/PunchType' }
      at: { type: string, format: date-time }
      deviceAt: { type: string, format: date-time }
      lat: { type: number, format: double, nullable: true }
      lng: { type: number, format: double, nullable: true }
      accuracyM: { type: number, format: double, nullable: true }
      insideGeofence: { type: boolean }
      officeName: { type: string, nullable: true }
      distanceM: { type: integer, nullable: true, description: From the office. }
      flagged: { type: boolean, description: A flag has not been accepted. }
      flagReasons: { type: array, items: { $ref: '#/components/schemas/FlagReason' } }
  AttendanceDay:
    type: object
    required:
      [memberId, memberName, date, status, category, workedMin, lateMin, inAt, outAt, flagged, flagReasons, punches, correctedBy, correctionReason,
       holidayName, halfDayLeave, otherHalfAbsent, ended]
    properties:
      memberId: { type: string, format: uuid }
      memberName: { type: string }
      date: { type: string, format: date }
      status:
        description: Null on an unended or untracked day that no punch, correction, leave, holiday or week-off decides.
        type: string
        nullable: true
        enum: [present, late, halfDay, absent, onLeave, weekOff, holiday, null]
        x-go-type: AttendanceStatus
      category: { $ref: '#/components/schemas/AttendanceCategory' }
      workedMin: { type: integer }
      lateMin: { type: integer, description: Minutes from the shift's start to a late first punch. }
      inAt: { type: string, format: date-time, nullable: true, description: The first punch in or the corrected time. }
      outAt: { type: string, format: date-time, nullable: true, description: The final punch out or the corrected time. }
      flagged: { type: boolean, description: A flag has been neither accepted nor settled by a correction. }
      flagReasons: { type: array, items: { $ref: '#/components/schemas/FlagReason' } }
      punches: { type: array, items: { $ref: '#/components/schemas/Punch' } }
      correctedBy: { type: string, format: uuid, nullable: true }
      correctionReason: { type: string, nullable: true }
      holidayName: { type: string, nullable: true }
      halfDayLeave: { type: boolean }
      otherHalfAbsent: { type: boolean, description: The other half of a half-day leave was not worked. }
      ended: { type: boolean }
  AttendanceCounts:
    description: The number of days in each category.
    type: object
    required: [total, present, late, halfDay, absent, onLeave, weekOff, holiday, notYetIn, notMarked, flagged, workedMin]
    properties:
      total: { type: integer }
      present: { type: integer }
      late: { type: integer }
      halfDay: { type: integer }
      absent: { type: integer }
      onLeave: { type: integer }
      weekOff: { type: integer }
      holiday: { type: integer }
      notYetIn: { type: integer }
      notMarked: { type: integer }
      flagged: { type: integer }
      workedMin: { type: integer }
  AttendanceList:
    type: object
    required: [items, nextCursor, counts]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/AttendanceDay' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
      counts: { $ref: '#/components/schemas/AttendanceCounts' }
  WorkDay:
    description: The period whose punches belong to a date, and the shift within it.
    type: object
    required: [date, startsAt, endsAt, shiftName, shiftStartsAt, shiftEndsAt]
    properties:
      date: { type: string, format: date }
      startsAt: { type: string, format: date-time }
      endsAt: { type: string, format: date-time }
      shiftName: { type: string }
      shiftStartsAt: { type: string, format: date-time }
      shiftEndsAt: { type: string, format: date-time }
      dayOff: { $ref: '#/components/schemas/DayOff' }
  DayOff: { type: string, enum: [weekOff, holiday, onLeave] }
  AttendanceLog:
    type: object
    required: [day, workDay, canCorrect, canRequestCorrection]
    properties:
      day: { $ref: '#/components/schemas/AttendanceDay' }
      workDay: { $ref: '#/components/schemas/WorkDay' }
      correctedByName: { type: string }
      correctedAt: { type: string, format: date-time }
      correctionRequest: { $ref: '#/components/schemas/CorrectionRequest' }
      canCorrect: { type: boolean }
      canRequestCorrection: { type: boolean }
  PunchStatus:
    description: What the punch card needs, also on the following days without a connection.
    type: object
    required: [state, today, workDays, officeName, allowUnlocatedPunch, asOf]
    properties:
      state: { $ref: '#/components/schemas/PunchState' }
      today: { $ref: '#/components/schemas/AttendanceDay' }
      workDays:
        description: The current work day and the employed ones among the next 13.
        type: array
        items: { $ref: '#/components/schemas/WorkDay' }
      officeName: { type: string }
      allowUnlocatedPunch: { type: boolean }
      missedDay: { $ref: '#/components/schemas/MissedDay' }
      asOf: { type: string, format: date-time, description: The server's time. }
  MissedDay:
    description: The last working day, if it was absent or had no punch-out and nobody has acted on it.
    type: object
    required: [date, reason]
    properties:
      date: { type: string, format: date }
      reason: { $ref: '#/components/schemas/MissedDayReason' }
  MissedDayReason: { type: string, enum: [absent, noPunchOut] }
  AttendanceDayKey:
    type: object
    required: [memberId, date]
    properties:
      memberId: { type: string, format: uuid }
      date: { type: string, format: date }
  CorrectionInput:
    description: The status cannot be `onLeave`. Give both times or neither; an `outTime` before `inTime` is on the next date.
    type: object
    required: [memberId, date, status]
    properties:
      memberId: { type: string, format: uuid }
      date: { type: string, format: date }
      status: { $ref: '#/components/schemas/AttendanceStatus' }
      inTime: { type: string, format: time-of-day }
      outTime: { type: string, format: time-of-day }
  CorrectionBatch:
    type: object
    required: [items]
    properties:
      reason: { type: string, maxLength: 500 }
      items: { type: array, minItems: 1, maxItems: 5000, items: { $ref: '#/components/schemas/CorrectionInput' } }
  CorrectionRequestStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
  CorrectionRequestInput:
    type: object
    required: [date, inTime, outTime, reason]
    properties:
      date: { type: string, format: date }
      inTime: { type: string, format: time-of-day }
      outTime: { type: string, format: time-of-day }
      reason: { type: string, maxLength: 500 }
  CorrectionRequest:
    type: object
    required: [id, memberId, memberName, date, inTime, outTime, reason, dayStatus, status, decidedBy, comment, createdAt]
    properties:
      id: { type: string, format: uuid }
      memberId: { type: string, format: uuid }
      memberName: { type: string }
      date: { type: string, format: date }
      inTime: { type: string, format: time-of-day }
      outTime: { type: string, format: time-of-day }
      reason: { type: string }
      dayStatus: { $ref: '#/components/schemas/AttendanceStatus' }
      status: { $ref: '#/components/schemas/CorrectionRequestStatus' }
      decidedBy: { type: string, format: uuid, nullable: true }
      comment: { type: string, nullable: true }
      createdAt: { type: string, format: date-time }
  CorrectionRequestList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  CorrectionDecisionStatus: { type: string, enum: [approved, rejected] }
  CorrectionDecision:
    type: object
    required: [status]
    properties:
      status: { $ref: '#/components/schemas/CorrectionDecisionStatus' }
      comment: { type: string, maxLength: 500 }
