import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import type { IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatTime, toDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import type { Notification, NotificationKind } from '@/store/api';

const TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  announcement: { icon: 'megaphone-outline', tone: 'primary' },
  leaveRequested: { icon: 'calendar-outline', tone: 'warning' },
  leaveDecided: { icon: 'calendar-outline', tone: 'primary' },
  leaveCancelled: { icon: 'calendar-clear-outline', tone: 'neutral' },
  correctionRequested: { icon: 'time-outline', tone: 'warning' },
  correctionDecided: { icon: 'time-outline', tone: 'primary' },
  slipPublished: { icon: 'receipt-outline', tone: 'success' },
  slipPaid: { icon: 'wallet-outline', tone: 'success' },
  payrollDraftReady: { icon: 'calculator-outline', tone: 'halfDay' },
  bankAccountChanged: { icon: 'card-outline', tone: 'danger' },
  birthdayWish: { icon: 'gift-outline', tone: 'holiday' },
  deletionRequested: { icon: 'trash-outline', tone: 'danger' },
  deletionDecided: { icon: 'shield-outline', tone: 'neutral' },
  message: { icon: 'chatbubble-outline', tone: 'primary' },
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { t } = useTranslation('notifications');
  const { formatRelativeDate } = useFormat();
  const styles = useStyles();
  const { kind, title, body, createdAt, read } = notification;

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...(TILES[kind] ?? TILES.message)} />
        <Stack gap="none" fill>
          <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
          {body !== '' && (
            <Text variant="small" color="textSecondary">
              {body}
            </Text>
          )}
          <Text variant="caption" color={read ? 'textSecondary' : 'primary'} style={styles.time}>
            {formatRelativeDate(toDate(createdAt))}, {formatTime(createdAt)}
          </Text>
        </Stack>
        {!read && <View role="img" aria-label={t('unread')} style={styles.unreadMarker} />}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  time: { marginTop: spacing.xs },
  unreadMarker: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
