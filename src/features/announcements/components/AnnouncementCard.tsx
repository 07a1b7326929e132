import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { toDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import type { Announcement } from '@/store/api';

/** The preview of an announcement. A tap opens it. */
export function AnnouncementCard({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation('announcements');
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const { id, title, body, pinned, read, authorName, createdAt } = announcement;
  const details = [...(pinned ? [t('pinned')] : []), authorName, formatRelativeDate(toDate(createdAt))];

  return (
    <Card gap="sm" onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: id })}>
      <Row align="flex-start">
        <IconTile
          icon={pinned ? 'bookmark-outline' : 'megaphone-outline'}
          tone={pinned ? 'warning' : 'primary'}
        />
        <Stack gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </Stack>
        {!read && <Pill label={t('unread')} tone="primary" />}
      </Row>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {body.replace(/\s+/g, ' ')}
      </Text>
    </Card>
  );
}
