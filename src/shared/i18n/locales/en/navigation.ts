export default {
  tabs: {
    home: 'Home',
    attendance: 'Attendance',
    leave: 'Leave',
    salary: 'Salary',
    team: 'Team',
    approvals: 'Approvals',
    payroll: 'Payroll',
    more: 'More',
  },
  tabWithBadge: '{{label}}, {{badgeCount}} waiting',
  screenError: {
    title: 'This screen could not open',
    message: 'Everything you saved is safe. Check your internet and try again.',
  },
};
