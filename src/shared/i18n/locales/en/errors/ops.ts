export default {
  codes: {},
  fields: {},
};
