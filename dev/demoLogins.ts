/** The mobile numbers that server/dev seeds for the demo company. */
export const DEMO_LOGINS = [
  { role: 'owner', mobile: '9000000101' },
  { role: 'hr', mobile: '9000000102' },
  { role: 'employee', mobile: '9000000103' },
] as const;
