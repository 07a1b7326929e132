import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import type { LocationProblem } from '../hooks/usePunchAction';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  allowUnlocatedPunch: boolean;
  onPunchAnyway: () => unknown;
}

/** Says why there is no usable location and how to get one, and offers a flagged punch where that is allowed. */
export function LocationProblemNotice({
  problem,
  allowUnlocatedPunch,
  onPunchAnyway,
}: LocationProblemNoticeProps) {
  const { t } = useTranslation('attendance');
  const { openSettings } = useAdapters().location;
  const isApproximate = problem.status === 'approximate';
  const isFixedInSettings = isApproximate || problem.status === 'denied';
  const textKey = problem.status === 'denied' && !openSettings ? 'deniedInBrowser' : problem.status;

  return (
    <>
      <Notice
        tone="danger"
        icon="location-outline"
        title={t(`location.${textKey}.title`)}
        message={t(`location.${textKey}.message`)}
        action={
          isFixedInSettings && openSettings
            ? { label: t('location.openSettings'), onPress: openSettings }
            : undefined
        }
      />
      {(isApproximate || allowUnlocatedPunch) && (
        <Button
          variant="tonal"
          tone="warning"
          label={t(isApproximate ? 'location.punchApproximately' : 'location.punchWithout')}
          onPress={onPunchAnyway}
        />
      )}
    </>
  );
}
