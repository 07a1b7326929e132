export default {
  codes: {
    ALREADY_PUNCHED_IN: 'Already punched in',
    NOT_PUNCHED_IN: 'Not punched in yet',
    LOCATION_REQUIRED: 'Your company needs your location for every punch.',
    NOT_EMPLOYED_ON_DATE: '{{date}} is before the joining date or after the last working day.',
    ATTENDANCE_IN_FUTURE: 'That time has not come yet. Try again once it has passed.',
    CORRECTION_REQUEST_EXISTS: 'A request for this day is already waiting for approval.',
    CORRECTION_REQUEST_CLOSED: 'This request has already been decided or withdrawn.',
  },
  fields: {},
};
