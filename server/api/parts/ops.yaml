paths:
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

errorCodes:
  RECEIPT_IN_USE: 409
  DELETION_REQUEST_CLOSED: 409
  INVALID_RECEIPT: 422
  RECEIPT_EXPIRED: 422

fieldErrorCodes: [COMPANY_NAME_MISMATCH]

auditActions: [planExtended, companyExported, deletionRequested, deletionRequestCancelled, deletionRequestRejected, personalDataErased]

schemas:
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
