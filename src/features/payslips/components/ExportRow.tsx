import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { confirmAction } from '@/shared/components/confirm';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFileDelivery, type Delivery } from '@/shared/components/useFileDelivery';
import { formatMoney } from '@/shared/format/money';
import { spacing } from '@/shared/theme/tokens';
import type { PayrollExport } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

import { isFixable, OmissionsSheet } from './OmissionsSheet';

export function ExportRow({ runId, file }: { runId: string; file: PayrollExport }) {
  const { t } = useTranslation('payslips');
  const language = useAppSelector(selectLanguage);
  const { downloadFile, progress } = useFileTransfer();
  const { deliverFile, activeDelivery } = useFileDelivery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const title = t(`exports.types.${file.exportType}.title`);
  const isDisabled = activeDelivery !== null || file.memberCount === 0;
  const needsAttention = file.omissions.some(({ reason }) => isFixable(reason));

  async function confirmRepeatPayment(): Promise<boolean> {
    if (file.exportType !== 'bank' || file.paidCount === 0) return true;
    return confirmAction({
      title: t('exports.alreadyPaid.title', { count: file.paidCount }),
      message: t('exports.alreadyPaid.message'),
      confirmLabel: t('exports.alreadyPaid.confirm'),
    });
  }

  async function deliverExport(delivery: Delivery) {
    if (!(await confirmRepeatPayment())) return;
    const url = `/payroll/runs/${encodeURIComponent(runId)}/exports/${file.exportType}`;
    await deliverFile(delivery, () => downloadFile(url, { language }, file.estimatedByteCount));
  }

  return (
    <View>
      <ListRow
        title={title}
        subtitle={t(`exports.types.${file.exportType}.purpose`)}
        trailing={
          <Row gap="none">
            <IconButton
              icon="share-social-outline"
              color="primary"
              label={t('exports.share', { title })}
              disabled={isDisabled}
              onPress={() => deliverExport('share')}
            />
            <IconButton
              icon="download-outline"
              color="primary"
              label={t('exports.download', { title })}
              disabled={isDisabled}
              onPress={() => deliverExport('save')}
            />
          </Row>
        }
      >
        <Text variant="smallStrong">
          {t('exports.contents', { count: file.memberCount, total: formatMoney(file.total) })}
        </Text>
      </ListRow>
      {file.omissions.length > 0 && (
        <Button
          variant="text"
          size="small"
          tone={needsAttention ? 'warning' : 'primary'}
          icon={needsAttention ? 'warning-outline' : 'information-circle-outline'}
          label={t('omissions.open', { count: file.omissions.length })}
          style={styles.omissions}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {activeDelivery !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t('exports.preparing', { title })} progress={progress ?? 0} />
        </View>
      )}
      <OmissionsSheet
        visible={isSheetVisible}
        fileTitle={title}
        omissions={file.omissions}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  omissions: { alignSelf: 'flex-start', marginLeft: spacing.sm, marginTop: -spacing.md },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
