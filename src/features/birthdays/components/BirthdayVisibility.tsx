import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { useUpdateMemberPreferencesMutation } from '@/store/api';

/** The switch with which a member hides their own birthday. */
export function BirthdayVisibility({ isHidden }: { isHidden: boolean }) {
  const { t } = useTranslation(['birthdays', 'common']);
  const showError = useErrorToast();
  const [updatePreferences] = useUpdateMemberPreferencesMutation();
  const [optimisticIsVisible, setOptimisticIsVisible] = useState<boolean>();

  async function saveVisibility(isVisible: boolean) {
    setOptimisticIsVisible(isVisible);
    const { error } = await updatePreferences({ memberPreferences: { hideBirthday: !isVisible } });
    if (!error) return showToast(t('common:states.saved'));
    setOptimisticIsVisible(undefined);
    showError(error);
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
