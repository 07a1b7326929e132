import type { SalarySplit } from '@/store/api';

export const SALARY_COMPONENTS = ['basic', 'hra', 'special', 'otherAllowances'] as const;

/** Returns the monthly gross in paise. A missing or unparsed component counts as 0. */
export function sumComponents(split: Partial<Record<keyof SalarySplit, number | null>>): number {
  return SALARY_COMPONENTS.reduce((sum, component) => sum + (split[component] || 0), 0);
}
