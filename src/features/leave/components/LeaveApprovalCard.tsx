import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/features/approvals/components/ApprovalCard';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import { useDecideLeaveRequestMutation, type LeaveApproval } from '@/store/api';

import { LeaveSummary } from './LeaveSummary';

export function LeaveApprovalCard({ approval }: { approval: LeaveApproval }) {
  const { t } = useTranslation(['leave', 'approvals']);
  const { formatDays } = useFormat();
  const [decideRequest] = useDecideLeaveRequestMutation();
  const { request, memberName, balance, awayCount, awayNames } = approval;

  function describeColleagues(): string {
    if (awayCount === 0) return t('approval.nobodyAway');
    const moreCount = awayCount - awayNames.length;
    const names = awayNames.join(', ');
    return moreCount > 0 ? t('approval.awayAndMore', { names, moreCount }) : t('approval.away', { names });
  }

  return (
    <ApprovalCard
      memberName={memberName}
      kind={{ label: t('approvals:kinds.leave'), tone: 'primary' }}
      createdAt={request.createdAt}
      onDecide={(leaveDecision) => decideRequest({ id: request.id, leaveDecision }).unwrap()}
    >
      <LeaveSummary request={request} />
      <Stack gap="xs">
        {request.reason !== '' && <Fact icon="chatbubble-outline" text={request.reason} />}
        {balance !== null && (
          <Fact icon="pie-chart-outline" text={t('approval.balance', { days: formatDays(balance) })} />
        )}
        {!request.paid && <Fact icon="wallet-outline" text={t('request.unpaidNote')} />}
        <Fact icon="people-outline" text={describeColleagues()} isWarning={awayCount > 0} />
      </Stack>
    </ApprovalCard>
  );
}

function Fact({ icon, text, isWarning = false }: { icon: IconName; text: string; isWarning?: boolean }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color={isWarning ? 'warning' : 'textSecondary'} />
      <Text variant="small" color={isWarning ? 'warning' : 'text'}>
        {text}
      </Text>
    </Row>
  );
}
