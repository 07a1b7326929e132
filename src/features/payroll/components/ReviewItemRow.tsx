import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { spacing } from '@/shared/theme/tokens';
import { useApplyPayrollFixMutation, type ReviewItem } from '@/store/api';

import { useReviewItem, type ProposedFix } from '../hooks/useReviewItem';
import type { ListedReviewKind } from '../reviewKinds';

interface ReviewItemRowProps {
  runId: string;
  kind: ListedReviewKind;
  item: ReviewItem;
}

export function ReviewItemRow({ runId, kind, item }: ReviewItemRowProps) {
  const { t } = useTranslation('payroll');
  const { detail, open, fixes, canChangePay } = useReviewItem(kind, item);
  const reportWrite = useReportedWrite();
  const [applyFix, { isLoading, originalArgs }] = useApplyPayrollFixMutation();

  const renderFix = ({ label, action, reason }: ProposedFix, index: number) => {
    const payrollFix = { action, reason, memberId: item.memberId, date: item.date };
    return (
      <Button
        key={action}
        size="small"
        variant={index === 0 ? 'tonal' : 'text'}
        label={label}
        aria-label={`${label}: ${item.memberName}`}
        disabled={isLoading}
        loading={isLoading && originalArgs?.payrollFix.action === action}
        onPress={() => reportWrite(applyFix({ id: runId, payrollFix }), t('review.fixed'))}
      />
    );
  };

  return (
    <View>
      <ListRow
        title={item.memberName}
        subtitle={detail}
        leading={<Avatar name={item.memberName} />}
        onPress={open}
      />
      {fixes.length > 0 && (
        <Row wrap gap="sm" style={styles.fixes}>
          {canChangePay ? (
            fixes.map(renderFix)
          ) : (
            <Text variant="small" color="textSecondary">
              {t('review.ownRow')}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fixes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
