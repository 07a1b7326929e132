import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reminderSwitched, selectReminders } from '@/store/punchCardSlice';

import { REMINDER_MARGIN_MIN } from '../punch/reminders';

/** The switches of the punch reminders, which belong to this device. */
export function ReminderSettings() {
  const { t } = useTranslation('attendance');
  const dispatch = useAppDispatch();
  const reminders = useAppSelector(selectReminders);
  const { canSchedule } = useAdapters().notifications;

  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      {canSchedule ? (
        <Card gap="md">
          {(['in', 'out'] as const).map((type) => (
            <SwitchRow
              key={type}
              label={t(`reminders.${type}.setting`)}
              hint={t(`reminders.${type}.hint`, { minutes: REMINDER_MARGIN_MIN })}
              value={reminders[type]}
              onChange={(isEnabled) => dispatch(reminderSwitched({ type, isEnabled }))}
            />
          ))}
          <Text variant="small" color="textSecondary">
            {t('reminders.skippedDays')}
          </Text>
        </Card>
      ) : (
        <Notice icon="phone-portrait-outline" message={t('reminders.phoneOnly')} />
      )}
    </>
  );
}
