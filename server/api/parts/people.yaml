paths:
  /company:
    get:
      operationId: getCompany
      tags: [Company]
      summary: Get the selected company.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCompany
      tags: [Company]
      summary: Change the company's details and settings.
      x-roles: [owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyUpdate' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /company/dismissed-setup-steps:
    post:
      operationId: dismissSetupStep
      tags: [Company]
      summary: Skip a step of the setup checklist.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetupStepDismissal' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /offices:
    get:
      operationId: listOffices
      tags: [Offices]
      summary: List the offices in order of creation.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/OfficeList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createOffice
      tags: [Offices]
      summary: Add an office.
      x-roles: [owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfficeInput' } } }
      responses:
        '201': { description: The new record., content: { application/json: { schema: { $ref: '#/components/schemas/Office' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /offices/{id}:
    patch:
      operationId: updateOffice
      tags: [Offices]
      summary: Change an office.
      x-roles: [owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfficeUpdate' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Office' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteOffice
      tags: [Offices]
      summary: Delete an office. OFFICE_IN_USE has the params `count` and `names`.
      x-roles: [owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /shifts:
    get:
      operationId: listShifts
      tags: [Shifts]
      summary: List the shifts in order of creation.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/ShiftList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createShift
      tags: [Shifts]
      summary: Add a shift of up to 16 hours.
      x-roles: [owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftInput' } } }
      responses:
        '201': { description: The new record., content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /shifts/{id}:
    patch:
      operationId: updateShift
      tags: [Shifts]
      summary: Change a shift from a date on.
      x-roles: [owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftUpdate' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteShift
      tags: [Shifts]
      summary: Delete a shift. SHIFT_IN_USE has the params `count` and `names`.
      x-roles: [owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /holidays:
    get:
      operationId: listHolidays
      tags: [Holidays]
      summary: List the holidays of one year or of all years.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: year, in: query, schema: { type: integer, minimum: 1900, maximum: 2100 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/HolidayList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createHoliday
      tags: [Holidays]
      summary: Add a holiday.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HolidayInput' } } }
      responses:
        '201': { description: The new record., content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /holidays/{id}:
    patch:
      operationId: updateHoliday
      tags: [Holidays]
      summary: Change a holiday.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HolidayUpdate' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteHoliday
      tags: [Holidays]
      summary: Delete a holiday.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /holiday-suggestions:
    get:
      operationId: listHolidaySuggestions
      tags: [Holidays]
      summary: List a year's national holidays that the company has not added. The year defaults to this one.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: year, in: query, schema: { type: integer, minimum: 1900, maximum: 2100 } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/HolidaySuggestionList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members:
    get:
      operationId: listMembers
      tags: [Members]
      summary: List the members in order of name, the owner included.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: search, in: query, description: Part of a name or a mobile number., schema: { type: string, maxLength: 100 } }
        - { name: appRole, in: query, schema: { $ref: '#/components/schemas/AppRole' } }
        - { name: department, in: query, schema: { type: string, maxLength: 100 } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MemberStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createMember
      tags: [Members]
      summary: Add a member and send the invite.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '201': { description: The new record., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /member-counts:
    get:
      operationId: getMemberCounts
      tags: [Members]
      summary: Count the members for each value of each filter.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: search, in: query, description: Part of a name or a mobile number., schema: { type: string, maxLength: 100 } }
        - { name: appRole, in: query, schema: { $ref: '#/components/schemas/AppRole' } }
        - { name: department, in: query, schema: { type: string, maxLength: 100 } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MemberStatus' } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/MemberCounts' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}:
    get:
      operationId: getMember
      tags: [Members]
      summary: Get a member with unmasked identifiers. Employees can get only themselves.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMember
      tags: [Members]
      summary: Change a member.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /member-preferences:
    patch:
      operationId: updateMemberPreferences
      tags: [Members]
      summary: Change the caller's language or hide their birthday.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPreferences' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/deactivation:
    post:
      operationId: deactivateMember
      tags: [Members]
      summary: End a member's employment, or move a last working day that has not ended.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberDeactivation' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/reactivation:
    post:
      operationId: reactivateMember
      tags: [Members]
      summary: Open a new employment period.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberReactivation' } } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/invite:
    get:
      operationId: getMemberInvite
      tags: [Members]
      summary: Get the text of a member's invite.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/MemberInvite' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendMemberInvite
      tags: [Members]
      summary: Send the invite again.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/MemberInvite' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}/salary-structures:
    get:
      operationId: listSalaryStructures
      tags: [Members]
      summary: List a member's salary history, latest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/SalaryStructureList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSalaryStructure
      tags: [Members]
      summary: Set a member's salary from a date on.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalaryStructureInput' } } }
      responses:
        '201': { description: The new record., content: { application/json: { schema: { $ref: '#/components/schemas/SalaryStructure' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /salary-structures/{id}:
    delete:
      operationId: deleteSalaryStructure
      tags: [Members]
      summary: Delete a salary structure that was entered by mistake.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /salary-split:
    get:
      operationId: getSalarySplit
      tags: [Members]
      summary: Propose components for a monthly salary.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: monthlyGross, in: query, required: true, schema: { $ref: '#/components/schemas/Paise' } }
      responses:
        '200': { description: The result., content: { application/json: { schema: { $ref: '#/components/schemas/SalarySplit' } } } }
        default: { $ref: '#/components/responses/Problem' }

errorCodes:
  OFFICE_IN_USE: 409
  SHIFT_IN_USE: 409
  MONTH_FINALISED: 409
  ALREADY_DEACTIVATED: 409
  NOT_DEACTIVATED: 409
  INVITE_UNAVAILABLE: 409

fieldErrorCodes: [SHIFT_TOO_LONG, BEFORE_JOINING, BEFORE_LAST_WORKING_DAY, AFTER_LAST_WORKING_DAY, SIGNED_IN_ADDRESS]

notificationKinds: [bankAccountChanged]

auditActions:
  [
    companyUpdated, officeCreated, officeUpdated, officeDeleted, shiftCreated, shiftUpdated, shiftDeleted,
    holidayCreated, holidayUpdated, holidayDeleted, memberCreated, memberUpdated, memberDeactivated,
    memberReactivated, salaryChanged, salaryDeleted, membersImported, membersExported,
  ]

schemas:
  StateCode:
    description: ISO 3166-2:IN.
    type: string
    enum: [AN, AP, AR, AS, BR, CG, CH, DH, DL, GA, GJ, HP, HR, JH, JK, KA, KL, LA, LD, MH, ML, MN, MP, MZ, NL, OD, PB, PY, RJ, SK, TN, TR, TS, UK, UP, WB]
  StateCodeInput: { type: string, maxLength: 5, description: 'A StateCode. The former codes CT, OR, TG and UT are accepted too.' }
  PlanStatus: { type: string, enum: [trial, active, expired] }
  LeaveYear: { type: string, enum: [calendar, financial], description: January to December or April to March. }
  SetupStep: { type: string, enum: [workingHours, staff, leave, holidays, payrollRules] }
  RecordVersion:
    description: Rises with each edit. An update that names an earlier version is refused with EDIT_CONFLICT.
    type: integer
    minimum: 1
    maximum: 2147483647
  Company:
    type: object
    required: [id, name, state, address, pan, tan, payrollDay, locale, allowUnlocatedPunch, leaveYear, dismissedSetupSteps, planStatus, trialEndsAt, planEndsAt, version, createdAt]
    properties:
      id: { type: string, format: uuid }
      name: { type: string }
      state: { $ref: '#/components/schemas/StateCode' }
      address: { type: string }
      pan: { type: string, description: Masked for employees. }
      tan: { type: string }
      payrollDay: { type: integer }
      locale: { $ref: '#/components/schemas/Language' }
      allowUnlocatedPunch: { type: boolean }
      leaveYear: { $ref: '#/components/schemas/LeaveYear' }
      dismissedSetupSteps: { type: array, items: { $ref: '#/components/schemas/SetupStep' } }
      planStatus: { $ref: '#/components/schemas/PlanStatus' }
      trialEndsAt: { type: string, format: date-time }
      planEndsAt: { type: string, format: date-time, nullable: true }
      version: { $ref: '#/components/schemas/RecordVersion' }
      createdAt: { type: string, format: date-time }
  CompanyInput:
    type: object
    required: [name, state, payrollDay, ownerName, office]
    properties:
      name: { type: string, maxLength: 100 }
      state: { $ref: '#/components/schemas/StateCodeInput' }
      payrollDay: { type: integer, minimum: 1, maximum: 28 }
      ownerName: { type: string, maxLength: 100 }
      office: { $ref: '#/components/schemas/OfficeInput' }
      address: { type: string, maxLength: 300 }
      pan: { type: string, maxLength: 30, nullable: true }
      tan: { type: string, maxLength: 30, nullable: true }
      locale: { $ref: '#/components/schemas/Language' }
      allowUnlocatedPunch: { type: boolean }
  CompanyUpdate:
    description: An omitted field keeps its value. Empty text clears an optional field.
    type: object
    properties:
      name: { type: string, maxLength: 100 }
      state: { $ref: '#/components/schemas/StateCodeInput' }
      payrollDay: { type: integer, minimum: 1, maximum: 28 }
      address: { type: string, maxLength: 300 }
      pan: { type: string, maxLength: 30 }
      tan: { type: string, maxLength: 30 }
      locale: { $ref: '#/components/schemas/Language' }
      allowUnlocatedPunch: { type: boolean }
      leaveYear: { $ref: '#/components/schemas/LeaveYear' }
      version: { $ref: '#/components/schemas/RecordVersion' }
  SetupStepDismissal:
    type: object
    required: [step]
    properties:
      step: { $ref: '#/components/schemas/SetupStep' }
  Office:
    type: object
    required: [id, companyId, name, lat, lng, radiusM]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      name: { type: string }
      lat: { type: number, format: double }
      lng: { type: number, format: double }
      radiusM: { type: integer }
  OfficeInput:
    type: object
    required: [name, lat, lng]
    properties:
      name: { type: string, maxLength: 100 }
      lat: { type: number, format: double, minimum: -90, maximum: 90 }
      lng: { type: number, format: double, minimum: -180, maximum: 180 }
      radiusM: { type: integer, minimum: 50, maximum: 500, description: Defaults to 100. }
  OfficeUpdate:
    type: object
    properties:
      name: { type: string, maxLength: 100 }
      lat: { type: number, format: double, minimum: -90, maximum: 90 }
      lng: { type: number, format: double, minimum: -180, maximum: 180 }
      radiusM: { type: integer, minimum: 50, maximum: 500 }
  OfficeList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Office' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  WeekOffs:
    description: 0 is Sunday.
    type: array
    maxItems: 7
    items: { type: integer, minimum: 0, maximum: 6 }
  Shift:
    description: The latest terms of a shift. They may start on a future date.
    type: object
    required: [id, companyId, name, start, end, graceMin, weekOffs, effectiveFrom]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      name: { type: string }
      start: { type: string, format: time-of-day }
      end: { type: string, format: time-of-day, description: On the next date when it is before `start`. }
      graceMin: { type: integer }
      weekOffs: { $ref: '#/components/schemas/WeekOffs' }
      effectiveFrom: { type: string, format: date, nullable: true, description: Null until the terms are edited. }
  ShiftInput:
    type: object
    required: [name, start, end]
    properties:
      name: { type: string, maxLength: 100 }
      start: { type: string, format: time-of-day }
      end: { type: string, format: time-of-day }
      graceMin: { type: integer, minimum: 0, maximum: 60 }
      weekOffs: { $ref: '#/components/schemas/WeekOffs' }
  ShiftUpdate:
    type: object
    properties:
      name: { type: string, maxLength: 100 }
      start: { type: string, format: time-of-day }
      end: { type: string, format: time-of-day }
      graceMin: { type: integer, minimum: 0, maximum: 60 }
      weekOffs: { $ref: '#/components/schemas/WeekOffs' }
      effectiveFrom: { type: string, format: date, description: Defaults to today or the first day after the finalised months. }
  ShiftList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  Holiday:
    type: object
    required: [id, companyId, date, name]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      date: { type: string, format: date }
      name: { type: string }
  HolidayInput:
    type: object
    required: [date, name]
    properties:
      date: { type: string, format: date }
      name: { type: string, maxLength: 100 }
  HolidayUpdate:
    type: object
    properties:
      date: { type: string, format: date }
      name: { type: string, maxLength: 100 }
  HolidayList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  HolidaySuggestionList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/HolidayInput' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  MemberStatus: { type: string, enum: [invited, active, inactive] }
  AttendanceMode: { type: string, enum: [punch, manual] }
  LocationPolicy: { type: string, enum: [assignedOffice, anyOffice, anywhere] }
  PaymentMode: { type: string, enum: [bank, upi, cash] }
  Gender: { type: string, enum: [unspecified, female, male, other] }
  InviteStatus: { type: string, enum: [notSent, queued, sent, failed] }
  EmploymentPeriod:
    type: object
    required: [from, to]
    properties:
      from: { type: string, format: date }
      to: { type: string, format: date, nullable: true }
  ShiftChange:
    type: object
    required: [shiftId, effectiveFrom]
    properties:
      shiftId: { type: string, format: uuid }
      effectiveFrom: { type: string, format: date }
  Member:
    description: >-
      Text that was not given is empty. `pan`, `uan`, `esiNo`, `bankAccount` and `upiId` are masked with •,
      except in the response of getMember. Only the owner and HR receive `notes`.
    type: object
    required: [id, companyId, name, appRole, status, mobile, email, language, dob, hideBirthday, gender, relativeName, officialName, notes, doj, lastWorkingDay, periods, department, designation, shiftId, officeId, attendanceMode, locationPolicy, paymentMode, bankAccount, ifsc, upiId, pan, uan, esiNo, notInEps, oldTaxRegime, inviteStatus, version]
    properties:
      id: { type: string, format: uuid }
      companyId: { type: string, format: uuid }
      name: { type: string }
      appRole: { $ref: '#/components/schemas/AppRole' }
      status: { $ref: '#/components/schemas/MemberStatus' }
      mobile: { type: string }
      email: { type: string }
      language: { $ref: '#/components/schemas/Language' }
      dob: { type: string, format: date, nullable: true }
      hideBirthday: { type: boolean }
      gender: { $ref: '#/components/schemas/Gender' }
      relativeName: { type: string, description: The name of a parent or the spouse. }
      officialName: { type: string, description: The name as on official records. }
      notes: { type: string }
      doj: { type: string, format: date, description: The start of the first employment period. }
      lastWorkingDay: { type: string, format: date, nullable: true, description: Set while deactivated. It may be in the future. }
      periods: { type: array, items: { $ref: '#/components/schemas/EmploymentPeriod' } }
      department: { type: string }
      designation: { type: string }
      shiftId: { type: string, format: uuid, description: Today's shift. }
      upcomingShift: { $ref: '#/components/schemas/ShiftChange' }
      officeId: { type: string, format: uuid }
      attendanceMode: { $ref: '#/components/schemas/AttendanceMode' }
      locationPolicy: { $ref: '#/components/schemas/LocationPolicy' }
      paymentMode: { $ref: '#/components/schemas/PaymentMode' }
      bankAccount: { type: string }
      ifsc: { type: string }
      upiId: { type: string }
      pan: { type: string }
      uan: { type: string }
      esiNo: { type: string }
      notInEps: { type: boolean }
      oldTaxRegime: { type: boolean }
      salary: { $ref: '#/components/schemas/SalaryStructure' }
      inviteStatus: { $ref: '#/components/schemas/InviteStatus' }
      version: { $ref: '#/components/schemas/RecordVersion' }
  MemberInput:
    description: >-
      Creation requires `name`, `doj`, and `mobile` unless `attendanceMode` is `manual`.
      In an update, an omitted, null or masked field keeps its value, empty text clears an optional field,
      and `salary` requires `effectiveFrom`.
    type: object
    properties:
      name: { type: string, maxLength: 100 }
      appRole: { $ref: '#/components/schemas/AppRole' }
      mobile: { type: string, maxLength: 30 }
      email: { type: string, maxLength: 254, nullable: true }
      language: { $ref: '#/components/schemas/Language' }
      dob: { type: string, maxLength: 10, nullable: true, description: YYYY-MM-DD or empty. }
      gender: { $ref: '#/components/schemas/Gender' }
      relativeName: { type: string, maxLength: 100 }
      officialName: { type: string, maxLength: 85 }
      notes: { type: string, maxLength: 5000 }
      doj: { type: string, format: date }
      department: { type: string, maxLength: 100 }
      designation: { type: string, maxLength: 100 }
      shiftId: { type: string, format: uuid }
      shiftEffectiveFrom: { type: string, format: date, description: For an update of `shiftId`. Defaults as in ShiftUpdate. }
      officeId: { type: string, format: uuid }
      attendanceMode: { $ref: '#/components/schemas/AttendanceMode' }
      locationPolicy: { $ref: '#/components/schemas/LocationPolicy' }
      paymentMode: { $ref: '#/components/schemas/PaymentMode' }
      bankAccount: { type: string, maxLength: 40 }
      ifsc: { type: string, maxLength: 30 }
      upiId: { type: string, maxLength: 100 }
      pan: { type: string, maxLength: 30, nullable: true }
      uan: { type: string, maxLength: 30, nullable: true }
      esiNo: { type: string, maxLength: 30, nullable: true }
      notInEps: { type: boolean }
      oldTaxRegime: { type: boolean }
      salary: { $ref: '#/components/schemas/SalaryStructureInput' }
      sendInvite: { type: boolean, description: Whether a new mobile or e-mail receives an invite. Defaults to true. }
      version: { $ref: '#/components/schemas/RecordVersion' }
  MemberList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Member' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  FilterCount:
    type: object
    required: [value, count]
    properties:
      value: { type: string }
      count: { type: integer }
  MemberCounts:
    description: Each list counts the members who match the search and the other two filters. Values with no member are left out.
    type: object
    required: [total, appRoles, departments, statuses]
    properties:
      total: { type: integer, description: The members who match the search and every filter. }
      appRoles: { type: array, items: { $ref: '#/components/schemas/FilterCount' } }
      departments: { type: array, items: { $ref: '#/components/schemas/FilterCount' } }
      statuses: { type: array, items: { $ref: '#/components/schemas/FilterCount' } }
  MemberPreferences:
    type: object
    properties:
      language: { $ref: '#/components/schemas/Language' }
      hideBirthday: { type: boolean }
  MemberDeactivation:
    type: object
    required: [lastWorkingDay]
    properties:
      lastWorkingDay: { type: string, format: date }
  MemberReactivation:
    type: object
    required: [rejoiningDate]
    properties:
      rejoiningDate: { type: string, format: date, description: The day after the last working day undoes the deactivation. }
  MemberInvite:
    type: object
    required: [text, status]
    properties:
      text: { type: string, description: The invite for sharing from a phone. }
      status: { $ref: '#/components/schemas/InviteStatus' }
  SalaryStructure:
    type: object
    required: [id, memberId, basic, hra, special, otherAllowances, monthlyTds, pfOptIn, effectiveFrom]
    properties:
      id: { type: string, format: uuid }
      memberId: { type: string, format: uuid }
      basic: { $ref: '#/components/schemas/Paise' }
      hra: { $ref: '#/components/schemas/Paise' }
      special: { $ref: '#/components/schemas/Paise' }
      otherAllowances: { $ref: '#/components/schemas/Paise' }
      monthlyTds: { $ref: '#/components/schemas/Paise' }
      pfOptIn: { type: boolean }
      effectiveFrom: { type: string, format: date }
  SalaryStructureInput:
    description: Omitted amounts are 0. It replaces a structure with the same `effectiveFrom`, which defaults to the joining date.
    type: object
    properties:
      basic: { $ref: '#/components/schemas/Paise' }
      hra: { $ref: '#/components/schemas/Paise' }
      special: { $ref: '#/components/schemas/Paise' }
      otherAllowances: { $ref: '#/components/schemas/Paise' }
      monthlyTds: { $ref: '#/components/schemas/Paise' }
      pfOptIn: { type: boolean }
      effectiveFrom: { type: string, format: date }
  SalaryStructureList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/SalaryStructure' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  SalarySplit:
    type: object
    required: [basic, hra, special, otherAllowances]
    properties:
      basic: { $ref: '#/components/schemas/Paise' }
      hra: { $ref: '#/components/schemas/Paise' }
      special: { $ref: '#/components/schemas/Paise' }
      otherAllowances: { $ref: '#/components/schemas/Paise' }
