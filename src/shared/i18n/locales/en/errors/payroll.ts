export default {
  codes: {
    RUN_EXISTS: 'This month already has a payroll.',
    RUN_FINALISED: 'This month is finalised, so it cannot be changed.',
    RUN_NOT_FINALISED: 'Finalise this month’s payroll first.',
    DRAFT_OUTDATED: 'The figures changed while you were reviewing. Check the updated draft, then finalise.',
    NEGATIVE_NET: 'Someone’s net pay is below ₹0. Lower their deductions, then finalise.',
    FIX_NOT_APPLICABLE: 'This has already been dealt with.',
    ADVANCE_RECOVERED: 'Part of this advance is already on a salary slip. Close it instead.',
  },
  fields: {},
};
