import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { Pill } from '@/shared/components/Pill';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate, formatTimeRange, getToday } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { spacing } from '@/shared/theme/tokens';
import { useDeleteShiftMutation, useListShiftsQuery, type Shift } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';
import { useIsOwner } from '@/store/useSession';

import { RecordCard } from '../components/RecordCard';
import { isNightShift } from '../shiftTimes';

export default function ShiftsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const query = useListShiftsQuery(ALL_RECORDS);

  return (
    <ListScreen
      narrow
      title={t('shift.title')}
      query={query}
      skeleton={<ListSkeleton rowCount={2} />}
      empty={<EmptyState illustration="clock" title={t('shift.empty')} />}
      floatingAction={
        isOwner ? { label: t('shift.add'), onPress: () => navigation.navigate('ShiftForm') } : undefined
      }
      getKey={(shift) => shift.id}
      renderItem={(shift) => <ShiftCard key={shift.id} shift={shift} isEditable={isOwner} />}
    >
      <Text variant="small" color="textSecondary">
        {t(isOwner ? 'shift.intro' : 'shift.ownerOnly')}
      </Text>
    </ListScreen>
  );
}

function ShiftCard({ shift, isEditable }: { shift: Shift; isEditable: boolean }) {
  const { t } = useTranslation('settings');
  const { formatWeekday } = useFormat();
  const navigation = useNavigation();
  const [deleteShift] = useDeleteShiftMutation();
  const isNight = isNightShift(shift.start, shift.end);
  const days = shift.weekOffs.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
  const actions = {
    onEdit: () => navigation.navigate('ShiftForm', { shiftId: shift.id }),
    onDelete: () => deleteShift({ id: shift.id }).unwrap(),
    deletionMessage: t('shift.deletionMessage'),
  };

  return (
    <RecordCard
      icon={isNight ? 'moon-outline' : 'sunny-outline'}
      tone={isNight ? 'halfDay' : 'warning'}
      title={shift.name}
      subtitle={formatTimeRange(shift.start, shift.end)}
      actions={isEditable ? actions : undefined}
    >
      <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
        <Pill label={days ? t('shift.offOn', { days }) : t('shift.noWeekOff')} />
        <Pill label={t('shift.graceSummary', { minutes: shift.graceMin })} />
        {isNight && <Pill tone="halfDay" label={t('shift.endsNextDay')} />}
        {shift.effectiveFrom && shift.effectiveFrom > getToday() && (
          <Pill tone="primary" label={t('shift.from', { date: formatDate(shift.effectiveFrom) })} />
        )}
      </Row>
    </RecordCard>
  );
}
