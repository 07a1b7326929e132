import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/features/approvals/components/ApprovalCard';
import { confirmAction } from '@/shared/components/confirm';
import { Text } from '@/shared/components/Text';
import { useDecideDeletionRequestMutation, type DeletionRequest } from '@/store/api';

export function DeletionApprovalCard({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation(['privacy', 'approvals']);
  const [decideRequest] = useDecideDeletionRequestMutation();
  const { id, memberName: name, reason } = request;

  return (
    <ApprovalCard
      memberName={name}
      kind={{ label: t('approvals:kinds.deletion'), tone: 'danger' }}
      createdAt={request.createdAt}
      approveLabel={t('approval.erase')}
      confirmApproval={() =>
        confirmAction({
          title: t('approval.confirmTitle', { name }),
          message: `${t('approval.confirmMessage', { name })} ${t('erasure.backups.text')}`,
          confirmLabel: t('approval.confirm'),
          destructive: true,
        })
      }
      onDecide={(deletionDecision) => decideRequest({ id, deletionDecision }).unwrap()}
    >
      {reason !== '' && <Text>{reason}</Text>}
      {(['erased', 'kept'] as const).map((part) => (
        <Text key={part} variant="small" color="textSecondary">
          <Text variant="smallStrong">{t(`erasure.${part}.title`)}: </Text>
          {t(`erasure.${part}.text`)}
        </Text>
      ))}
    </ApprovalCard>
  );
}
