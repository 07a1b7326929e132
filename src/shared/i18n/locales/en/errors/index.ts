import attendance from './attendance';
import common from './common';
import community from './community';
import files from './files';
import imports from './imports';
import leave from './leave';
import ops from './ops';
import payroll from './payroll';
import people from './people';
import type { ErrorTexts } from '../../../errorTexts';

const errors: ErrorTexts = {
  codes: {
    ...common.codes,
    ...people.codes,
    ...imports.codes,
    ...attendance.codes,
    ...leave.codes,
    ...payroll.codes,
    ...files.codes,
    ...community.codes,
    ...ops.codes,
  },
  fields: {
    ...common.fields,
    ...people.fields,
    ...imports.fields,
    ...attendance.fields,
    ...leave.fields,
    ...payroll.fields,
    ...files.fields,
    ...community.fields,
    ...ops.fields,
  },
};

export default errors;
