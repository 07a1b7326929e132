import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { confirmAction } from '@/shared/components/confirm';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { formatDateRange } from '@/shared/format/date';
import { spacing } from '@/shared/theme/tokens';
import { useCancelLeaveRequestMutation, type LeaveRequest } from '@/store/api';

import { STATUS_TONES } from '../display';
import { LeaveSummary } from './LeaveSummary';

/** One request in a member's history. */
export function LeaveRequestCard({ request }: { request: LeaveRequest }) {
  const { t } = useTranslation('leave');
  const reportWrite = useReportedWrite();
  const [cancelRequest, { isLoading }] = useCancelLeaveRequestMutation();
  const dates = formatDateRange(request.from, request.to);
  const tone = STATUS_TONES[request.status];

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('cancellation.title'),
      message: t('cancellation.message', { dates }),
      confirmLabel: t('cancellation.confirm'),
      cancelLabel: t('cancellation.keep'),
      destructive: true,
    });
    if (isConfirmed) await reportWrite(cancelRequest({ id: request.id }), t('cancellation.done'));
  }

  return (
    <Card gap="sm" aria-label={dates}>
      <Row align="flex-start" gap="sm">
        <Stack fill>
          <LeaveSummary request={request} />
        </Stack>
        <Pill label={t(`statuses.${request.status}`)} tone={tone} />
      </Row>
      {(request.reason !== '' || request.canCancel) && (
        <Row justify="space-between" gap="sm">
          <Text variant="small" style={styles.reason}>
            {request.reason}
          </Text>
          {request.canCancel && (
            <Button
              variant="text"
              size="small"
              tone="danger"
              label={t('cancellation.action')}
              loading={isLoading}
              style={styles.action}
              onPress={confirmCancellation}
            />
          )}
        </Row>
      )}
      {request.comment !== null && (
        <Notice
          tone="neutral"
          icon="chatbubble-outline"
          message={t('history.comment', { comment: request.comment })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
  // The text button's touch target reaches into the card's padding.
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
