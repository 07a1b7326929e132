import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/useAdapters';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { ReasonSheet } from '@/shared/components/ReasonSheet';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { toDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { Tone } from '@/shared/theme/themes';
import { useIsWide } from '@/shared/theme/useIsWide';

import { SwipeToApprove } from './SwipeToApprove';

interface Decision {
  status: 'approved' | 'rejected';
  comment?: string;
}

interface ApprovalCardProps {
  memberName: string;
  /** The pill that names the kind of request. */
  kind: { label: string; tone: Tone };
  createdAt: string;
  /** Sends the decision. Let it reject, as `mutation(...).unwrap()` does, and the card shows the error. */
  onDecide: (decision: Decision) => Promise<unknown>;
  /** Asked before an approval that cannot be undone. */
  confirmApproval?: () => Promise<boolean>;
  approveLabel?: string;
  /** The facts to decide on. */
  children: ReactNode;
}

/** One request in the Approvals inbox: approve with a tap or a swipe, or reject with a comment. */
export function ApprovalCard({
  memberName,
  kind,
  createdAt,
  onDecide,
  confirmApproval,
  approveLabel,
  children,
}: ApprovalCardProps) {
  const { t } = useTranslation('approvals');
  const { formatRelativeDate } = useFormat();
  const { haptics } = useAdapters();
  const isWide = useIsWide();
  const getErrorText = useErrorText();
  const [isRejecting, setIsRejecting] = useState(false);
  // Stays true after a success, until the refetched inbox drops the card.
  const [isDeciding, setIsDeciding] = useState(false);
  const [error, setError] = useState<string>();

  async function approveRequest() {
    if (confirmApproval && !(await confirmApproval())) return;
    setIsDeciding(true);
    setError(undefined);
    try {
      await onDecide({ status: 'approved' });
      haptics.play('success');
      showToast(t('approved', { name: memberName }));
    } catch (caught) {
      setError(getErrorText(caught));
      setIsDeciding(false);
    }
  }

  async function rejectRequest(comment: string) {
    await onDecide({ status: 'rejected', comment });
    setIsDeciding(true);
    showToast(t('rejected', { name: memberName }), 'neutral');
  }

  return (
    <>
      <SwipeToApprove disabled={isDeciding} onApprove={() => void approveRequest()}>
        <Card gap="md" aria-label={`${memberName}, ${kind.label}`}>
          <Row>
            <Avatar name={memberName} />
            <Stack gap="none" fill>
              <Text variant="bodyStrong">{memberName}</Text>
              <Text variant="small" color="textSecondary">
                {t('askedOn', { date: formatRelativeDate(toDate(createdAt)) })}
              </Text>
            </Stack>
            <Pill {...kind} />
          </Row>
          <Stack style={isWide && styles.wideBody}>
            <Stack fill={isWide}>
              {children}
              {error !== undefined && <Notice tone="danger" message={error} />}
            </Stack>
            <Row align="stretch" style={isWide && styles.wideActions}>
              <Button
                fill
                variant="tonal"
                tone="danger"
                label={t('reject')}
                disabled={isDeciding}
                onPress={() => setIsRejecting(true)}
              />
              <Button
                fill
                icon="checkmark"
                label={approveLabel ?? t('approve')}
                loading={isDeciding}
                onPress={approveRequest}
              />
            </Row>
          </Stack>
        </Card>
      </SwipeToApprove>
      <ReasonSheet
        visible={isRejecting}
        title={t('rejection.title')}
        subtitle={t('rejection.subtitle', { name: memberName })}
        label={t('rejection.comment')}
        submitLabel={t('rejection.submit')}
        tone="danger"
        onSubmit={rejectRequest}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wideBody: { flexDirection: 'row', alignItems: 'flex-end' },
  wideActions: { width: 340 },
});
