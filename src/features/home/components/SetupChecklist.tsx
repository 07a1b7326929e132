import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { spacing } from '@/shared/theme/tokens';
import { type SetupChecklistItem, type SetupStep, useDismissSetupStepMutation } from '@/store/api';

const STEPS = {
  workingHours: { route: 'Shifts', icon: 'time-outline' },
  staff: { route: 'Employees', icon: 'people-outline' },
  leave: { route: 'LeaveTypes', icon: 'sunny-outline' },
  holidays: { route: 'Holidays', icon: 'sparkles-outline' },
  payrollRules: { route: 'PayrollRules', icon: 'calculator-outline' },
} as const;

/** Lists only the remaining steps, so that today's attendance moves up as the owner goes. */
export function SetupChecklist({ items }: { items: readonly SetupChecklistItem[] }) {
  const { t } = useTranslation('home');
  const remainingItems = items.filter(({ done }) => !done);
  const doneCount = items.length - remainingItems.length;
  const progressText = t('setup.progress', { doneCount, total: items.length });

  return (
    <Card variant="flush" style={styles.card}>
      <Stack gap="sm" style={styles.heading}>
        <Row justify="space-between" wrap gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {t('setup.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {progressText}
          </Text>
        </Row>
        <ProgressBar label={progressText} progress={doneCount / items.length} tone="success" />
      </Stack>
      {remainingItems.map(({ step }) => (
        <StepRow key={step} step={step} />
      ))}
    </Card>
  );
}

function StepRow({ step }: { step: SetupStep }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [dismissStep, { isLoading }] = useDismissSetupStepMutation();
  const { route, icon } = STEPS[step];
  const title = t(`setup.steps.${step}.title`);

  return (
    <Row gap="none" style={styles.step}>
      <Stack fill>
        <ListRow
          icon={icon}
          tone="primary"
          title={title}
          subtitle={t(`setup.steps.${step}.hint`)}
          showChevron={false}
          onPress={() => navigation.navigate(route)}
        />
      </Stack>
      <Button
        variant="text"
        size="small"
        tone="neutral"
        label={t('setup.skip')}
        aria-label={t('setup.skipStep', { title })}
        loading={isLoading}
        onPress={() => dismissStep({ setupStepDismissal: { step } }).unwrap().catch(showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  heading: { padding: spacing.lg, paddingBottom: spacing.sm },
  step: { paddingRight: spacing.xs },
});
