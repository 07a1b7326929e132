export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { field: 10, card: 12, leadCard: 16, sheet: 18, header: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 50,
  wideBreakpoint: 900,
  contentMaxWidth: 960,
  formMaxWidth: 640,
  dialogMaxWidth: 440,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.075)' },
  floating: { boxShadow: '0 4px 16px rgba(5, 20, 40, 0.24)' },
} as const;
