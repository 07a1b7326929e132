export default {
  codes: { BIRTHDAY_NOT_TODAY: 'बधाई सिर्फ़ जन्मदिन के दिन ही भेजी जा सकती है।' },
  fields: {},
};
