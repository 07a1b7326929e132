export default {
  title: 'Plan & billing',
  getPlan: 'Get a plan',
  extendPlan: 'Extend your plan',
  banner: {
    endsIn: {
      trial_one: 'Free trial ends in {{count}} day',
      trial_other: 'Free trial ends in {{count}} days',
      active_one: 'Plan ends in {{count}} day',
      active_other: 'Plan ends in {{count}} days',
    },
    endsToday: { trial: 'Free trial ends today', active: 'Plan ends today' },
    ownerHint: 'Get a plan by {{date}}',
    hrHint: 'The owner needs to get a plan by {{date}}',
    readOnly: 'Read-only: no plan',
    readOnlyHints: {
      owner: 'Get a plan to start punches, leave and payroll again. Your data is safe.',
      hr: 'You can view and download. Changes work again once the owner gets a plan.',
      employee: 'You can still see your records and slips. You are not marked absent for these days.',
    },
  },
  status: {
    names: { trial: 'Free trial', active: 'Active', expired: 'Ended' },
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    lastDay: 'Last day',
    readOnly: 'Read-only',
    ends: 'Until {{time}}',
    ended: 'Since {{time}}',
    explanations: {
      trial:
        'Everything works during the trial, with no card. Afterwards, without a plan, you can only view and download.',
      active: 'Attendance, leave and payroll are on for your whole team.',
      expired:
        'Punches, leave and payroll are paused, and nobody is marked absent meanwhile. You can still view and download everything.',
    },
  },
  store: {
    names: { month: 'Monthly plan', year: 'Yearly plan' },
    prices: { month: '{{price}} a month', year: '{{price}} a year' },
    buy: { month: 'Buy the monthly plan', year: 'Buy the yearly plan' },
    included: 'Every feature, for your whole team. You pay through your phone’s app store.',
    restore: 'Restore a purchase',
    activated: 'Your plan is active until {{date}}',
    nothingToRestore: 'This store account has no running plan',
    unavailable: 'The store’s plans could not be loaded.',
    failed: 'The store could not complete this. Please try again.',
    paymentIsSafe: 'If you have just paid, do not pay again: use “Restore a purchase”.',
  },
  request: {
    byEmail:
      'Send your company ID to {{email}}. We reply with the price and how to pay, and then switch your plan on.',
    byProvider: 'Send your company ID to whoever provides Kaamkaaj to you. They can switch your plan on.',
    companyId: 'Company ID',
    writeEmail: 'Ask by e-mail',
    share: 'Share company ID',
    subject: 'Kaamkaaj plan',
    message: 'I would like a Kaamkaaj plan for {{companyName}}. Company ID: {{companyId}}',
    copied: 'Copied. Paste it into a message.',
    noMailApp: 'No e-mail app was found on this device',
  },
  history: {
    title: 'Your plans',
    until: 'Plan until {{date}}',
    sources: { appStore: 'App Store', googlePlay: 'Google Play', operator: 'From Kaamkaaj' },
  },
};
