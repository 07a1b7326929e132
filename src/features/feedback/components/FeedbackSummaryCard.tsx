import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme/tokens';
import type { FeedbackSummary } from '@/store/api';

import { RATINGS, Stars } from './Stars';

const RATINGS_FROM_BEST = [...RATINGS].reverse();

export function FeedbackSummaryCard({ summary }: { summary: FeedbackSummary }) {
  const { t } = useTranslation('feedback');
  const { averageRating, totalCount, ratingCounts } = summary;
  const roundedAverage = averageRating.toFixed(1);

  return (
    <Card variant="lead">
      <Row gap="xl">
        <Stack gap="xs" align="center">
          <Text variant="display">{roundedAverage}</Text>
          <Stars rating={Number(roundedAverage)} />
          <Text variant="caption" color="textSecondary">
            {t('inbox.responseCount', { count: totalCount })}
          </Text>
        </Stack>
        <Stack gap="xs" fill>
          {RATINGS_FROM_BEST.map((rating) => {
            const count = ratingCounts[rating - 1] ?? 0;
            return (
              <Row key={rating} gap="sm">
                <Text variant="captionStrong" style={styles.rating}>
                  {rating}
                </Text>
                <Stack fill>
                  <ProgressBar
                    label={`${t('ratingLabel', { rating })}: ${t('inbox.responseCount', { count })}`}
                    progress={count / totalCount}
                    tone="warning"
                  />
                </Stack>
                <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
                  {count}
                </Text>
              </Row>
            );
          })}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ rating: { minWidth: spacing.sm }, count: { minWidth: spacing.xl } });
