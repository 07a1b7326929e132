import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { spacing } from '@/shared/theme/tokens';
import type { PayrollDue, TeamSummary } from '@/store/api';

const PENDING_KINDS = [
  { kind: 'leave', icon: 'sunny-outline', tone: 'primary' },
  { kind: 'corrections', icon: 'create-outline', tone: 'halfDay' },
  { kind: 'deletions', icon: 'shield-outline', tone: 'warning' },
] as const;

/** The payroll row is highlighted from this many days before the payroll day. */
const DUE_SOON_DAY_COUNT = 3;

export function WaitingList({ team: { pending, attendance, payrollDue } }: { team: TeamSummary }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const pendingKinds = PENDING_KINDS.filter(({ kind }) => pending[kind] > 0);

  return (
    <Card variant="flush" style={styles.card}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
        {t('waiting.title')}
      </Text>
      {pendingKinds.map(({ kind, icon, tone }) => (
        <ListRow
          key={kind}
          icon={icon}
          tone={tone}
          title={t(`waiting.${kind}`, { count: pending[kind] })}
          onPress={() => navigation.navigate('Approvals')}
        />
      ))}
      {attendance.flagged > 0 && (
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('waiting.flagged', { count: attendance.flagged })}
          onPress={() => navigation.navigate('TeamAttendance', { flagged: true })}
        />
      )}
      {pendingKinds.length === 0 && attendance.flagged === 0 && (
        <ListRow icon="checkmark-circle-outline" tone="success" title={t('waiting.none')} />
      )}
      <PayrollDueRow due={payrollDue} />
    </Card>
  );
}

function PayrollDueRow({ due: { month, payday, daysLeft, runId } }: { due: PayrollDue }) {
  const { t } = useTranslation('home');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const isDue = daysLeft <= DUE_SOON_DAY_COUNT;

  return (
    <ListRow
      icon="wallet-outline"
      tone={isDue ? 'warning' : 'success'}
      title={t('payroll.title', { month: formatMonth(month) })}
      subtitle={runId ? t('payroll.draftReady') : t('payroll.payday', { date: formatDate(payday) })}
      trailing={isDue && <Pill tone="warning" label={t('payroll.due')} />}
      onPress={() =>
        runId ? navigation.navigate('PayrollRun', { runId }) : navigation.navigate('PayrollRuns')
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
