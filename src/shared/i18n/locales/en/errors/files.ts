export default {
  codes: { RUN_NOT_FINALISED: 'Finalise this payroll first. Its files are ready after that.' },
  fields: {},
};
