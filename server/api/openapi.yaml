openapi: 3.0.3
info:
  title: Kaamkaaj API
  version: 0.1.0
  description: |
    Money is integer paise. Dates are business dates in Asia/Kolkata.

    Every operation declares `x-roles` (`anonymous`: no token; `user`: signed in, with or without a company;
    or any of `employee`, `hr`, `owner`) and `x-allow-expired-plan`. The server denies what is not declared.
servers:
  - url: /api/v1
security:
  - accessToken: []

paths:

  /auth/otp/request:
    post:
      operationId: requestCode
      tags: [Auth]
      summary: Send a sign-in code. The answer is the same whether or not the user exists.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '200': { description: The code was sent., content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/otp/verify:
    post:
      operationId: verifyCode
      tags: [Auth]
      summary: Exchange a sign-in code for a session.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [Auth]
      summary: Rotate the refresh token, and optionally switch company.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
        - $ref: '#/components/parameters/RefreshCookie'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionRefresh' } } }
      responses:
        '200':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: signOut
      tags: [Auth]
      summary: End the session.
      security: []
      x-roles: [anonymous]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/RefreshCookie'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignOut' } } }
      responses:
        '204':
          description: The session has ended.
          headers: { Set-Cookie: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/memberships:
    get:
      operationId: listMemberships
      tags: [Auth]
      summary: List the companies that the user belongs to.
      x-roles: [user]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: The memberships., content: { application/json: { schema: { $ref: '#/components/schemas/MembershipList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /companies:
    post:
      operationId: createCompany
      tags: [Auth]
      summary: Create a company owned by the user, start its trial and select it.
      x-roles: [user]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/SessionTransportHeader'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyInput' } } }
      responses:
        '201':
          description: The session.
          headers: { Set-Cookie: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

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

  /member-imports:
    post:
      operationId: importMembers
      tags: [Members]
      summary: Check an .xlsx or .csv employee list of up to 10 MB and 10,000 rows, and add its valid rows in one transaction.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { name: dryRun, in: query, description: Whether to store nothing. Defaults to false., schema: { type: boolean } }
        - { name: sendInvites, in: query, description: Defaults to false. Invites go out after the response., schema: { type: boolean } }
        - name: manualWithoutMobile
          in: query
          description: Whether a row with neither a mobile number nor an attendance mode gets manual attendance. Defaults to false.
          schema: { type: boolean }
        - name: mapping
          in: query
          description: Corrections to the column matching, as `index=field` pairs. An empty field leaves the column out.
          example: 0=name,4=salary.basic,5=
          schema: { type: string, maxLength: 4000 }
        - { name: language, in: query, description: The language of field labels., schema: { $ref: '#/components/schemas/Language' } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MemberImportUpload' } } }
      responses:
        '200': { description: The result for every row., content: { application/json: { schema: { $ref: '#/components/schemas/MemberImport' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /member-imports/template:
    get:
      operationId: getMemberImportTemplate
      tags: [Members]
      summary: Download an empty employee list to fill in.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: format, in: query, description: Defaults to xlsx., schema: { $ref: '#/components/schemas/SpreadsheetFormat' } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The file, as an attachment.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
            text/csv: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }

  /member-export:
    get:
      operationId: exportMembers
      tags: [Members]
      summary: Download the employee list in the layout of the import, with unmasked identifiers.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: format, in: query, description: Defaults to xlsx., schema: { $ref: '#/components/schemas/SpreadsheetFormat' } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The file, as an attachment.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
            text/csv: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }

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

  /payroll/runs:
    get:
      operationId: listPayrollRuns
      tags: [Payroll]
      summary: List runs, latest month first.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The runs., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRunList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPayrollRun
      tags: [Payroll]
      summary: Generate a month's draft. RUN_EXISTS if the month has a run.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRunInput' } } }
      responses:
        '201': { description: The calculated draft., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}:
    get:
      operationId: getPayrollRun
      tags: [Payroll]
      summary: Get a run with its totals.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The run., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: discardPayrollRun
      tags: [Payroll]
      summary: Discard a draft with its manual lines.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The draft is gone. }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/regeneration:
    post:
      operationId: regeneratePayrollRun
      tags: [Payroll]
      summary: Recalculate a draft, keeping its manual lines.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The draft., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/finalise:
    post:
      operationId: finalisePayrollRun
      tags: [Payroll]
      summary: Lock a draft and publish its slips. DRAFT_OUTDATED if its figures would now differ.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: reviewedNet, in: query, description: The total net that the caller saw. Any other total is DRAFT_OUTDATED., schema: { type: integer, format: int64 } }
      responses:
        '200': { description: The finalised run., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/review:
    get:
      operationId: getPayrollReview
      tags: [Payroll]
      summary: List what deserves a look before finalising. A finalised run has no items.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The review., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollReview' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/pf-enrolment:
    post:
      operationId: enrolInPf
      tags: [Payroll]
      summary: Deduct PF, from this month on, for the members of the review's `notInPf` group whose pay the caller may change.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The draft., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/fixes:
    post:
      operationId: applyPayrollFix
      tags: [Payroll]
      summary: Apply the fix that a review item proposes, and recalculate the member's row.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayrollFix' } } }
      responses:
        '200': { description: The draft., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/payslips:
    get:
      operationId: listRunPayslips
      tags: [Payroll]
      summary: List a run's slips by name.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: search, in: query, description: Part of a name., schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The slips., content: { application/json: { schema: { $ref: '#/components/schemas/PayslipList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/payments:
    post:
      operationId: markPayslipsPaid
      tags: [Payroll]
      summary: Mark slips of a finalised run as paid today, or as not paid.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentMark' } } }
      responses:
        '200': { description: The run., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRun' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/due:
    get:
      operationId: getPayrollDue
      tags: [Payroll]
      summary: Get the next month to finalise and its payroll day.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: The month., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollDue' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payslips:
    get:
      operationId: listPayslips
      tags: [Payroll]
      summary: List a member's finalised slips, latest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/MemberIdFilter' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The slips., content: { application/json: { schema: { $ref: '#/components/schemas/PayslipList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payslips/{id}:
    get:
      operationId: getPayslip
      tags: [Payroll]
      summary: Get a slip. Employees see only their own finalised slips.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { description: The slip., content: { application/json: { schema: { $ref: '#/components/schemas/Payslip' } } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updatePayslip
      tags: [Payroll]
      summary: Edit a row of a draft. HR cannot edit their own.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayslipUpdate' } } }
      responses:
        '200': { description: The recalculated slip., content: { application/json: { schema: { $ref: '#/components/schemas/Payslip' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/month-so-far:
    get:
      operationId: getMonthSoFar
      tags: [Payroll]
      summary: Count a member's paid and unpaid days of the current month.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/MemberIdFilter' }
      responses:
        '200': { description: The days up to today., content: { application/json: { schema: { $ref: '#/components/schemas/MonthSoFar' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/settings:
    get:
      operationId: listPayrollSettings
      tags: [PayrollSettings]
      summary: List the saved settings, latest effective month first.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The settings., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollSettingsList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: savePayrollSettings
      tags: [PayrollSettings]
      summary: Change settings from a month on. Omitted values are those in force in that month.
      x-roles: [owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayrollSettingsInput' } } }
      responses:
        '201': { description: The settings., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollSettings' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/rules:
    get:
      operationId: getPayrollRules
      tags: [PayrollSettings]
      summary: Get the settings in force in a month, and whether the owner has confirmed any.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: month, in: query, description: Defaults to the current month., schema: { type: string, format: month } }
      responses:
        '200': { description: The rules., content: { application/json: { schema: { $ref: '#/components/schemas/PayrollRules' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/rule-comparison:
    get:
      operationId: compareRuleSets
      tags: [Payroll]
      summary: Total a full month of the current team's salaries under both rule sets.
      x-roles: [owner]
      x-allow-expired-plan: true
      parameters:
        - { name: pfRegistered, in: query, required: true, schema: { type: boolean } }
        - { name: esiRegistered, in: query, required: true, schema: { type: boolean } }
      responses:
        '200': { description: The comparison., content: { application/json: { schema: { $ref: '#/components/schemas/RuleSetComparison' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/salary-previews:
    post:
      operationId: previewSalary
      tags: [SalaryPreview]
      summary: Calculate a full month's take-home pay and the TDS estimate. Nothing is stored.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SalaryPreviewInput' } } }
      responses:
        '200': { description: The preview., content: { application/json: { schema: { $ref: '#/components/schemas/SalaryPreview' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/opening-figures:
    get:
      operationId: listOpeningFigures
      tags: [Payroll]
      summary: List salaried members with their opening figures for the financial year of the next payroll.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: search, in: query, description: Part of a name., schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The members by name., content: { application/json: { schema: { $ref: '#/components/schemas/OpeningFiguresList' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/opening-figures/{id}:
    put:
      operationId: saveOpeningFigures
      tags: [Payroll]
      summary: Set the pay and TDS that the member with this id had before their first slip of the year.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OpeningFiguresInput' } } }
      responses:
        '204': { description: The figures are stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteOpeningFigures
      tags: [Payroll]
      summary: Remove the opening figures of the member with this id.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The figures are gone. }
        default: { $ref: '#/components/responses/Problem' }

  /advances:
    get:
      operationId: listAdvances
      tags: [Advances]
      summary: List advances, open ones first. An employee sees only their own.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: memberId, in: query, description: Managers see every member when it is omitted., schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: The advances., content: { application/json: { schema: { $ref: '#/components/schemas/AdvanceList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAdvance
      tags: [Advances]
      summary: Record an advance and its monthly instalment.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdvanceInput' } } }
      responses:
        '201': { description: The advance., content: { application/json: { schema: { $ref: '#/components/schemas/Advance' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /advances/{id}:
    patch:
      operationId: updateAdvance
      tags: [Advances]
      summary: Change the instalment, skip months, or close an advance.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdvanceUpdate' } } }
      responses:
        '200': { description: The advance., content: { application/json: { schema: { $ref: '#/components/schemas/Advance' } } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAdvance
      tags: [Advances]
      summary: Delete an advance of which nothing has been recovered.
      x-roles: [hr, owner]
      x-allow-expired-plan: false
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The advance is gone. }
        default: { $ref: '#/components/responses/Problem' }

  /payslips/{id}/document:
    get:
      operationId: getPayslipDocument
      tags: [Payroll]
      summary: Get a slip as labelled, explained lines, as the screen and the PDF show it.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: language, in: query, description: Defaults to English., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The slip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayslipDocument' }
        default: { $ref: '#/components/responses/Problem' }

  /payslips/{id}/pdf:
    get:
      operationId: downloadPayslip
      tags: [Payroll]
      summary: Download a slip as a PDF.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: language, in: query, description: Defaults to English., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The PDF, as an attachment.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/dues:
    get:
      operationId: getRunDues
      tags: [Payroll]
      summary: Get what a finalised run owes, to whom and by when.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payments. Those of zero are left out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RunDues' }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/exports:
    get:
      operationId: getPayrollExports
      tags: [Payroll]
      summary: Describe the files of a finalised run, with whom each leaves out and why.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The files. The PF and ESI files are listed only when the run has a member of that scheme.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollExports' }
        default: { $ref: '#/components/responses/Problem' }

  /payroll/runs/{id}/exports/{exportType}:
    get:
      operationId: downloadPayrollExport
      tags: [Payroll]
      summary: Download a file of a finalised run.
      x-roles: [hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: exportType, in: path, required: true, schema: { $ref: '#/components/schemas/PayrollExportType' } }
        - name: language
          in: query
          description: The language of the register and the slips. Defaults to English.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The file, streamed as an attachment.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
            text/plain:
              schema: { type: string, format: binary }
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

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

  /billing/plan:
    get:
      operationId: getPlan
      tags: [Plan]
      summary: The company's trial or plan, with its purchases.
      x-roles: [owner]
      x-allow-expired-plan: true
      responses:
        '200': { description: The plan., content: { application/json: { schema: { $ref: '#/components/schemas/Plan' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /billing/receipt:
    post:
      operationId: redeemReceipt
      tags: [Plan]
      summary: Verify a store receipt and extend the plan. Sending it again changes nothing.
      x-roles: [owner]
      x-allow-expired-plan: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptInput' } } } }
      responses:
        '200': { description: The plan., content: { application/json: { schema: { $ref: '#/components/schemas/Plan' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /company/export:
    get:
      operationId: exportCompany
      tags: [CompanyData]
      summary: Every record of the company, as a ZIP of spreadsheets.
      x-roles: [owner]
      x-allow-expired-plan: true
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The archive, as an attachment.
          content:
            application/zip: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Problem' }

  /company/deletion:
    post:
      operationId: deleteCompany
      tags: [CompanyData]
      summary: Delete the company with every record, and end its sessions.
      x-roles: [owner]
      x-allow-expired-plan: true
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CompanyDeletion' } } } }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /deletion-requests:
    get:
      operationId: listDeletionRequests
      tags: [DeletionRequests]
      summary: Every member's requests for the owner, and the caller's own for others. Newest first.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/DeletionRequestStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: A page of requests., content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequestList' } } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDeletionRequest
      tags: [DeletionRequests]
      summary: Ask the owner to erase the caller's personal data. While a request is pending, that one is returned.
      x-roles: [employee, hr]
      x-allow-expired-plan: true
      requestBody: { required: false, content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequestInput' } } } }
      responses:
        '201': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /deletion-requests/{id}/cancellation:
    post:
      operationId: cancelDeletionRequest
      tags: [DeletionRequests]
      summary: Withdraw the caller's pending request.
      x-roles: [employee, hr, owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /deletion-requests/{id}/decision:
    post:
      operationId: decideDeletionRequest
      tags: [DeletionRequests]
      summary: Erase the member's personal data, or decline with a comment.
      x-roles: [owner]
      x-allow-expired-plan: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DeletionDecision' } } } }
      responses:
        '200': { description: The request., content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } } }
        default: { $ref: '#/components/responses/Problem' }

  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [Audit]
      summary: Who changed what, newest first.
      x-roles: [owner]
      x-allow-expired-plan: true
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/AuditCategory' } }
        - { name: actorId, in: query, description: The member who made the change., schema: { type: string, format: uuid } }
        - { name: memberId, in: query, description: The member whom the change concerns., schema: { type: string, format: uuid } }
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, description: Inclusive., schema: { type: string, format: date } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { description: A page of entries., content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } } }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 100 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
    MemberIdFilter:
      name: memberId
      in: query
      description: Defaults to the caller.
      schema: { type: string, format: uuid }
    SessionTransportHeader:
      name: X-Session-Transport
      in: header
      description: With `cookie`, the refresh token travels in an HttpOnly cookie and not in the body.
      schema: { $ref: '#/components/schemas/SessionTransport' }
    RefreshCookie: { name: refreshToken, in: cookie, schema: { type: string, maxLength: 200 } }

  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    ErrorCode:
      description: Why a request was refused. A new code also needs its HTTP status and its Go name below.
      type: string
      enum:
        - UNAUTHENTICATED
        - FORBIDDEN
        - MEMBER_DEACTIVATED
        - PLAN_EXPIRED
        - NOT_FOUND
        - EDIT_CONFLICT
        - OFFICE_IN_USE
        - SHIFT_IN_USE
        - MONTH_FINALISED
        - ALREADY_DEACTIVATED
        - NOT_DEACTIVATED
        - INVITE_UNAVAILABLE
        - ALREADY_PUNCHED_IN
        - NOT_PUNCHED_IN
        - CORRECTION_REQUEST_EXISTS
        - CORRECTION_REQUEST_CLOSED
        - LEAVE_OVERLAP
        - LEAVE_NOT_PENDING
        - LEAVE_NOT_CANCELLABLE
        - LEAVE_TYPE_IN_USE
        - RUN_EXISTS
        - RUN_FINALISED
        - RUN_NOT_FINALISED
        - DRAFT_OUTDATED
        - NEGATIVE_NET
        - FIX_NOT_APPLICABLE
        - ADVANCE_RECOVERED
        - BIRTHDAY_NOT_TODAY
        - RECEIPT_IN_USE
        - DELETION_REQUEST_CLOSED
        - REQUEST_TOO_LARGE
        - FILE_UNPACKS_TOO_LARGE
        - FILE_TOO_MANY_ROWS
        - FILE_TOO_MANY_COLUMNS
        - VALIDATION_FAILED
        - SMS_UNAVAILABLE
        - INVALID_OTP
        - FILE_UNREADABLE
        - FILE_NOT_UTF8
        - FILE_UNCLOSED_QUOTE
        - FILE_EMPTY
        - LOCATION_REQUIRED
        - NOT_EMPLOYED_ON_DATE
        - ATTENDANCE_IN_FUTURE
        - INSUFFICIENT_BALANCE
        - LEAVE_NO_WORKING_DAYS
        - LEAVE_OUTSIDE_EMPLOYMENT
        - LEAVE_TOO_LONG
        - INVALID_RECEIPT
        - RECEIPT_EXPIRED
        - RATE_LIMITED
        - INTERNAL
        - DELIVERY_FAILED
        - UNAVAILABLE
      x-enum-varnames:
        - Unauthenticated
        - Forbidden
        - MemberDeactivated
        - PlanExpired
        - NotFound
        - EditConflict
        - OfficeInUse
        - ShiftInUse
        - MonthFinalised
        - AlreadyDeactivated
        - NotDeactivated
        - InviteUnavailable
        - AlreadyPunchedIn
        - NotPunchedIn
        - CorrectionRequestExists
        - CorrectionRequestClosed
        - LeaveOverlap
        - LeaveNotPending
        - LeaveNotCancellable
        - LeaveTypeInUse
        - RunExists
        - RunFinalised
        - RunNotFinalised
        - DraftOutdated
        - NegativeNet
        - FixNotApplicable
        - AdvanceRecovered
        - BirthdayNotToday
        - ReceiptInUse
        - DeletionRequestClosed
        - RequestTooLarge
        - FileUnpacksTooLarge
        - FileTooManyRows
        - FileTooManyColumns
        - ValidationFailed
        - SmsUnavailable
        - InvalidOtp
        - FileUnreadable
        - FileNotUtf8
        - FileUnclosedQuote
        - FileEmpty
        - LocationRequired
        - NotEmployedOnDate
        - AttendanceInFuture
        - InsufficientBalance
        - LeaveNoWorkingDays
        - LeaveOutsideEmployment
        - LeaveTooLong
        - InvalidReceipt
        - ReceiptExpired
        - RateLimited
        - Internal
        - DeliveryFailed
        - Unavailable
      x-statuses:
        UNAUTHENTICATED: 401
        FORBIDDEN: 403
        MEMBER_DEACTIVATED: 403
        PLAN_EXPIRED: 403
        NOT_FOUND: 404
        EDIT_CONFLICT: 409
        OFFICE_IN_USE: 409
        SHIFT_IN_USE: 409
        MONTH_FINALISED: 409
        ALREADY_DEACTIVATED: 409
        NOT_DEACTIVATED: 409
        INVITE_UNAVAILABLE: 409
        ALREADY_PUNCHED_IN: 409
        NOT_PUNCHED_IN: 409
        CORRECTION_REQUEST_EXISTS: 409
        CORRECTION_REQUEST_CLOSED: 409
        LEAVE_OVERLAP: 409
        LEAVE_NOT_PENDING: 409
        LEAVE_NOT_CANCELLABLE: 409
        LEAVE_TYPE_IN_USE: 409
        RUN_EXISTS: 409
        RUN_FINALISED: 409
        RUN_NOT_FINALISED: 409
        DRAFT_OUTDATED: 409
        NEGATIVE_NET: 409
        FIX_NOT_APPLICABLE: 409
        ADVANCE_RECOVERED: 409
        BIRTHDAY_NOT_TODAY: 409
        RECEIPT_IN_USE: 409
        DELETION_REQUEST_CLOSED: 409
        REQUEST_TOO_LARGE: 413
        FILE_UNPACKS_TOO_LARGE: 413
        FILE_TOO_MANY_ROWS: 413
        FILE_TOO_MANY_COLUMNS: 413
        VALIDATION_FAILED: 422
        SMS_UNAVAILABLE: 422
        INVALID_OTP: 422
        FILE_UNREADABLE: 422
        FILE_NOT_UTF8: 422
        FILE_UNCLOSED_QUOTE: 422
        FILE_EMPTY: 422
        LOCATION_REQUIRED: 422
        NOT_EMPLOYED_ON_DATE: 422
        ATTENDANCE_IN_FUTURE: 422
        INSUFFICIENT_BALANCE: 422
        LEAVE_NO_WORKING_DAYS: 422
        LEAVE_OUTSIDE_EMPLOYMENT: 422
        LEAVE_TOO_LONG: 422
        INVALID_RECEIPT: 422
        RECEIPT_EXPIRED: 422
        RATE_LIMITED: 429
        INTERNAL: 500
        DELIVERY_FAILED: 502
        UNAVAILABLE: 503
    AuditAction:
      description: What an audit entry records.
      type: string
      enum:
        - companyCreated
        - companyUpdated
        - officeCreated
        - officeUpdated
        - officeDeleted
        - shiftCreated
        - shiftUpdated
        - shiftDeleted
        - holidayCreated
        - holidayUpdated
        - holidayDeleted
        - memberCreated
        - memberUpdated
        - memberDeactivated
        - memberReactivated
        - salaryChanged
        - salaryDeleted
        - membersImported
        - membersExported
        - attendanceCorrected
        - attendanceCorrectionRemoved
        - attendanceFlagsAccepted
        - correctionRequestDecided
        - leaveTypeCreated
        - leaveTypeUpdated
        - leaveTypeArchived
        - leaveRecorded
        - leaveApproved
        - leaveRejected
        - leaveCancelled
        - leaveBalanceAdjusted
        - payrollRunCreated
        - payrollRunDiscarded
        - payrollRunFinalised
        - payslipEdited
        - payslipsMarkedPaid
        - payrollSettingsChanged
        - openingFiguresChanged
        - advanceCreated
        - advanceUpdated
        - advanceDeleted
        - payrollExported
        - announcementDeleted
        - planExtended
        - companyExported
        - deletionRequested
        - deletionRequestCancelled
        - deletionRequestRejected
        - personalDataErased
    FieldErrorCode:
      description: Why one field was refused.
      type: string
      enum:
        - REQUIRED
        - INVALID
        - TOO_LONG
        - OUT_OF_RANGE
        - DUPLICATE
        - SHIFT_TOO_LONG
        - BEFORE_JOINING
        - BEFORE_LAST_WORKING_DAY
        - AFTER_LAST_WORKING_DAY
        - SIGNED_IN_ADDRESS
        - INVALID_DATE
        - INVALID_AMOUNT
        - SHORTENED_NUMBER
        - UNKNOWN_OPTION
        - UNREADABLE_TEXT
        - EXTRA_CELLS
        - SALARY_MISMATCH
        - ALREADY_LEFT
        - OWNER_ONLY
        - COMPANY_NAME_MISMATCH
      x-enum-varnames:
        - Required
        - Invalid
        - TooLong
        - OutOfRange
        - Duplicate
        - ShiftTooLong
        - BeforeJoining
        - BeforeLastWorkingDay
        - AfterLastWorkingDay
        - SignedInAddress
        - InvalidDate
        - InvalidAmount
        - ShortenedNumber
        - UnknownOption
        - UnreadableText
        - ExtraCells
        - SalaryMismatch
        - AlreadyLeft
        - OwnerOnly
        - CompanyNameMismatch
    NotificationKind:
      description: What a notification reports.
      type: string
      enum:
        - bankAccountChanged
        - announcement
        - leaveRequested
        - leaveDecided
        - leaveCancelled
        - correctionRequested
        - correctionDecided
        - slipPublished
        - slipPaid
        - payrollDraftReady
        - birthdayWish
        - deletionRequested
        - deletionDecided
        - message
    Problem:
      description: RFC 9457 problem details.
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        fieldErrors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        params:
          description: Values for the placeholders of the translated message.
          type: object
          additionalProperties: { type: string }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, example: salary.basic }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    Paise: { type: integer, format: int64, minimum: 0, maximum: 10000000000, description: An amount of up to ten crore rupees. }
    AppRole: { type: string, enum: [owner, hr, employee] }
    Language: { type: string, enum: [en, hi] }

    CodeRequest:
      description: Exactly one of `mobile` and `email`.
      type: object
      properties:
        mobile: { type: string, maxLength: 30 }
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    CodeDelivery:
      type: object
      required: [expiresInSeconds]
      properties:
        expiresInSeconds: { type: integer }
    CodeVerification:
      description: |
        Exactly one of `mobile` and `email`. A refusal is `INVALID_OTP`, whose `params.reason` is
        `wrong`, `expired` or `tooManyAttempts`.
      type: object
      required: [code]
      properties:
        mobile: { type: string, maxLength: 30 }
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }
        createCompany: { type: boolean, description: Signs in a user whose memberships are all inactive. }
    SessionRefresh:
      type: object
      properties:
        refreshToken: { type: string, maxLength: 200, description: Omitted when the cookie carries it. }
        companyId: { type: string, format: uuid, description: The company to select. }
    SignOut:
      type: object
      properties:
        refreshToken: { type: string, maxLength: 200, description: Omitted when the cookie carries it. }
    SessionTransport: { type: string, enum: [body, cookie] }
    Session:
      type: object
      required: [accessToken, memberships, member]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string, description: Omitted when the cookie carries it. }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        member:
          description: The user's record in the selected company, or null when none is selected.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Member' }]
    Membership:
      type: object
      required: [companyId, companyName, memberId, appRole, active]
      properties:
        companyId: { type: string, format: uuid }
        companyName: { type: string }
        memberId: { type: string, format: uuid }
        appRole: { $ref: '#/components/schemas/AppRole' }
        active: { type: boolean, description: False once a deactivation has ended access. }
    MembershipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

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

    SpreadsheetFormat: { type: string, enum: [xlsx, csv] }
    MemberImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    MemberImport:
      type: object
      required: [items, nextCursor, columns, fields, validCount, invalidCount]
      properties:
        items: { type: array, description: Every row of the file. There is one page., items: { $ref: '#/components/schemas/ImportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        fields: { type: array, description: What a column can be matched to., items: { $ref: '#/components/schemas/ImportField' } }
        validCount: { type: integer, description: The rows that were added or would be. }
        invalidCount: { type: integer }
    ImportRow:
      type: object
      required: [rowNumber, member, errors]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program shows it. }
        member: { $ref: '#/components/schemas/MemberInput' }
        memberId: { type: string, format: uuid, description: Set when the row was stored. }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
    ImportError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: The `field` of an ImportField. It is `row` for EXTRA_CELLS. }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        cell: { type: string, example: E5, description: Absent when no column is matched to the field. }
        value: { type: string, description: The start of the cell's text. }
    ImportColumn:
      type: object
      required: [index, letter, header, sample, field]
      properties:
        index: { type: integer }
        letter: { type: string }
        header: { type: string }
        sample: { type: string, description: The start of the column's first value. }
        field: { type: string, description: Empty when the column is left out. }
    ImportField:
      type: object
      required: [field, label, required]
      properties:
        field: { type: string, example: salary.basic }
        label: { type: string }
        required: { type: boolean }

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

    PayrollRunStatus: { type: string, enum: [draft, finalised] }
    RuleSet: { type: string, enum: [basicPay, labourCode] }
    AdditionKind:
      description: '`extraDay` pays for work on a week-off or holiday. `previousMonth` settles a difference from the last finalised slip.'
      type: string
      enum: [arrear, bonus, extraDay, previousMonth]
    DeductionKind: { type: string, enum: [professionalTax, advance, oneOff, previousMonth] }
    UnpaidReason: { type: string, enum: [absent, unpaidLeave, halfDay] }
    PayrollRunInput:
      type: object
      required: [month]
      properties:
        month: { type: string, format: month }
    PayrollRun:
      type: object
      required: [id, companyId, month, status, totals, previousNet, paidCount, createdAt, finalisedAt]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        month: { type: string, format: month }
        status: { $ref: '#/components/schemas/PayrollRunStatus' }
        totals: { $ref: '#/components/schemas/PayrollTotals' }
        previousNet: { type: integer, format: int64, nullable: true, description: 'The total net of the previous month''s run.' }
        paidCount: { type: integer, description: Slips that are marked as paid. }
        createdAt: { type: string, format: date-time }
        finalisedAt: { type: string, format: date-time, nullable: true }
    PayrollRunList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayrollRun' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PayrollTotals:
      type: object
      required: [slipCount, negativeNetCount, gross, arrears, pfEmployee, esiEmployee, professionalTax, tds, deductions, net, eps, employerEpf, edli, pfAdminCharge, esiEmployer, companyCost]
      properties:
        slipCount: { type: integer }
        negativeNetCount: { type: integer }
        gross: { type: integer, format: int64 }
        arrears: { type: integer, format: int64 }
        pfEmployee: { type: integer, format: int64 }
        esiEmployee: { type: integer, format: int64 }
        professionalTax: { type: integer, format: int64 }
        tds: { type: integer, format: int64 }
        deductions: { type: integer, format: int64 }
        net: { type: integer, format: int64 }
        eps: { type: integer, format: int64 }
        employerEpf: { type: integer, format: int64 }
        edli: { type: integer, format: int64 }
        pfAdminCharge: { type: integer, format: int64 }
        esiEmployer: { type: integer, format: int64 }
        companyCost: { type: integer, format: int64 }
    PayrollDue:
      type: object
      required: [month, payday, daysLeft, runId]
      properties:
        month: { type: string, format: month }
        payday: { type: string, format: date }
        daysLeft: { type: integer, description: Negative once the payroll day has passed. }
        runId: { type: string, format: uuid, nullable: true, description: 'The draft, if one exists.' }
    PaymentMark:
      type: object
      required: [paid]
      properties:
        paid: { type: boolean }
        payslipIds: { type: array, uniqueItems: true, minItems: 1, maxItems: 500, items: { type: string, format: uuid }, description: Every slip of the run when omitted. }
    Payslip:
      type: object
      required: [id, runId, memberId, memberName, designation, month, status, employedDays, payableDays, overrideReason, gross, additions, arrears, pfEmployee, pfEmployer, esiEmployee, esiEmployer, tds, tdsOverridden, otherDeductions, deductions, net, advanceBalance, advanceSkipped, paymentMode, paidOn]
      properties:
        id: { type: string, format: uuid }
        runId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        designation: { type: string }
        month: { type: string, format: month }
        status: { $ref: '#/components/schemas/PayrollRunStatus' }
        employedDays: { type: integer }
        payableDays: { type: number }
        overrideReason: { type: string, description: Not empty when HR set the payable days. }
        gross: { type: integer, format: int64 }
        additions: { type: array, items: { $ref: '#/components/schemas/PayslipAddition' } }
        arrears: { type: integer, format: int64, description: 'The sum of `additions`.' }
        pfEmployee: { type: integer, format: int64 }
        pfEmployer: { type: integer, format: int64 }
        esiEmployee: { type: integer, format: int64 }
        esiEmployer: { type: integer, format: int64 }
        tds: { type: integer, format: int64 }
        tdsOverridden: { type: boolean }
        otherDeductions: { type: array, items: { $ref: '#/components/schemas/PayslipDeduction' } }
        deductions: { type: integer, format: int64, description: 'PF, ESI, TDS and `otherDeductions`.' }
        net: { type: integer, format: int64, description: 'Negative only in a draft, which it blocks from being finalised.' }
        advanceBalance: { type: integer, format: int64 }
        advanceSkipped: { type: boolean }
        paymentMode: { $ref: '#/components/schemas/PaymentMode' }
        paidOn: { type: string, format: date, nullable: true }
    PayslipList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payslip' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PayslipAddition:
      type: object
      required: [kind, label, amount]
      properties:
        kind: { $ref: '#/components/schemas/AdditionKind' }
        label: { type: string, maxLength: 60 }
        amount: { $ref: '#/components/schemas/Paise' }
        date: { type: string, format: date }
    PayslipDeduction:
      type: object
      required: [kind, label, amount]
      properties:
        kind: { $ref: '#/components/schemas/DeductionKind' }
        label: { type: string }
        amount: { type: integer, format: int64 }
    OneOffDeduction:
      description: A line of another `kind` is calculated, so it is ignored when a client sends a slip's lines back.
      type: object
      required: [label, amount]
      properties:
        kind: { $ref: '#/components/schemas/DeductionKind' }
        label: { type: string, maxLength: 60 }
        amount: { $ref: '#/components/schemas/Paise' }
    PayslipUpdate:
      description: Omitted values are kept. `arrears` replaces the additions of kind `arrear` with one line and cannot accompany `additions`. `tds` applies to this slip only.
      type: object
      properties:
        additions: { type: array, maxItems: 40, items: { $ref: '#/components/schemas/PayslipAddition' }, description: 'Replaces the manual additions. A `previousMonth` line is ignored.' }
        arrears: { $ref: '#/components/schemas/Paise' }
        otherDeductions: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/OneOffDeduction' }, description: Replaces the one-off deductions. }
        payableDays: { type: number, minimum: 0, maximum: 31, multipleOf: 0.5, description: 'Needs `overrideReason`.' }
        overrideReason: { type: string, maxLength: 200 }
        tds: { $ref: '#/components/schemas/Paise' }
        skipAdvance: { type: boolean, description: 'Skips or resumes this month''s instalment of the member''s advances.' }
        reset: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/PayslipOverride' }, description: Returns these to their calculated values. }
    PayslipOverride: { type: string, enum: [payableDays, tds, previousMonth] }
    MonthSoFar:
      type: object
      required: [month, paidDays, unpaidDays, unpaidDates]
      properties:
        month: { type: string, format: month }
        paidDays: { type: number }
        unpaidDays: { type: number }
        unpaidDates: { type: array, items: { $ref: '#/components/schemas/UnpaidDate' } }
    UnpaidDate:
      type: object
      required: [date, reason, days]
      properties:
        date: { type: string, format: date }
        reason: { $ref: '#/components/schemas/UnpaidReason' }
        days: { type: number }
    PayrollReview:
      type: object
      required: [outdated, groups]
      properties:
        outdated: { type: boolean, description: The draft must be regenerated before it can be finalised. }
        groups: { type: array, items: { $ref: '#/components/schemas/ReviewGroup' } }
    ReviewKind:
      description: In the order of the review list.
      type: string
      enum:
        - rulesUnanswered
        - negativeNet
        - noSalary
        - previousMonthDifference
        - pendingLeave
        - pendingCorrections
        - unreviewedFlags
        - noWork
        - shortDay
        - offDayWork
        - notInPf
        - tdsEstimate
        - deductionsAboveHalf
        - netMoved
        - missingBankAccount
        - missingUan
        - missingEsiNumber
        - joiner
        - leaver
        - untrackedDays
    ReviewGroup:
      type: object
      required: [kind, items]
      properties:
        kind: { $ref: '#/components/schemas/ReviewKind' }
        items: { type: array, items: { $ref: '#/components/schemas/ReviewItem' }, description: 'Empty for `rulesUnanswered`.' }
    ReviewItem:
      type: object
      required: [memberId, memberName]
      properties:
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        payslipId: { type: string, format: uuid }
        date: { type: string, format: date, description: 'The day concerned, or the first of several.' }
        count: { type: integer, description: 'Days, requests, or for `shortDay` the minutes worked.' }
        panMissing: { type: boolean, description: 'For `tdsEstimate`, the member has no PAN, which can raise the tax.' }
        swapDate: { type: string, format: date, description: 'For `offDayWork`, an absence in the same week.' }
        amount: { type: integer, format: int64, description: 'The net, the signed difference, the pay for a day, the TDS estimate or the deductions.' }
        previousAmount: { type: integer, format: int64, description: 'Last month''s net, or the TDS now deducted.' }
    PayrollFixAction: { type: string, enum: [payNoDays, markAbsent, swapDay, payExtraDay, updateTds, acceptDifference, dismissDifference] }
    PayrollFix:
      type: object
      required: [action, memberId]
      properties:
        action: { $ref: '#/components/schemas/PayrollFixAction' }
        memberId: { type: string, format: uuid }
        date: { type: string, format: date, description: 'The item''s date, for `markAbsent`, `swapDay` and `payExtraDay`.' }
        reason: { type: string, maxLength: 200, description: 'Required by `payNoDays`, `markAbsent` and `swapDay`.' }
    PayrollSettings:
      type: object
      required: [companyId, effectiveMonth, ruleSet, pfRegistered, esiRegistered, professionalTaxEnabled, halfDayIsHalfPay, specialIsExcluded, pfRate, pfWageCap, esiEmpRate, esiErRate, esiGrossLimit, professionalTax]
      properties:
        companyId: { type: string, format: uuid }
        effectiveMonth: { type: string, format: month }
        ruleSet: { $ref: '#/components/schemas/RuleSet' }
        pfRegistered: { type: boolean }
        esiRegistered: { type: boolean }
        professionalTaxEnabled: { type: boolean }
        halfDayIsHalfPay: { type: boolean }
        specialIsExcluded: { type: boolean, description: Counts special allowance with HRA in Code wages. }
        pfRate: { type: number, minimum: 0, maximum: 0.5 }
        pfWageCap: { $ref: '#/components/schemas/Paise' }
        esiEmpRate: { type: number, minimum: 0, maximum: 0.5 }
        esiErRate: { type: number, minimum: 0, maximum: 0.5 }
        esiGrossLimit: { $ref: '#/components/schemas/Paise' }
        professionalTax: { $ref: '#/components/schemas/ProfessionalTaxTable' }
    PayrollSettingsList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayrollSettings' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PayrollSettingsInput:
      description: A new `ruleSet` brings its own `pfWageCap`. Rates have at most four decimals.
      type: object
      required: [effectiveMonth]
      properties:
        effectiveMonth: { type: string, format: month }
        ruleSet: { $ref: '#/components/schemas/RuleSet' }
        pfRegistered: { type: boolean }
        esiRegistered: { type: boolean }
        professionalTaxEnabled: { type: boolean }
        halfDayIsHalfPay: { type: boolean }
        specialIsExcluded: { type: boolean, description: Counts special allowance with HRA in Code wages. }
        pfRate: { type: number, minimum: 0, maximum: 0.5 }
        pfWageCap: { $ref: '#/components/schemas/Paise' }
        esiEmpRate: { type: number, minimum: 0, maximum: 0.5 }
        esiErRate: { type: number, minimum: 0, maximum: 0.5 }
        esiGrossLimit: { $ref: '#/components/schemas/Paise' }
        professionalTaxSlabs: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/ProfessionalTaxSlab' }, description: An empty list returns to the slabs of the state. }
    PayrollRules:
      type: object
      required: [settings, answered, firstOpenMonth, stateLeviesProfessionalTax, defaultPfWageCaps]
      properties:
        settings: { $ref: '#/components/schemas/PayrollSettings' }
        answered: { type: boolean, description: Whether the owner has saved any settings. }
        firstOpenMonth: { type: string, format: month, description: The month from which a change reaches every run that is not finalised. }
        stateLeviesProfessionalTax: { type: boolean }
        defaultPfWageCaps: { $ref: '#/components/schemas/PfWageCaps' }
    PfWageCaps:
      description: The `pfWageCap` that each rule set brings.
      type: object
      required: [basicPay, labourCode]
      properties:
        basicPay: { $ref: '#/components/schemas/Paise' }
        labourCode: { $ref: '#/components/schemas/Paise' }
    ProfessionalTaxBasis:
      description: The period whose income selects a slab.
      type: string
      enum: [month, halfYear, year]
    ProfessionalTaxSlab:
      type: object
      required: [amount]
      properties:
        upTo: { $ref: '#/components/schemas/Paise' }
        amount: { $ref: '#/components/schemas/Paise' }
    ProfessionalTaxTable:
      type: object
      required: [basis, slabs, deductionMonths, customised]
      properties:
        basis: { $ref: '#/components/schemas/ProfessionalTaxBasis' }
        slabs: { type: array, items: { $ref: '#/components/schemas/ProfessionalTaxSlab' }, description: Bounds are inclusive and ascend. Only the last slab has none. }
        deductionMonths: { type: array, items: { type: integer }, description: 1 is January. Empty when the tax is deducted monthly. }
        customised: { type: boolean, description: False when the slabs are the state's. }
    RuleSetComparison:
      type: object
      required: [memberCount, differs, basicPay, labourCode]
      properties:
        memberCount: { type: integer }
        differs: { type: boolean }
        basicPay: { $ref: '#/components/schemas/RuleSetOutcome' }
        labourCode: { $ref: '#/components/schemas/RuleSetOutcome' }
    RuleSetOutcome:
      type: object
      required: [net, employeeContributions, employerContributions]
      properties:
        net: { type: integer, format: int64 }
        employeeContributions: { type: integer, format: int64 }
        employerContributions: { type: integer, format: int64 }
    SalaryPreviewInput:
      description: Without `monthlyTds` the estimate is deducted. `doj`, `gender` and `hasPan` default to the member's.
      type: object
      properties:
        basic: { $ref: '#/components/schemas/Paise' }
        hra: { $ref: '#/components/schemas/Paise' }
        special: { $ref: '#/components/schemas/Paise' }
        otherAllowances: { $ref: '#/components/schemas/Paise' }
        pfOptIn: { type: boolean }
        monthlyTds: { $ref: '#/components/schemas/Paise' }
        memberId: { type: string, format: uuid, description: 'An existing member, whose slips and opening figures enter the TDS estimate.' }
        doj: { type: string, format: date }
        gender: { $ref: '#/components/schemas/Gender' }
        hasPan: { type: boolean }
    SalaryPreview:
      type: object
      required: [month, gross, pfEmployee, esiEmployee, professionalTax, estimatedTds, tds, net, companyCost]
      properties:
        month: { type: string, format: month }
        gross: { type: integer, format: int64 }
        pfEmployee: { type: integer, format: int64 }
        esiEmployee: { type: integer, format: int64 }
        professionalTax: { type: integer, format: int64 }
        estimatedTds: { type: integer, format: int64 }
        tds: { type: integer, format: int64 }
        net: { type: integer, format: int64 }
        companyCost: { type: integer, format: int64, description: 'Gross and the employer''s contributions.' }
    OpeningFiguresInput:
      type: object
      required: [pay, tds]
      properties:
        pay: { $ref: '#/components/schemas/Paise' }
        tds: { $ref: '#/components/schemas/Paise' }
    MemberOpeningFigures:
      type: object
      required: [memberId, memberName, monthlyTds, estimatedTds]
      properties:
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        figures: { $ref: '#/components/schemas/OpeningFiguresInput' }
        monthlyTds: { type: integer, format: int64 }
        estimatedTds: { type: integer, format: int64 }
    OpeningFiguresList:
      type: object
      required: [items, nextCursor, financialYear]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberOpeningFigures' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        financialYear: { type: integer, description: The calendar year in which it starts. }
    Advance:
      type: object
      required: [id, memberId, memberName, amount, instalment, recovered, balance, givenOn, firstMonth, skippedMonths, nextMonth, note, closedOn]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        amount: { type: integer, format: int64 }
        instalment: { type: integer, format: int64 }
        recovered: { type: integer, format: int64 }
        balance: { type: integer, format: int64, description: 0 once closed. }
        givenOn: { type: string, format: date }
        firstMonth: { type: string, format: month }
        skippedMonths: { type: array, items: { type: string, format: month } }
        nextMonth: { type: string, format: month, description: 'The first month, from `firstMonth` on, that is not finalised.' }
        note: { type: string }
        closedOn: { type: string, format: date, nullable: true }
    AdvanceList:
      type: object
      required: [items, nextCursor, totalBalance]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Advance' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalBalance: { type: integer, format: int64 }
    AdvanceInput:
      description: Amounts are whole rupees.
      type: object
      required: [memberId, amount, instalment]
      properties:
        memberId: { type: string, format: uuid }
        amount: { type: integer, format: int64, minimum: 100, maximum: 10000000000, multipleOf: 100 }
        instalment: { type: integer, format: int64, minimum: 100, maximum: 10000000000, multipleOf: 100 }
        givenOn: { type: string, format: date, description: Defaults to today. }
        firstMonth: { type: string, format: month, description: 'The first run that recovers it. Defaults to the month of `givenOn`.' }
        note: { type: string, maxLength: 60 }
    AdvanceUpdate:
      type: object
      properties:
        instalment: { type: integer, format: int64, minimum: 100, maximum: 10000000000, multipleOf: 100 }
        skippedMonths: { type: array, maxItems: 120, items: { type: string, format: month } }
        closed: { type: boolean, description: The rest was repaid outside payroll or written off. }

    PayslipDocument:
      description: A slip with all its text in one language. Identifiers are masked.
      type: object
      required:
        - language
        - fileName
        - title
        - period
        - employerName
        - employeeName
        - employeeDetails
        - payDetails
        - attendance
        - unpaidDays
        - earnings
        - deductions
        - net
        - netInWords
        - yearToDate
        - notes
        - footer
      properties:
        language: { $ref: '#/components/schemas/Language' }
        fileName: { type: string, example: salary-slip-2026-06-asha-rao.pdf }
        title: { type: string }
        period: { type: string, example: June 2026 }
        draftNotice: { type: string, description: Present until the run is finalised. }
        paidOn: { type: string, format: date }
        employerName: { type: string }
        employerAddress: { type: string }
        employeeName: { type: string }
        employeeDetails: { $ref: '#/components/schemas/SlipFieldGroup' }
        payDetails: { $ref: '#/components/schemas/SlipFieldGroup' }
        attendance: { $ref: '#/components/schemas/SlipFieldGroup' }
        unpaidDays: { $ref: '#/components/schemas/SlipFieldGroup' }
        earnings: { $ref: '#/components/schemas/SlipSection' }
        additions: { $ref: '#/components/schemas/SlipSection' }
        deductions: { $ref: '#/components/schemas/SlipSection' }
        net: { $ref: '#/components/schemas/SlipLine' }
        netInWords: { type: string }
        employerContributions: { $ref: '#/components/schemas/SlipSection' }
        yearToDate: { $ref: '#/components/schemas/SlipFieldGroup' }
        notes: { type: array, items: { type: string } }
        footer: { type: string }
    SlipFieldGroup:
      description: Labelled values. A group without fields is not shown.
      type: object
      required: [title, fields]
      properties:
        title: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/SlipField' } }
    SlipField:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: string }
    SlipSection:
      description: Lines that add up to the total.
      type: object
      required: [title, lines, totalLabel, total]
      properties:
        title: { type: string }
        rateLabel: { type: string, description: The heading of the lines' monthly rates. }
        amountLabel: { type: string, description: The heading of the amounts beside those rates. }
        lines: { type: array, items: { $ref: '#/components/schemas/SlipLine' } }
        totalLabel: { type: string }
        total: { type: integer, format: int64 }
    SlipLine:
      type: object
      required: [label, amount, explanation]
      properties:
        label: { type: string }
        monthlyRate: { type: integer, format: int64, description: The full month's amount at the month's latest salary. }
        amount: { type: integer, format: int64 }
        explanation: { type: string, description: How this member's figures lead to the amount. }

    RunDues:
      type: object
      required: [dues, total, retainedDeductions]
      properties:
        dues: { type: array, items: { $ref: '#/components/schemas/RunDue' } }
        total: { type: integer, format: int64 }
        retainedDeductions:
          description: Advance recoveries and one-off deductions, by which total is below the cost to the company.
          type: integer
          format: int64
    RunDue:
      type: object
      required: [kind, amount, parts]
      properties:
        kind: { $ref: '#/components/schemas/RunDueKind' }
        amount: { type: integer, format: int64 }
        dueOn: { type: string, format: date, description: 'Absent for professional tax, whose date varies by state.' }
        unpaidAmount: { type: integer, format: int64, description: 'For salaries, the net of the slips not yet marked paid.' }
        parts:
          description: The non-zero parts of amount. Empty for a payment that has no breakdown.
          type: array
          items: { $ref: '#/components/schemas/RunDuePart' }
    RunDueKind: { type: string, enum: [salaries, tds, pf, esi, professionalTax] }
    RunDuePart:
      type: object
      required: [kind, amount]
      properties:
        kind: { $ref: '#/components/schemas/RunDuePartKind' }
        amount: { type: integer, format: int64 }
    RunDuePartKind:
      type: string
      enum: [byBank, byUpi, inCash, employeeShare, employerShare, employerEpf, eps, edli, adminCharge]

    PayrollExportType: { type: string, enum: [bank, register, ecr, esi, slips] }
    PayrollExports:
      type: object
      required: [files]
      properties:
        files: { type: array, items: { $ref: '#/components/schemas/PayrollExport' } }
    PayrollExport:
      type: object
      required: [exportType, fileName, memberCount, paidCount, total, omissions]
      properties:
        exportType: { $ref: '#/components/schemas/PayrollExportType' }
        fileName: { type: string }
        memberCount: { type: integer, description: The number of slips that the file covers. }
        paidCount: { type: integer, description: How many of those are already marked paid. }
        total:
          description: Net pay, or for the PF and ESI files the employee's and employer's shares, of those slips.
          type: integer
          format: int64
        estimatedByteCount: { type: integer, description: 'For the ZIP, which streams without a length.' }
        omissions: { type: array, items: { $ref: '#/components/schemas/ExportOmission' } }
    ExportOmission:
      type: object
      required: [memberId, name, reason]
      properties:
        memberId: { type: string, format: uuid }
        name: { type: string }
        reason: { $ref: '#/components/schemas/ExportOmissionReason' }
    ExportOmissionReason:
      type: string
      enum: [noBankAccount, noUan, noEsiNumber, noLatinName, notPaidByBank, zeroNet, notInPf, notInEsi]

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

    PlanSource: { type: string, enum: [appStore, googlePlay, operator] }
    Plan:
      type: object
      required: [companyId, planStatus, trialEndsAt, planEndsAt, purchases]
      properties:
        companyId: { type: string, format: uuid }
        planStatus: { $ref: '#/components/schemas/PlanStatus' }
        planId: { type: string, description: Of the latest purchase. }
        trialEndsAt: { type: string, format: date-time }
        planEndsAt: { type: string, format: date-time, description: When the trial or the plan ends or ended. }
        planDaysLeft: { type: integer, description: 'Dates from today to `planEndsAt`; omitted once it has passed.' }
        supportEmail: { type: string, description: Where to ask for a plan without a store. }
        purchases: { type: array, description: Newest first., items: { $ref: '#/components/schemas/PlanPurchase' } }
    PlanPurchase:
      type: object
      required: [id, planId, source, endsAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        planId: { type: string }
        source: { $ref: '#/components/schemas/PlanSource' }
        endsAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ReceiptInput:
      type: object
      required: [planId, receipt]
      properties:
        planId: { type: string, minLength: 1, maxLength: 100, description: The store's product id. }
        receipt:
          description: An App Store signed transaction, or JSON with Google Play's `purchaseData` and `signature`.
          type: string
          minLength: 1
          maxLength: 20000
    CompanyDeletion:
      type: object
      required: [companyName]
      properties:
        companyName: { type: string, maxLength: 200, description: The name as confirmation. Case and extra spaces are ignored. }
    DeletionRequestStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    DeletionRequest:
      type: object
      required: [id, companyId, memberId, memberName, reason, status, comment, createdAt]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        reason: { type: string, description: Erased on approval. }
        status: { $ref: '#/components/schemas/DeletionRequestStatus' }
        comment: { type: string }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    DeletionRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DeletionRequestInput:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
    DeletionDecisionStatus: { type: string, enum: [approved, rejected] }
    DeletionDecision:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/DeletionDecisionStatus' }
        comment: { type: string, maxLength: 500, description: Required for a rejection. }
    AuditCategory: { type: string, enum: [employees, attendance, leave, payroll, company, data] }
    AuditField:
      description: A value that audit entries record.
      type: string
      enum:
        [
          name, title, count, state, address, pan, tan, payrollDay, locale, allowUnlocatedPunch, leaveYear, lat, lng, radiusM,
          start, end, graceMin, weekOffs, appRole, mobile, email, language, dob, gender, relativeName, officialName, notes, doj,
          department, designation, officeId, shiftId, attendanceMode, locationPolicy, paymentMode, bankAccount, ifsc, upiId, uan,
          esiNo, notInEps, oldTaxRegime, lastWorkingDay, rejoiningDate, effectiveFrom, basic, hra, special, otherAllowances,
          monthlyTds, pfOptIn, date, status, workedMin, flagged, reason, from, to, halfDay, kind, year, days, paid, unlimited,
          annualQuota, accrual, prorateForJoiners, carryForwardLimit, month, slipCount, payableDays, overrideReason, arrears, tds,
          deductions, net, dismissedDifference, effectiveMonth, ruleSet, pfRegistered, esiRegistered, professionalTaxEnabled,
          professionalTaxCustomised, halfDayIsHalfPay, specialIsExcluded, pfRate, pfWageCap, esiGrossLimit, esiEmpRate, esiErRate,
          financialYear, pay, amount, instalment, advanceBalance, skippedMonthCount, exportType, planId, planEndsOn,
        ]
    AuditChange:
      description: Values are JSON scalars as text, with names in place of ids. A side is absent where the record did not exist.
      type: object
      required: [field]
      properties:
        field: { $ref: '#/components/schemas/AuditField' }
        before: { type: string }
        after: { type: string }
    AuditEntry:
      type: object
      required: [id, companyId, action, category, target, at, changes]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        actorId: { type: string, format: uuid, description: Absent for a scheduled job or an operator command. }
        actorName: { type: string }
        action: { $ref: '#/components/schemas/AuditAction' }
        category: { $ref: '#/components/schemas/AuditCategory' }
        target: { type: string, format: uuid }
        targetName: { type: string, description: 'The name of the office, shift, holiday or leave type.' }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        at: { type: string, format: date-time }
        changes: { type: array, items: { $ref: '#/components/schemas/AuditChange' } }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
