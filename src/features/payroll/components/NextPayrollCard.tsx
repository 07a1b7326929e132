import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { MonthPicker } from '@/shared/components/MonthPicker';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { addMonths, formatDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { useCreatePayrollRunMutation, type PayrollDue, type PayrollRun } from '@/store/api';

/** The month that is due, with the button that generates or opens its draft. */
export function NextPayrollCard({ due, runs }: { due: PayrollDue; runs: readonly PayrollRun[] }) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [createRun, { isLoading }] = useCreatePayrollRunMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function openMonth(month: string) {
    try {
      const existingRunId = month === due.month ? due.runId : runs.find((run) => run.month === month)?.id;
      const runId = existingRunId ?? (await createRun({ payrollRunInput: { month } }).unwrap()).id;
      navigation.navigate('PayrollRun', { runId });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card variant="lead">
      <Row justify="space-between" wrap gap="xs">
        <Text variant="smallStrong" color="textSecondary">
          {t('runs.next')}
        </Text>
        <DeadlinePill daysLeft={due.daysLeft} />
      </Row>
      <Columns>
        <Stack gap="none">
          <Text variant="headline">{formatMonth(due.month)}</Text>
          <Text variant="small" color="textSecondary">
            {t('runs.payday', { date: formatDate(due.payday) })}
          </Text>
        </Stack>
        <Stack gap="xs">
          <Button
            label={t(due.runId ? 'runs.openDraft' : 'runs.generate')}
            loading={isLoading}
            onPress={() => openMonth(due.month)}
          />
          <Button
            variant="text"
            size="small"
            label={t('runs.otherMonth')}
            disabled={isLoading}
            onPress={() => setIsPickerOpen(true)}
          />
        </Stack>
      </Columns>
      {isPickerOpen && (
        <MonthPicker
          title={t('runs.pickMonth')}
          month={due.month}
          max={addMonths(due.month, 1)}
          onSelect={(month) => void openMonth(month)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

function DeadlinePill({ daysLeft }: { daysLeft: number }) {
  const { t } = useTranslation('payroll');
  if (daysLeft < 0) return <Pill tone="danger" label={t('runs.daysLate', { count: -daysLeft })} />;
  if (daysLeft === 0) return <Pill tone="warning" label={t('runs.dueToday')} />;
  return <Pill tone="primary" label={t('runs.daysLeft', { count: daysLeft })} />;
}
