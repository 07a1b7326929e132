import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { PayrollReview } from '@/store/api';

import type { DraftReview } from '../hooks/useDraftReview';
import { ReviewGroupCard } from './ReviewGroupCard';
import { RulesNotice } from './RulesNotice';

/** What deserves a look before a draft is finalised, grouped by kind. */
export function ReviewList({ runId, review }: { runId: string; review: DraftReview }) {
  const { t } = useTranslation('payroll');
  const getErrorText = useErrorText();
  const reportWrite = useReportedWrite();

  function renderGroups({ groups }: PayrollReview) {
    if (groups.length === 0) return <Notice tone="success" message={t('review.clean')} />;
    return (
      <>
        <SectionHeading title={t('review.title')} />
        <Stack gap="sm">
          {groups.map(({ kind, items }) =>
            kind === 'rulesUnanswered' ? (
              <RulesNotice key={kind} />
            ) : (
              <ReviewGroupCard key={kind} runId={runId} kind={kind} items={items} />
            ),
          )}
        </Stack>
      </>
    );
  }

  return (
    <>
      {review.isOutdated && !review.isRegenerating && !review.query.isFetching && (
        <Notice
          tone="warning"
          message={[t('run.outdated'), review.regenerationError && getErrorText(review.regenerationError)]
            .filter(Boolean)
            .join(' ')}
          action={{
            label: t('run.regenerate'),
            onPress: () => reportWrite(review.regenerate(), t('run.regenerated')),
          }}
        />
      )}
      <QueryState query={review.query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderGroups}
      </QueryState>
    </>
  );
}
