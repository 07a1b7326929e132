import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useErrorToast } from '@/shared/components/useErrorToast';
import {
  useUpdateNotificationSettingsMutation,
  type NotificationCategory,
  type NotificationSettings,
} from '@/store/api';
import { useIsManager } from '@/store/useSession';

const EMPLOYEE_CATEGORIES: NotificationCategory[] = ['announcements', 'decisions', 'payslips', 'birthdays'];
const MANAGER_CATEGORIES: NotificationCategory[] = ['requests', 'payroll', ...EMPLOYEE_CATEGORIES];

/** A switch for each category that the member's role receives. Each change is saved at once. */
export function CategorySwitches({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation('notifications');
  const showError = useErrorToast();
  const categories = useIsManager() ? MANAGER_CATEGORIES : EMPLOYEE_CATEGORIES;
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const [optimisticSettings, setOptimisticSettings] = useState<NotificationSettings>();
  const { mutedCategories } = optimisticSettings ?? settings;

  async function saveCategory(category: NotificationCategory, isEnabled: boolean) {
    const others = mutedCategories.filter((muted) => muted !== category);
    const notificationSettings = { mutedCategories: isEnabled ? others : [...others, category] };
    setOptimisticSettings(notificationSettings);
    const { error } = await updateSettings({ notificationSettings });
    if (!error) return;
    setOptimisticSettings(undefined);
    showError(error);
  }

  return (
    <Card gap="lg">
      {categories.map((category) => (
        <SwitchRow
          key={category}
          label={t(`categories.${category}.label`)}
          hint={t(`categories.${category}.hint`)}
          value={!mutedCategories.includes(category)}
          onChange={(isEnabled) => void saveCategory(category, isEnabled)}
        />
      ))}
    </Card>
  );
}
