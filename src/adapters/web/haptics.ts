import type { HapticFeedback, Haptics } from '../haptics';

const VIBRATION_PATTERNS_MS: Record<HapticFeedback, number[]> = {
  selection: [10],
  success: [30],
  warning: [30, 80, 30],
  error: [60, 80, 60],
};

export const haptics: Haptics = {
  // Safari has no Vibration API.
  play: (feedback) => void navigator.vibrate?.(VIBRATION_PATTERNS_MS[feedback]),
};
