export default {
  title: 'Birthdays',
  today: 'Birthday today',
  daysUntil_one: 'In {{count}} day',
  daysUntil_other: 'In {{count}} days',
  wish: 'Wish',
  wishLabel: 'Wish {{name}} a happy birthday',
  wished: 'Wished',
  wishSent: 'Your wish was sent to {{name}}',
  celebration: {
    title: 'Happy birthday, {{name}}!',
    message: 'Everyone at {{company}} wishes you a wonderful year.',
    wishers: 'Wishes from {{names}}',
    wishersAndMore_one: 'Wishes from {{names}} and {{count}} other',
    wishersAndMore_other: 'Wishes from {{names}} and {{count}} others',
  },
  empty: {
    title: 'No birthdays in the next 30 days',
    message: 'A birthday appears here when the profile has a date of birth.',
  },
  visibility: {
    label: 'Show my birthday to the team',
    hint: 'They see the day and month, never the year.',
  },
};
