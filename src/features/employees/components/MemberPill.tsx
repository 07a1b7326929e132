import { useTranslation } from 'react-i18next';

import { Pill } from '@/shared/components/Pill';
import type { Member } from '@/store/api';

/** The one fact about a member that a list needs most: an unusual status, then a manager's role. */
export function MemberPill({ member }: { member: Member }) {
  const { t } = useTranslation(['employees', 'common']);

  if (member.status === 'inactive') return <Pill label={t('statuses.inactive')} tone="neutral" />;
  if (member.lastWorkingDay) return <Pill label={t('statuses.leaving')} tone="danger" />;
  if (!member.mobile && !member.email) return <Pill label={t('statuses.manual')} tone="neutral" />;
  if (member.status === 'invited') {
    const isInvited = member.inviteStatus === 'sent' || member.inviteStatus === 'queued';
    return <Pill label={t(isInvited ? 'statuses.invited' : 'statuses.notInvited')} tone="warning" />;
  }
  if (member.appRole !== 'employee')
    return <Pill label={t(`common:roles.${member.appRole}`)} tone="primary" />;
  return <Pill label={t('statuses.active')} tone="success" />;
}
