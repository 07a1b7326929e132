import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import type { LeaveBalance } from '@/store/api';

import { getColumnCount } from '../display';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

interface LeaveTypeTilesProps {
  balances: LeaveBalance[];
  value: string;
  onChange: (typeId: string) => void;
}

/** A choice of leave type that shows how many days of each can still be requested. */
export function LeaveTypeTiles({ balances, value, onChange }: LeaveTypeTilesProps) {
  const { t } = useTranslation('leave');
  const styles = useStyles();
  const getTypeName = useLeaveTypeName();
  // Leaves room for the gaps; the tiles grow to fill the row.
  const flexBasis = `${85 / getColumnCount(balances.length)}%` as const;

  if (balances.length === 0) return <Notice tone="warning" message={t('balance.noTypes')} />;
  return (
    <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('request.type')}>
      {balances.map(({ typeId, name, available }) => {
        const isSelected = typeId === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={typeId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(typeId)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            <Text variant="smallStrong" color={color} align="center">
              {getTypeName(name)}
            </Text>
            <View style={styles.figure}>
              {available === null ? (
                <Icon name="infinite-outline" size={26} color={color} />
              ) : (
                <Text variant="headline" color={color}>
                  {available}
                </Text>
              )}
            </View>
            <Text variant="caption" color="textSecondary" align="center">
              {t(available === null ? 'balance.noLimit' : 'request.available')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  figure: { flexGrow: 1, justifyContent: 'center' },
}));
