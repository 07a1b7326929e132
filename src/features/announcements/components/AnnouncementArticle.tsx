import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { formatDateTime } from '@/shared/format/date';
import type { Announcement } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

export function AnnouncementArticle({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation(['announcements', 'common']);
  const { textSharing } = useAdapters();
  const { companyName } = useCurrentMember();
  const showError = useErrorToast();
  const { title, body, pinned, edited, authorName, createdAt, readCount } = announcement;

  async function shareAnnouncement() {
    const result = await textSharing.shareText(`${title}\n\n${body}\n\n– ${companyName}`).catch(showError);
    if (result === 'copied') showToast(t('detail.copied'));
  }

  return (
    <>
      <Card variant="lead" gap="lg">
        <Stack gap="sm">
          {pinned && <Pill label={t('pinned')} tone="warning" icon="bookmark" />}
          <Text variant="headline" role="heading" aria-level={2} selectable>
            {title}
          </Text>
          <Row>
            <Avatar name={authorName} size="small" />
            <Stack gap="none" fill>
              <Text variant="smallStrong">{authorName}</Text>
              <Text variant="caption" color="textSecondary">
                {formatDateTime(createdAt)}
                {edited && ` · ${t('edited')}`}
              </Text>
            </Stack>
          </Row>
        </Stack>
        <Divider />
        <Text selectable>{body}</Text>
      </Card>
      <Button
        variant="tonal"
        icon="share-social-outline"
        label={t('common:actions.share')}
        onPress={shareAnnouncement}
      />
      {readCount !== undefined && (
        <Row gap="sm" justify="center">
          <Icon name="eye-outline" size={18} color="textSecondary" />
          <Text variant="small" color="textSecondary">
            {readCount > 0 ? t('detail.readCount', { count: readCount }) : t('detail.readByNobody')}
          </Text>
        </Row>
      )}
    </>
  );
}
