paths:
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

errorCodes:
  RUN_NOT_FINALISED: 409

auditActions: [payrollExported]

schemas:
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
