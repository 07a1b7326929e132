import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { formatDate, toDate } from '@/shared/format/date';
import { useCurrentMember } from '@/store/useSession';

import { getPlanTone, type PlanState } from '../planAppearance';

/** Tells everyone that the company is read-only, and managers how long the trial or an ending plan has left. */
export function PlanBanner({ plan }: { plan: PlanState }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { appRole } = useCurrentMember();
  const { planStatus, planDaysLeft = 0 } = plan;
  const tone = getPlanTone(plan);
  const openPlan = appRole === 'owner' ? () => navigation.navigate('Plan') : undefined;

  if (planStatus === 'expired') {
    return (
      <Card variant="flush">
        <ListRow
          icon="lock-closed-outline"
          tone={tone}
          title={t('banner.readOnly')}
          subtitle={t(`banner.readOnlyHints.${appRole}`)}
          onPress={openPlan}
        />
      </Card>
    );
  }
  if (appRole === 'employee' || tone === 'success') return null;
  return (
    <Card variant="flush">
      <ListRow
        icon="hourglass-outline"
        tone={tone}
        title={
          planDaysLeft === 0
            ? t(`banner.endsToday.${planStatus}`)
            : t(`banner.endsIn.${planStatus}`, { count: planDaysLeft })
        }
        subtitle={t(openPlan ? 'banner.ownerHint' : 'banner.hrHint', {
          date: formatDate(toDate(plan.planEndsAt)),
        })}
        onPress={openPlan}
      />
    </Card>
  );
}
