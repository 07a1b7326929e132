import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { MonthSwitcher } from '@/shared/components/MonthSwitcher';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { showToast } from '@/shared/components/toast';
import { getCurrentMonth } from '@/shared/format/date';
import { useErrorText } from '@/shared/i18n/useErrorText';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

type Delivery = 'saveFile' | 'shareFile';

/** Saves or shares a month's muster roll. It is open while mounted. */
export function MusterRollSheet({ initialMonth, onClose }: { initialMonth: string; onClose: () => void }) {
  const { t } = useTranslation(['attendance', 'common']);
  const { files } = useAdapters();
  const { downloadFile } = useFileTransfer();
  const getErrorText = useErrorText();
  const language = useAppSelector(selectLanguage);
  const [month, setMonth] = useState(initialMonth);
  const [activeDelivery, setActiveDelivery] = useState<Delivery>();
  const [errorText, setErrorText] = useState<string>();

  async function deliverFile(delivery: Delivery) {
    setActiveDelivery(delivery);
    setErrorText(undefined);
    try {
      const result = await files[delivery](
        await downloadFile('/attendance/muster-roll', { month, language }),
      );
      if (result === 'saved') showToast(t('muster.saved'));
      if (result !== 'cancelled') onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    } finally {
      setActiveDelivery(undefined);
    }
  }

  const getButtonProps = (delivery: Delivery) => ({
    loading: activeDelivery === delivery,
    disabled: activeDelivery !== undefined && activeDelivery !== delivery,
    onPress: () => deliverFile(delivery),
  });

  return (
    <BottomSheet
      visible
      title={t('muster.title')}
      subtitle={t('muster.description')}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="tonal"
            icon="share-social-outline"
            label={t('common:actions.share')}
            {...getButtonProps('shareFile')}
          />
          <Button
            fill
            icon="download-outline"
            label={t('common:actions.download')}
            {...getButtonProps('saveFile')}
          />
        </Row>
      }
    >
      <MonthSwitcher month={month} max={getCurrentMonth()} onChange={setMonth} />
      {errorText !== undefined && <Notice tone="danger" message={errorText} />}
    </BottomSheet>
  );
}
