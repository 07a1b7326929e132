import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate, formatTime, toDate } from '@/shared/format/date';
import { makeStyles } from '@/shared/theme/makeStyles';
import { spacing } from '@/shared/theme/tokens';
import type { Punch } from '@/store/api';

import { useLocationText } from '../hooks/useLocationText';

const TYPE_APPEARANCE = {
  in: { icon: 'log-in-outline', tone: 'success' },
  out: { icon: 'log-out-outline', tone: 'primary' },
} as const;

/** The punches of the work day `date`, with their times, places and flags. */
export function PunchTimeline({ date, punches }: { date: string; punches: Punch[] }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const getLocationText = useLocationText();

  return (
    <Card>
      <View role="list">
        {punches.map((punch, index) => {
          const isLast = index === punches.length - 1;
          const punchDate = toDate(punch.at);
          return (
            <Row key={punch.id} role="listitem" align="stretch">
              <Stack gap="none" align="center">
                <IconTile {...TYPE_APPEARANCE[punch.type]} />
                {!isLast && <View style={styles.connector} />}
              </Stack>
              <Stack gap="none" fill style={!isLast && styles.spaced}>
                <Row justify="space-between" gap="sm" wrap>
                  <Text variant="bodyStrong">{t(`log.punchTypes.${punch.type}`)}</Text>
                  <Text variant="bodyStrong">
                    {formatTime(punch.at)}
                    {punchDate !== date && `, ${formatDate(punchDate)}`}
                  </Text>
                </Row>
                <Text variant="small" color="textSecondary">
                  {getLocationText(punch)}
                </Text>
                {punch.flagReasons.length > 0 && (
                  <Row gap="xs" wrap style={styles.flags}>
                    {punch.flagReasons.map((reason) => (
                      <Pill key={reason} icon="flag" tone="warning" label={t(`flags.${reason}`)} />
                    ))}
                  </Row>
                )}
              </Stack>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.track },
  spaced: { paddingBottom: spacing.xl },
  flags: { paddingTop: spacing.xs },
}));
