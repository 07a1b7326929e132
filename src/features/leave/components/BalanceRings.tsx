import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Donut, type ChartSegment } from '@/shared/components/Donut';
import type { QueryResult } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { Skeleton } from '@/shared/components/Skeleton';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useIsWide } from '@/shared/theme/useIsWide';
import type { LeaveBalance, LeaveBalanceList } from '@/store/api';

import { getColumnCount } from '../display';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

interface BalanceRingsProps {
  query: QueryResult<LeaveBalanceList>;
  /** Omitted for the caller's own balances. */
  memberId?: string;
}

const RING_SIZE = 78;
const WIDE_COLUMN_COUNT = 6;
const RING_TONES: Tone[] = ['primary', 'success', 'halfDay', 'holiday'];

/** A card with one ring for each leave type. A ring opens its statement. */
export function BalanceRings({ query, memberId }: BalanceRingsProps) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const isWide = useIsWide();

  return (
    <QueryState query={query} skeleton={<RingsSkeleton />}>
      {({ items }) => (
        <Card variant="lead" style={styles.card}>
          {items.length === 0 && (
            <Text color="textSecondary" align="center">
              {t('balance.noTypes')}
            </Text>
          )}
          <Row wrap gap="none" align="flex-start" justify="space-evenly">
            {items.map((balance, index) => (
              <BalanceRing
                key={balance.typeId}
                balance={balance}
                tone={RING_TONES[index % RING_TONES.length] ?? 'primary'}
                columnCount={isWide ? WIDE_COLUMN_COUNT : getColumnCount(items.length)}
                onPress={() => navigation.navigate('LeaveStatement', { typeId: balance.typeId, memberId })}
              />
            ))}
          </Row>
        </Card>
      )}
    </QueryState>
  );
}

interface BalanceRingProps {
  balance: LeaveBalance;
  tone: Tone;
  columnCount: number;
  onPress: () => void;
}

function BalanceRing({
  balance: { balance, entitlement, used, pending, ...type },
  tone,
  columnCount,
  onPress,
}: BalanceRingProps) {
  const { t } = useTranslation('leave');
  const name = useLeaveTypeName()(type.name);
  const isUnlimited = balance === null || entitlement === null;
  const label = isUnlimited
    ? t('balance.unlimitedLabel', { name, used })
    : t('balance.limitedLabel', { name, balance, entitlement });
  const segments: ChartSegment[] = isUnlimited
    ? []
    : [
        { value: balance - pending, tone },
        { value: Math.min(pending, balance), tone: 'warning' },
      ];

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.ring, { width: `${100 / columnCount}%` }]}>
      <View aria-hidden>
        <Donut label={label} segments={segments} total={entitlement ?? 0} size={RING_SIZE}>
          <Text
            variant="title"
            color={!isUnlimited && balance < 0 ? 'danger' : 'text'}
            maxFontSizeMultiplier={1.1}
            style={styles.figure}
          >
            {balance ?? used}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {t(isUnlimited ? 'balance.taken' : 'balance.left')}
          </Text>
        </Donut>
      </View>
      <Stack gap="none" align="center">
        <Text variant="smallStrong" align="center">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {isUnlimited ? t('balance.noLimit') : t('balance.outOf', { days: entitlement })}
        </Text>
        {pending > 0 && (
          <Text variant="captionStrong" color="warning" align="center">
            {t('balance.pending', { days: pending })}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

function RingsSkeleton() {
  return (
    <Card variant="lead" style={styles.card}>
      <Row gap="none" justify="space-around">
        {[0, 1, 2].map((index) => (
          <Stack key={index} align="center" style={styles.ring}>
            <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.full} />
            <Skeleton width={56} height={28} />
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  ring: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  figure: { marginBottom: -spacing.sm },
});
