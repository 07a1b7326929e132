import type { IconName } from '@/shared/components/Icon';
import type { Tone } from '@/shared/theme/themes';
import type { AttendanceCategory, AttendanceStatus } from '@/store/api';

/** Each category has an icon as well as a colour, so that it can be told apart without colour vision. */
export const CATEGORY_APPEARANCE: Record<AttendanceCategory, { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'warning', icon: 'time-outline' },
  halfDay: { tone: 'halfDay', icon: 'contrast-outline' },
  absent: { tone: 'danger', icon: 'close' },
  onLeave: { tone: 'primary', icon: 'sunny-outline' },
  weekOff: { tone: 'neutral', icon: 'home-outline' },
  holiday: { tone: 'holiday', icon: 'sparkles-outline' },
  notYetIn: { tone: 'neutral', icon: 'hourglass-outline' },
  notMarked: { tone: 'neutral', icon: 'remove' },
};

export const STATUSES: readonly AttendanceStatus[] = [
  'present',
  'late',
  'halfDay',
  'absent',
  'onLeave',
  'weekOff',
  'holiday',
];

/** Stands for a time that does not exist yet. */
export const NO_TIME = '--:--';
