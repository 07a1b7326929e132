paths:

schemas:
  PayrollRunStatus: { type: string, enum: [draft, finalised] }
  RuleSet: { type: string, enum: [basicPay, labourCode] }
  AdditionKind:
    description: '`extraDay` pays for work on a week-off or holiday. `previousMonth` settles a difference from the last finalised slip.'
    type: string
    enum: [arrear, bonus, extraDay, previousMonth]
  DeductionKind: { type: string, enum: [professionalTax, advance, oneOff, previousMonth] }
  UnpaidReason: { type: string, enum: [absent, unpaidLeave, halfDay] }
