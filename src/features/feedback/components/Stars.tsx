import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/shared/components/Stack';
import { useTheme } from '@/shared/theme/useTheme';

export const RATINGS = [1, 2, 3, 4, 5] as const;

const STAR_PATH = 'm12 2.8 2.85 5.9 6.45.9-4.7 4.5 1.15 6.45L12 17.5l-5.75 3.05L7.4 14.1 2.7 9.6l6.45-.9z';

/** Drawn here because an icon has one colour, and the pastel fill needs an outline for contrast. */
export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  const { accents, colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? accents.warning : 'none'}
        stroke={isFilled ? colors.warning : colors.outline}
        strokeWidth={1}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation('feedback');
  return (
    <Row gap="none" accessible role="img" aria-label={t('ratingLabel', { rating })}>
      {RATINGS.map((value) => (
        <Star key={value} isFilled={value <= Math.round(rating)} size={18} />
      ))}
    </Row>
  );
}
