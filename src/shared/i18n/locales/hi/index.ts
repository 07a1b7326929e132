import announcements from './announcements';
import approvals from './approvals';
import attendance from './attendance';
import auth from './auth';
import billing from './billing';
import birthdays from './birthdays';
import common from './common';
import employees from './employees';
import errors from './errors';
import feedback from './feedback';
import home from './home';
import leave from './leave';
import more from './more';
import navigation from './navigation';
import notifications from './notifications';
import payroll from './payroll';
import payslips from './payslips';
import privacy from './privacy';
import settings from './settings';
import type en from '../en';

export default {
  announcements,
  approvals,
  attendance,
  auth,
  billing,
  birthdays,
  common,
  employees,
  errors,
  feedback,
  home,
  leave,
  more,
  navigation,
  notifications,
  payroll,
  payslips,
  privacy,
  settings,
} satisfies typeof en;
