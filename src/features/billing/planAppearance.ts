import type { Tone } from '@/shared/theme/themes';
import type { Plan } from '@/store/api';

export type PlanState = Pick<Plan, 'planStatus' | 'planEndsAt' | 'planDaysLeft'>;

const ENDING_SOON_DAY_COUNT = { trial: 3, active: 7 };

export function getPlanTone({ planStatus, planDaysLeft = 0 }: PlanState): Tone {
  if (planStatus === 'expired') return 'danger';
  if (planDaysLeft <= ENDING_SOON_DAY_COUNT[planStatus]) return 'warning';
  return planStatus === 'trial' ? 'primary' : 'success';
}
