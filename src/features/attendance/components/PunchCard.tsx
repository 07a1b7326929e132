import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatTime } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { sizes } from '@/shared/theme/tokens';
import type { PunchStatus, WorkDay } from '@/store/api';
import type { RecentPunch } from '@/store/punchCardSlice';
import { useIsReadOnly } from '@/store/useIsReadOnly';

import { useLocationText } from '../hooks/useLocationText';
import { usePunchAction } from '../hooks/usePunchAction';
import { usePunchDay } from '../hooks/usePunchDay';
import { useQueuedPunchCount } from '../hooks/useQueuedPunchCount';
import { useReminders } from '../hooks/useReminders';
import { getShiftLengthMin, type PunchDay } from '../punch/punchDay';
import { LocationProblemNotice } from './LocationProblemNotice';
import { MissedDayNotice, RefusedPunchNotices } from './PunchNotices';

const STATE_TONES = { notIn: 'neutral', in: 'success', out: 'primary' } as const;
const NO_WORK_DAYS: WorkDay[] = [];

/**
 * The caller's punch card, which also keeps their reminders scheduled.
 * For a member without a `status`, who does not punch, it cancels the reminders and shows only refused punches.
 */
export function PunchCard({ status }: { status: PunchStatus | null | undefined }) {
  return status ? <ActivePunchCard status={status} /> : <InactivePunchCard />;
}

function InactivePunchCard() {
  useReminders(NO_WORK_DAYS, undefined);
  return <RefusedPunchNotices />;
}

function ActivePunchCard({ status }: { status: PunchStatus }) {
  const { t } = useTranslation('attendance');
  const day = usePunchDay(status);
  const nextType = day.state === 'in' ? 'out' : 'in';
  const { step, problem, startPunch, punchDespiteProblem } = usePunchAction(nextType);
  const queuedCount = useQueuedPunchCount();
  const isReadOnly = useIsReadOnly();
  useReminders(status.workDays, day);

  const hasQueuedPunches = queuedCount > (step === 'sending' ? 1 : 0);
  const lastPunch = day.entries.at(-1)?.stored;

  return (
    <>
      <Card variant="lead" gap="md" testID="punch-card">
        <Row align="flex-start">
          <ShiftSummary workDay={day.workDay} officeName={status.officeName} />
          <Stack gap="xs" align="flex-end" aria-live="polite">
            <Pill label={t(`punch.states.${day.state}`)} tone={STATE_TONES[day.state]} />
            {hasQueuedPunches && (
              <Pill label={t('punch.queued')} tone="warning" icon="cloud-offline-outline" />
            )}
          </Stack>
        </Row>
        <WorkedHours day={day} />
        <Button
          size="large"
          variant={day.state === 'out' ? 'tonal' : 'filled'}
          icon={nextType === 'in' ? 'log-in-outline' : 'log-out-outline'}
          label={t(step === 'idle' ? `punch.actions.${nextType}` : `punch.${step}`)}
          loading={step !== 'idle'}
          onPress={startPunch}
        />
        {problem && (
          <LocationProblemNotice
            problem={problem}
            allowUnlocatedPunch={status.allowUnlocatedPunch}
            onPunchAnyway={punchDespiteProblem}
          />
        )}
        <RefusedPunchNotices />
        {isReadOnly && <Notice tone="warning" icon="lock-closed-outline" message={t('punch.planExpired')} />}
        {hasQueuedPunches && (
          <Text variant="small" color="textSecondary" align="center">
            {t('punch.queuedHint', { count: queuedCount })}
          </Text>
        )}
        {lastPunch && day.workDay && <LastPunch punch={lastPunch} date={day.workDay.date} />}
      </Card>
      {status.missedDay && <MissedDayNotice missedDay={status.missedDay} />}
    </>
  );
}

function ShiftSummary({ workDay, officeName }: { workDay: WorkDay | undefined; officeName: string }) {
  const { t } = useTranslation('attendance');
  const getTitle = ({ dayOff, shiftStartsAt, shiftEndsAt }: WorkDay) =>
    dayOff ? t(`punch.dayOff.${dayOff}`) : `${formatTime(shiftStartsAt)} – ${formatTime(shiftEndsAt)}`;

  return (
    <Stack gap="none" fill>
      <Text variant="heading">{workDay ? getTitle(workDay) : t('punch.today')}</Text>
      <Text variant="small" color="textSecondary">
        {workDay ? `${workDay.shiftName} · ${officeName}` : officeName}
      </Text>
    </Stack>
  );
}

function WorkedHours({ day: { workDay, workedMin } }: { day: PunchDay }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormat();
  const shiftLengthMin = workDay && !workDay.dayOff ? getShiftLengthMin(workDay) : undefined;

  return (
    <Stack gap="xs">
      <Row align="baseline" gap="sm" wrap>
        <Text variant="headline">{formatDuration(workedMin)}</Text>
        <Text variant="small" color="textSecondary">
          {shiftLengthMin
            ? t('punch.workedOf', { total: formatDuration(shiftLengthMin) })
            : t('punch.workedToday')}
        </Text>
      </Row>
      {shiftLengthMin !== undefined && (
        <ProgressBar label={t('worked')} progress={workedMin / shiftLengthMin} tone="success" />
      )}
    </Stack>
  );
}

function LastPunch({ punch, date }: { punch: RecentPunch; date: string }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const locationText = useLocationText()(punch);
  const openLog = () => navigation.navigate('AttendanceDay', { date });

  if (punch.flagged) {
    const reasons = punch.flagReasons.map((reason) => t(`flags.${reason}`)).join(', ');
    return (
      <Notice
        tone="warning"
        icon="flag-outline"
        title={locationText}
        message={t('punch.savedFlagged', { reasons })}
        action={{ label: t('punch.openLog'), onPress: openLog }}
      />
    );
  }
  return (
    <Touchable aria-label={`${locationText}. ${t('punch.openLog')}`} onPress={openLog}>
      <Row gap="sm" style={{ minHeight: sizes.touchTarget }}>
        <Icon name="location-outline" size={18} color="success" />
        <Stack fill>
          <Text variant="small">{locationText}</Text>
        </Stack>
        <Text variant="smallStrong" color="primary">
          {t('punch.openLog')}
        </Text>
      </Row>
    </Touchable>
  );
}
