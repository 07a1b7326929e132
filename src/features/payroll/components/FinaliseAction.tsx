import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import type { PayrollRun } from '@/store/api';
import { useIsOwner } from '@/store/useSession';

import type { DraftReview } from '../hooks/useDraftReview';
import { areRulesUnanswered } from '../reviewKinds';
import { FinaliseSheet } from './FinaliseSheet';

/** The pinned Finalise button. For an owner who has not answered "Your payroll rules", it opens those first. */
export function FinaliseAction({ run, review }: { run: PayrollRun; review: DraftReview }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [isConfirming, setIsConfirming] = useState(false);
  const { negativeNetCount, slipCount } = run.totals;
  const findings = review.query.currentData;

  function startFinalising() {
    if (isOwner && findings && areRulesUnanswered(findings)) navigation.navigate('PayrollRules');
    else setIsConfirming(true);
  }

  return (
    <>
      {negativeNetCount > 0 && (
        <Text role="alert" variant="smallStrong" color="danger" align="center">
          {t('finalise.blocked', { count: negativeNetCount })}
        </Text>
      )}
      <Button
        icon="lock-closed-outline"
        label={t('finalise.action')}
        disabled={!findings || review.isOutdated || negativeNetCount > 0 || slipCount === 0}
        loading={review.isRegenerating || review.query.isFetching}
        onPress={startFinalising}
      />
      {isConfirming && findings && (
        <FinaliseSheet run={run} review={findings} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
