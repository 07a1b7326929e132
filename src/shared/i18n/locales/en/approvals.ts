export default {
  title: 'Approvals',
  waiting_one: '{{count}} request is waiting for you',
  waiting_other: '{{count}} requests are waiting for you',
  filter: 'Kind of request',
  kinds: { leave: 'Leave', correction: 'Attendance', deletion: 'Data deletion' },
  empty: {
    title: 'Nothing is waiting',
    message: 'Leave requests and attendance corrections from your team will appear here.',
    action: 'See who is away',
  },
  askedOn: 'Asked: {{date}}',
  approve: 'Approve',
  reject: 'Reject',
  approved: '{{name}}’s request is approved',
  rejected: '{{name}}’s request is rejected',
  rejection: {
    title: 'Reject this request',
    subtitle: '{{name}} will see your comment.',
    comment: 'Comment',
    submit: 'Reject request',
  },
};
