import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { confirmAction } from '@/shared/components/confirm';
import { IconButton } from '@/shared/components/IconButton';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useFormat } from '@/shared/format/useFormat';
import { useDiscardPayrollRunMutation, type PayrollRun } from '@/store/api';

import type { DraftReview } from '../hooks/useDraftReview';

/** The header button that regenerates or discards a draft. */
export function DraftMenu({ run, review }: { run: PayrollRun; review: DraftReview }) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const reportWrite = useReportedWrite();
  const [discardRun] = useDiscardPayrollRunMutation();
  const [isOpen, setIsOpen] = useState(false);
  const month = formatMonth(run.month);

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('run.discardTitle', { month }),
      message: t('run.discardMessage'),
      confirmLabel: t('run.discard'),
      destructive: true,
    });
    if (isConfirmed && (await reportWrite(discardRun({ id: run.id }), t('run.discarded'))))
      navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="onHeader"
        label={t('run.options')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={month}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'refresh-outline',
            title: t('run.regenerate'),
            subtitle: t('run.regenerateHint'),
            onPress: () => reportWrite(review.regenerate(), t('run.regenerated')),
          },
          { icon: 'trash-outline', tone: 'danger', title: t('run.discard'), onPress: discardDraft },
        ]}
      />
    </>
  );
}
