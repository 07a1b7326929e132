import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/format/useFormat';
import type { RecentPunch } from '@/store/punchCardSlice';

/** Returns a function that says in plain words where a punch was made. */
export function useLocationText(): (punch: RecentPunch) => string {
  const { t } = useTranslation('attendance');
  const { formatDistance } = useFormat();

  return ({ officeName: office, distanceM, insideGeofence, flagReasons }) => {
    if (office === null)
      return t(flagReasons.includes('noLocation') ? 'flags.noLocation' : 'punchLocation.field');
    const relation = insideGeofence ? 'inside' : 'outside';
    if (distanceM === null || distanceM === 0) return t(`punchLocation.${relation}`, { office });
    return t(`punchLocation.${relation}WithDistance`, { office, distance: formatDistance(distanceM) });
  };
}
