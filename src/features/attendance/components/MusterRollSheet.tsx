import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { MonthSwitcher } from '@/shared/components/MonthSwitcher';
import { Row } from '@/shared/components/Stack';
import { useFileDelivery, type Delivery } from '@/shared/components/useFileDelivery';
import { getCurrentMonth } from '@/shared/format/date';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

/** Saves or shares a month's muster roll. It is open while mounted. */
export function MusterRollSheet({ initialMonth, onClose }: { initialMonth: string; onClose: () => void }) {
  const { t } = useTranslation(['attendance', 'common']);

  const { downloadFile } = useFileTransfer();
  const { deliverFile, activeDelivery } = useFileDelivery();
  const language = useAppSelector(selectLanguage);
  const [month, setMonth] = useState(initialMonth);

  async function deliverMusterRoll(delivery: Delivery) {
    await deliverFile(delivery, () => downloadFile('/attendance/muster-roll', { month, language }));
    onClose();
  }

  const getButtonProps = (delivery: Delivery) => ({
    loading: activeDelivery === delivery,
    disabled: activeDelivery !== null && activeDelivery !== delivery,
    onPress: () => deliverMusterRoll(delivery),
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
            {...getButtonProps('share')}
          />
          <Button
            fill
            icon="download-outline"
            label={t('common:actions.download')}
            {...getButtonProps('save')}
          />
        </Row>
      }
    >
      <MonthSwitcher month={month} max={getCurrentMonth()} onChange={setMonth} />
    </BottomSheet>
  );
}
