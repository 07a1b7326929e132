import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { FilterChips } from '@/shared/components/FilterChips';
import { ListScreen } from '@/shared/components/ListScreen';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { api, useGetFeedbackSummaryQuery } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { FeedbackCard } from '../components/FeedbackCard';
import { FeedbackSummaryCard } from '../components/FeedbackSummaryCard';

const PAGE_SIZE = 30;

export default function FeedbackInboxScreen() {
  const { t } = useTranslation('feedback');
  const [reviewed, setReviewed] = useState(false);
  const summaryQuery = useGetFeedbackSummaryQuery();
  const listQuery = usePagedList(api.endpoints.listFeedback, { reviewed, limit: PAGE_SIZE });
  const summary = summaryQuery.currentData;
  const refetch = () => Promise.all([summaryQuery.refetch(), listQuery.refetch()]);
  const hasNoFeedback = summary?.totalCount === 0;

  const filters = [
    { value: false, label: t('inbox.unreviewed'), count: summary?.unreviewedCount },
    {
      value: true,
      label: t('inbox.reviewed'),
      count: summary && summary.totalCount - summary.unreviewedCount,
    },
  ];
  const empty = hasNoFeedback ? (
    <EmptyState illustration="message" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
  ) : (
    <EmptyState
      illustration={reviewed ? 'message' : 'done'}
      title={t(reviewed ? 'inbox.noneReviewedTitle' : 'inbox.allReviewedTitle')}
    />
  );

  return (
    <ListScreen
      narrow
      title={t('inbox.title')}
      query={{ ...listQuery, error: listQuery.error ?? summaryQuery.error, refetch }}
      getKey={({ id }) => id}
      renderItem={(feedback) => <FeedbackCard key={feedback.id} feedback={feedback} />}
      empty={empty}
    >
      {summaryQuery.isLoading && <CardSkeleton lineCount={4} />}
      {summary && !hasNoFeedback && (
        <>
          <FeedbackSummaryCard summary={summary} />
          <FilterChips label={t('inbox.filter')} options={filters} value={reviewed} onChange={setReviewed} />
        </>
      )}
    </ListScreen>
  );
}
