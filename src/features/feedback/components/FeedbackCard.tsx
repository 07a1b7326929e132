import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useFormat } from '@/shared/format/useFormat';
import { sizes } from '@/shared/theme/tokens';
import { useUpdateFeedbackMutation, type Feedback } from '@/store/api';

import { Stars } from './Stars';

export function FeedbackCard({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation('feedback');
  const { formatRelativeDate } = useFormat();
  const reportWrite = useReportedWrite();
  const [updateFeedback, { isLoading }] = useUpdateFeedbackMutation();
  const { id, memberName, rating, text, reviewed, createdAt } = feedback;

  const toggleReviewed = () =>
    reportWrite(
      updateFeedback({ id, feedbackPatch: { reviewed: !reviewed } }),
      t(reviewed ? 'inbox.markedUnreviewed' : 'inbox.markedReviewed'),
    );

  return (
    <Card>
      <Row>
        {memberName ? (
          <Avatar name={memberName} />
        ) : (
          <IconTile icon="eye-off-outline" tone="neutral" size={sizes.touchTarget} />
        )}
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{memberName ?? t('inbox.anonymous')}</Text>
          <Row gap="sm" wrap>
            <Stars rating={rating} />
            <Text variant="small" color="textSecondary">
              {formatRelativeDate(createdAt)}
            </Text>
          </Row>
        </Stack>
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      <Row justify="flex-end">
        <Button
          size="small"
          variant={reviewed ? 'text' : 'tonal'}
          icon={reviewed ? 'arrow-undo-outline' : 'checkmark'}
          label={t(reviewed ? 'inbox.markUnreviewed' : 'inbox.markReviewed')}
          loading={isLoading}
          onPress={toggleReviewed}
        />
      </Row>
    </Card>
  );
}
