import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/features/approvals/components/ApprovalCard';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatTimeRange } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { useDecideCorrectionRequestMutation, type CorrectionRequest } from '@/store/api';

import { DayPill } from './DayPill';

export function CorrectionApprovalCard({ request }: { request: CorrectionRequest }) {
  const { t } = useTranslation(['attendance', 'approvals']);
  const { formatDateWithWeekday } = useFormat();
  const [decideRequest] = useDecideCorrectionRequestMutation();

  return (
    <ApprovalCard
      memberName={request.memberName}
      kind={{ label: t('approvals:kinds.correction'), tone: 'warning' }}
      createdAt={request.createdAt}
      onDecide={(correctionDecision) => decideRequest({ id: request.id, correctionDecision }).unwrap()}
    >
      <Stack gap="none">
        <Text variant="heading">{formatDateWithWeekday(request.date)}</Text>
        <Text variant="small" color="textSecondary">
          {t('request.claimedHours', { hours: formatTimeRange(request.inTime, request.outTime) })}
        </Text>
      </Stack>
      <Text>{request.reason}</Text>
      <Row gap="sm" wrap>
        <Text variant="small" color="textSecondary">
          {t('request.outcome')}
        </Text>
        <DayPill day={{ category: request.dayStatus, halfDayLeave: false }} />
      </Row>
    </ApprovalCard>
  );
}
