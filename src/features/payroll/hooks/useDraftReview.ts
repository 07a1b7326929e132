import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components/toast';
import { useGetPayrollReviewQuery, useRegeneratePayrollRunMutation } from '@/store/api';

/**
 * Loads a draft's review whenever its screen is shown, since items are resolved on other screens, and
 * regenerates the draft when the review finds it outdated.
 */
export function useDraftReview(runId: string, isDraft: boolean) {
  const { t } = useTranslation('payroll');
  const isFocused = useIsFocused();
  const query = useGetPayrollReviewQuery(isDraft ? { id: runId } : skipToken);
  const [regenerate, regeneration] = useRegeneratePayrollRunMutation();
  const { refetch, isUninitialized } = query;
  const isOutdated = query.currentData?.outdated ?? false;

  useEffect(() => {
    if (isFocused && !isUninitialized) void refetch();
  }, [isFocused, isUninitialized, refetch]);

  useEffect(() => {
    if (!isFocused || !isOutdated) return;
    void regenerate({ id: runId }).then(({ error }) => {
      if (!error) showToast(t('run.regenerated'));
    });
  }, [isFocused, isOutdated, regenerate, runId, t]);

  return {
    query,
    isOutdated,
    isRegenerating: regeneration.isLoading,
    regenerationError: regeneration.error,
    regenerate: () => regenerate({ id: runId }),
  };
}

export type DraftReview = ReturnType<typeof useDraftReview>;
