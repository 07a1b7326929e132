import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { spacing } from '@/shared/theme/tokens';
import { useEnrolInPfMutation, type ReviewItem } from '@/store/api';
import { useCanManageMember } from '@/store/useSession';

/** Switches PF on for the whole "PF is switched off" group, which after an import can be the whole team. */
export function PfEnrolmentButton({ runId, items }: { runId: string; items: readonly ReviewItem[] }) {
  const { t } = useTranslation('payroll');
  const canChangePay = useCanManageMember();
  const reportWrite = useReportedWrite();
  const [enrolInPf, { isLoading }] = useEnrolInPfMutation();
  const count = items.filter(({ memberId }) => canChangePay(memberId)).length;

  if (count === 0) return null;
  return (
    <View style={styles.container}>
      <Button
        variant="tonal"
        label={t('review.fixes.enrolInPf', { count })}
        loading={isLoading}
        onPress={() => reportWrite(enrolInPf({ id: runId }), t('review.fixed'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
