import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/shared/components/confirm';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { formatDateTime, formatTimeRange } from '@/shared/format/date';
import {
  useAcceptAttendanceFlagsMutation,
  useCancelCorrectionRequestMutation,
  useRemoveCorrectionMutation,
  type AttendanceLog,
  type CorrectionRequest,
} from '@/store/api';

export function FlagNotice({ log: { day, canCorrect } }: { log: AttendanceLog }) {
  const { t } = useTranslation('attendance');
  const reportWrite = useReportedWrite();
  const [acceptFlags, { isLoading }] = useAcceptAttendanceFlagsMutation();
  const attendanceDayKey = { memberId: day.memberId, date: day.date };

  if (!day.flagged) {
    const reasons = day.flagReasons.map((reason) => t(`flags.${reason}`)).join(', ');
    return <Notice tone="success" title={t('log.flagsAccepted')} message={reasons} />;
  }
  const acceptAction = {
    label: t('log.acceptFlags'),
    loading: isLoading,
    onPress: () => reportWrite(acceptFlags({ attendanceDayKey }), t('log.flagsAcceptedToast')),
  };
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      title={t('log.flagsOpen')}
      message={day.flagReasons.map((reason) => t(`flagDetails.${reason}`)).join('\n')}
      action={canCorrect ? acceptAction : undefined}
    />
  );
}

export function CorrectionNotice({
  log: { day, canCorrect, correctedByName, correctedAt },
}: {
  log: AttendanceLog;
}) {
  const { t } = useTranslation('attendance');
  const reportWrite = useReportedWrite();
  const [removeCorrection, { isLoading }] = useRemoveCorrectionMutation();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('correction.removal.title'),
      message: t('correction.removal.message'),
      confirmLabel: t('correction.removal.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const attendanceDayKey = { memberId: day.memberId, date: day.date };
    await reportWrite(removeCorrection({ attendanceDayKey }), t('correction.removal.done'));
  }

  return (
    <Notice
      icon="create-outline"
      title={t(day.correctionReason ? 'log.correctedBy' : 'log.markedBy', { name: correctedByName })}
      message={[day.correctionReason, correctedAt && formatDateTime(correctedAt)].filter(Boolean).join('\n')}
      action={
        canCorrect
          ? { label: t('correction.removal.open'), loading: isLoading, onPress: confirmRemoval }
          : undefined
      }
    />
  );
}

/** A pending or rejected request. Its applicant can withdraw a pending one. */
export function RequestNotice({ request, isOwn }: { request: CorrectionRequest; isOwn: boolean }) {
  const { t } = useTranslation('attendance');
  const reportWrite = useReportedWrite();
  const [cancelRequest, { isLoading }] = useCancelCorrectionRequestMutation();
  const isPending = request.status === 'pending';
  const cancelAction = {
    label: t('request.withdraw'),
    loading: isLoading,
    onPress: () => reportWrite(cancelRequest({ id: request.id }), t('request.withdrawn')),
  };

  return (
    <Notice
      tone={isPending ? 'primary' : 'danger'}
      icon={isPending ? 'hourglass-outline' : 'close-circle-outline'}
      title={t(isPending ? 'request.pending' : 'request.rejected')}
      message={`${formatTimeRange(request.inTime, request.outTime)} · ${request.reason}`}
      action={isPending && isOwn ? cancelAction : undefined}
    >
      {request.comment !== null && <Text variant="smallStrong">{request.comment}</Text>}
    </Notice>
  );
}
