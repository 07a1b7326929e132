export default {
  codes: { BIRTHDAY_NOT_TODAY: 'You can send a wish only on the birthday itself.' },
  fields: {},
};
