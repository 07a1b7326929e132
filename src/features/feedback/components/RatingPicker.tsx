import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/useAdapters';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { sizes, spacing } from '@/shared/theme/tokens';

import { RATINGS, Star } from './Stars';

interface RatingPickerProps {
  label: string;
  /** 0 until the user has chosen. */
  value: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingPicker({ label, value, onChange, error }: RatingPickerProps) {
  const { t } = useTranslation('feedback');
  const { haptics } = useAdapters();
  const selected = RATINGS.find((rating) => rating === value);

  function selectRating(rating: number) {
    haptics.play('selection');
    onChange(rating);
  }

  return (
    <Stack gap="sm" align="center">
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {label}
      </Text>
      <Row gap="none" role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={`${t('ratingLabel', { rating })}, ${t(`ratings.stars${rating}`)}`}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Star isFilled={rating <= value} size={sizes.touchTarget} />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <Text role="alert" color="danger">
          {error}
        </Text>
      ) : (
        <Text variant={selected ? 'bodyStrong' : 'body'} color={selected ? 'text' : 'textSecondary'}>
          {selected ? t(`ratings.stars${selected}`) : t('send.ratingPrompt')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ star: { padding: spacing.xs / 2 } });
