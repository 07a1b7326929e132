export default {
  codes: {
    OFFICE_IN_USE:
      'This office is in use by {{names}} ({{count}} in all). Move them to another office first.',
    SHIFT_IN_USE: 'This shift is in use by {{names}} ({{count}} in all). Move them to another shift first.',
    MONTH_FINALISED: 'Salary for that month is already final. Pick {{date}} or a later date.',
    ALREADY_DEACTIVATED: 'This person has already been deactivated.',
    NOT_DEACTIVATED: 'This person is already working here.',
    INVITE_UNAVAILABLE:
      'An invite can go only to someone who has a mobile or e-mail and has not signed in yet.',
  },
  fields: {
    SHIFT_TOO_LONG: 'A shift must end within 16 hours of its start',
    BEFORE_JOINING: 'This is before the joining date',
    BEFORE_LAST_WORKING_DAY: 'Pick a date after the last working day',
    AFTER_LAST_WORKING_DAY: 'This is after the last working day',
    SIGNED_IN_ADDRESS:
      'You are signed in with this. To change it, first save both a mobile and an e-mail, and sign in with the other one',
  },
};
