import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton, ListSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { useFormat } from '@/shared/format/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetAttendanceLogQuery, type AttendanceLog } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { CorrectionApprovalCard } from '../components/CorrectionApprovalCard';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { CorrectionNotice, FlagNotice, RequestNotice } from '../components/DayNotices';
import { DayOverview } from '../components/DayOverview';
import { PunchTimeline } from '../components/PunchTimeline';

export default function AttendanceDayScreen({ route, navigation }: ScreenProps<'AttendanceDay'>) {
  const { date, memberId } = route.params;
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const query = useGetAttendanceLogQuery({ date, memberId });
  const [isCorrecting, setIsCorrecting] = useState(false);
  const log = query.currentData;

  const footer = log?.canCorrect ? (
    <Button icon="create-outline" label={t('correction.open')} onPress={() => setIsCorrecting(true)} />
  ) : (
    log?.canRequestCorrection && (
      <Button
        icon="create-outline"
        label={t('request.open')}
        onPress={() => navigation.navigate('CorrectionRequest', { date })}
      />
    )
  );
  const skeleton = (
    <Stack>
      <CardSkeleton />
      <ListSkeleton rowCount={2} />
    </Stack>
  );

  return (
    <Screen narrow title={formatDateWithWeekday(date)} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={skeleton}>
        {(loadedLog) => <DayLog log={loadedLog} />}
      </QueryState>
      {isCorrecting && log && <CorrectionSheet day={log.day} onClose={() => setIsCorrecting(false)} />}
    </Screen>
  );
}

function DayLog({ log }: { log: AttendanceLog }) {
  const { t } = useTranslation('attendance');
  const { day, correctionRequest: request } = log;
  const isOwnDay = useCurrentMember().id === day.memberId;
  const isDecidable = request?.status === 'pending' && log.canCorrect;

  return (
    <>
      <DayOverview log={log} />
      {day.correctedBy ? (
        <CorrectionNotice log={log} />
      ) : (
        day.flagReasons.length > 0 && <FlagNotice log={log} />
      )}
      {isDecidable && <CorrectionApprovalCard key={request.id} request={request} />}
      {request && !isDecidable && request.status !== 'approved' && (
        <RequestNotice request={request} isOwn={isOwnDay} />
      )}
      <SectionHeading title={t('log.punches')} />
      {day.punches.length > 0 ? (
        <PunchTimeline date={day.date} punches={day.punches} />
      ) : (
        <Card>
          <EmptyState compact illustration="clock" title={t('log.noPunches')} />
        </Card>
      )}
    </>
  );
}
