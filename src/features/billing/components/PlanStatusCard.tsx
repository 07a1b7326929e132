import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDateTime } from '@/shared/format/date';

import { getPlanTone, type PlanState } from '../planAppearance';

const ICONS = {
  trial: 'hourglass-outline',
  active: 'shield-checkmark-outline',
  expired: 'lock-closed-outline',
} as const;

export function PlanStatusCard({ plan }: { plan: PlanState }) {
  const { t } = useTranslation('billing');
  const { planStatus, planDaysLeft } = plan;
  const tone = getPlanTone(plan);
  const time = formatDateTime(plan.planEndsAt);

  function getHeadline() {
    if (planDaysLeft === undefined) return t('status.readOnly');
    return planDaysLeft === 0 ? t('status.lastDay') : t('status.daysLeft', { count: planDaysLeft });
  }

  return (
    <Card variant="lead" gap="md">
      <Row justify="space-between">
        <IconTile icon={ICONS[planStatus]} tone={tone} size={48} />
        <Pill tone={tone} label={t(`status.names.${planStatus}`)} />
      </Row>
      <Stack gap="none">
        <Text variant="display">{getHeadline()}</Text>
        <Text variant="small" color="textSecondary">
          {t(planStatus === 'expired' ? 'status.ended' : 'status.ends', { time })}
        </Text>
      </Stack>
      <Text>{t(`status.explanations.${planStatus}`)}</Text>
    </Card>
  );
}
