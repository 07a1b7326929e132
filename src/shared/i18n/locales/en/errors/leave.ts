export default {
  codes: {
    INSUFFICIENT_BALANCE: 'Not enough leave balance. Days available: {{available}}.',
    LEAVE_OVERLAP: 'There is already a leave request for some of these dates.',
    LEAVE_NOT_PENDING: 'This request has already been decided or cancelled.',
    LEAVE_NOT_CANCELLABLE: 'This leave can no longer be cancelled. Please talk to HR or the owner.',
    LEAVE_TYPE_IN_USE:
      'This leave has been used, so it cannot switch between paid and unpaid. Add a new type instead.',
    LEAVE_NO_WORKING_DAYS: 'These dates are holidays, week-offs or already marked, so no leave is needed.',
    LEAVE_OUTSIDE_EMPLOYMENT: 'These dates are before the joining date or after the last working day.',
    LEAVE_TOO_LONG: 'One request can cover at most a year.',
  },
  fields: {},
};
