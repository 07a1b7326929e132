import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { PeriodSwitcher } from '@/shared/components/PeriodSwitcher';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Row, Stack } from '@/shared/components/Stack';
import { StatTile } from '@/shared/components/StatTile';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetLeaveStatementQuery, useGetMemberQuery, type LeaveBalance } from '@/store/api';
import { useCanManageMember, useCurrentMember } from '@/store/useSession';

import { AdjustmentSheet } from '../components/AdjustmentSheet';
import { StatementLineRow } from '../components/StatementLineRow';
import { formatLeaveYear } from '../display';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

export default function LeaveStatementScreen({ route }: ScreenProps<'LeaveStatement'>) {
  const { t } = useTranslation(['leave', 'common']);
  const caller = useCurrentMember();
  const canManageMember = useCanManageMember();
  const { typeId, memberId = caller.id } = route.params;
  const isOwnLeave = memberId === caller.id;
  const [year, setYear] = useState<number>();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const query = useGetLeaveStatementQuery({ typeId, memberId, year });
  const member = useGetMemberQuery(isOwnLeave ? skipToken : { id: memberId }).currentData;

  // `data` outlives a change of year, so the switcher stays while the next statement loads.
  const period = query.data?.period;
  const statement = query.currentData;

  const canAdjust =
    canManageMember(memberId) && statement !== undefined && statement.summary.balance !== null;

  return (
    <Screen
      narrow
      title={t('statement.title')}
      onRefresh={query.refetch}
      footer={
        canAdjust && (
          <Button icon="create-outline" label={t('adjustment.title')} onPress={() => setIsAdjusting(true)} />
        )
      }
    >
      {period && (
        <PeriodSwitcher
          title={formatLeaveYear(period)}
          previous={{
            label: t('common:calendar.previousYear'),
            onPress: () => setYear((year ?? period.year) - 1),
          }}
          next={{ label: t('common:calendar.nextYear'), onPress: () => setYear((year ?? period.year) + 1) }}
        />
      )}
      <QueryState query={query} skeleton={<CardSkeleton lineCount={6} />}>
        {({ summary, lines }) => (
          <>
            <SummaryCard summary={summary} memberName={member?.name} />
            <SectionHeading title={t('statement.heading')} />
            {lines.length === 0 ? (
              <EmptyState compact illustration="calendar" title={t('statement.empty')} />
            ) : (
              <ListGroup>
                {lines.map((line, index) => (
                  <StatementLineRow key={index} line={line} />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryState>
      {isAdjusting && statement && (
        <AdjustmentSheet memberId={memberId} statement={statement} onClose={() => setIsAdjusting(false)} />
      )}
    </Screen>
  );
}

function SummaryCard({ summary, memberName }: { summary: LeaveBalance; memberName?: string }) {
  const { t } = useTranslation('leave');
  const { formatDays } = useFormat();
  const typeName = useLeaveTypeName()(summary.name);

  return (
    <Card variant="lead" gap="md">
      <Stack gap="none">
        <Text color="textSecondary">{memberName ? `${memberName} · ${typeName}` : typeName}</Text>
        <Text variant="display">
          {summary.balance === null
            ? t('balance.noLimit')
            : t('statement.runningBalance', { days: formatDays(summary.balance) })}
        </Text>
      </Stack>
      <Row wrap gap="sm" align="stretch">
        {summary.entitlement !== null && (
          <StatTile
            variant="tinted"
            tone="success"
            value={summary.entitlement}
            label={t('statement.granted')}
          />
        )}
        <StatTile variant="tinted" tone="primary" value={summary.used} label={t('statement.taken')} />
        <StatTile variant="tinted" tone="warning" value={summary.pending} label={t('statement.pending')} />
      </Row>
    </Card>
  );
}
