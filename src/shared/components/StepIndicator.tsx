import { useTranslation } from 'react-i18next';

import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface StepIndicatorProps {
  title: string;
  /** Starts at 1. */
  step: number;
  total: number;
}

export function StepIndicator({ title, step, total }: StepIndicatorProps) {
  const { t } = useTranslation('common');
  const label = t('form.step', { step, total });
  return (
    <Stack gap="sm">
      <Row justify="space-between" align="baseline">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </Row>
      <ProgressBar label={label} progress={step / total} />
    </Stack>
  );
}
