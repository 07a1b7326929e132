import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '@/shared/components/Notice';
import { formatDateTime } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { MissedDay } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refusalDismissed, selectRefusedPunches } from '@/store/punchQueueSlice';
import { useCurrentMember, useIsOwner } from '@/store/useSession';

/** The punches that the server refused. Each stays until it is dismissed. */
export function RefusedPunchNotices() {
  const { t } = useTranslation('attendance');
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const member = useCurrentMember();
  const refusedPunches = useAppSelector((state) => selectRefusedPunches(state, member.id), shallowEqual);

  return refusedPunches.map(({ input, error }) => (
    <Notice
      key={input.id}
      tone="danger"
      title={getErrorText(error)}
      message={t(`punch.refused.${input.type}`, { time: formatDateTime(input.deviceAt) })}
      action={{ label: t('punch.dismiss'), onPress: () => dispatch(refusalDismissed(input.id)) }}
    />
  ));
}

export function MissedDayNotice({ missedDay: { date, reason } }: { missedDay: MissedDay }) {
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  return (
    <Notice
      tone="warning"
      message={t(`missedDay.${reason}`, { date: formatDateWithWeekday(date) })}
      action={{
        label: t(isOwner ? 'correction.open' : 'request.open'),
        onPress: () => navigation.navigate(isOwner ? 'AttendanceDay' : 'CorrectionRequest', { date }),
      }}
    />
  );
}
