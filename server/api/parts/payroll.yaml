paths:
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

errorCodes:
  RUN_EXISTS: 409
  RUN_FINALISED: 409
  RUN_NOT_FINALISED: 409
  DRAFT_OUTDATED: 409
  NEGATIVE_NET: 409
  FIX_NOT_APPLICABLE: 409
  ADVANCE_RECOVERED: 409

auditActions:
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

schemas:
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
