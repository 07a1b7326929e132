import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { formatDate, toDate } from '@/shared/format/date';
import { useCancelDeletionRequestMutation, type DeletionRequest } from '@/store/api';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'neutral' } as const;

/** The member's own request, with its status. */
export function DeletionRequestCard({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation('privacy');
  const reportWrite = useReportedWrite();
  const [cancelRequest, { isLoading }] = useCancelDeletionRequestMutation();
  const { id, status, reason, comment } = request;

  const withdrawRequest = () => reportWrite(cancelRequest({ id }), t('request.withdrawn'));

  return (
    <Card variant="lead" gap="md">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">
          {t('request.sentOn', { date: formatDate(toDate(request.createdAt)) })}
        </Text>
        <Pill tone={TONES[status]} label={t(`request.statuses.${status}`)} />
      </Row>
      {reason !== '' && <Text color="textSecondary">{reason}</Text>}
      {comment !== '' && (
        <Notice
          tone="neutral"
          icon="chatbubble-outline"
          title={t('request.ownerComment')}
          message={comment}
        />
      )}
      {status === 'pending' && (
        <>
          <Text variant="small">{t('request.pendingHint')}</Text>
          <Button
            variant="tonal"
            label={t('request.withdraw')}
            loading={isLoading}
            onPress={withdrawRequest}
          />
        </>
      )}
    </Card>
  );
}
