import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { AttendanceDay } from '@/store/api';

import { CATEGORY_APPEARANCE } from '../dayAppearance';
import { DayPill } from './DayPill';

const MARKS = ['present', 'halfDay', 'absent'] as const;

export type Mark = (typeof MARKS)[number];

interface MarkingRowProps {
  day: AttendanceDay;
  /** The unsaved choice. */
  mark: Mark | undefined;
  /** Undefined takes the unsaved choice back. */
  onChange: (mark: Mark | undefined) => void;
}

/** One member in "Mark the team", with a button for each mark. */
export function MarkingRow({ day, mark, onChange }: MarkingRowProps) {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { tints, colors } = useTheme();
  const savedMark = day.correctedBy ? MARKS.find((candidate) => candidate === day.status) : undefined;
  const selectedMark = mark ?? savedMark;

  return (
    <Card gap="sm" style={styles.card}>
      <Row>
        <Avatar name={day.memberName} size="small" />
        <Stack fill>
          <Text variant="bodyStrong">{day.memberName}</Text>
        </Stack>
        {selectedMark === undefined && <DayPill day={day} />}
      </Row>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label={day.memberName}>
        {MARKS.map((candidate) => {
          const { tone, icon } = CATEGORY_APPEARANCE[candidate];
          const isSelected = candidate === selectedMark;
          return (
            <Touchable
              key={candidate}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${day.memberName}: ${t(`categories.${candidate}`)}`}
              style={[
                styles.option,
                isSelected && { backgroundColor: tints[tone], borderColor: colors[tone] },
              ]}
              onPress={() => onChange(isSelected || candidate === savedMark ? undefined : candidate)}
            >
              {isSelected && <Icon name={icon} size={16} color={tone} />}
              <Text variant="smallStrong" color={isSelected ? tone : 'textSecondary'} align="center">
                {t(`categories.${candidate}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: spacing.md },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
}));
