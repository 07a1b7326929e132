import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useUpdateMemberPreferencesMutation } from '@/store/api';

/** The switch with which a member hides their own birthday. */
export function BirthdayVisibility({ isHidden }: { isHidden: boolean }) {
  const { t } = useTranslation(['birthdays', 'common']);
  const reportWrite = useReportedWrite();
  const [updatePreferences] = useUpdateMemberPreferencesMutation();
  const [optimisticIsVisible, setOptimisticIsVisible] = useState<boolean>();

  async function saveVisibility(isVisible: boolean) {
    setOptimisticIsVisible(isVisible);
    const request = updatePreferences({ memberPreferences: { hideBirthday: !isVisible } });
    if (!(await reportWrite(request, t('common:states.saved')))) setOptimisticIsVisible(undefined);
  }

  return (
    <Card>
      <SwitchRow
        label={t('visibility.label')}
        hint={t('visibility.hint')}
        value={optimisticIsVisible ?? !isHidden}
        onChange={(isVisible) => void saveVisibility(isVisible)}
      />
    </Card>
  );
}
