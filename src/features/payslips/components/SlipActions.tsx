import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Stack';
import { useFileDelivery } from '@/shared/components/useFileDelivery';
import type { PayslipDocument } from '@/store/api';
import { useFileTransfer } from '@/store/useFileTransfer';

import { renderSlipHtml } from '../renderSlipHtml';

export function SlipActions({ payslipId, slip }: { payslipId: string; slip: PayslipDocument }) {
  const { t } = useTranslation('payslips');
  const { printing } = useAdapters();
  const { downloadFile } = useFileTransfer();
  const { deliverFile, activeDelivery } = useFileDelivery();

  const downloadPdf = () =>
    downloadFile(`/payslips/${encodeURIComponent(payslipId)}/pdf`, { language: slip.language });
  const printPdf = () => printing.createPdf({ name: slip.fileName, html: renderSlipHtml(slip), downloadPdf });

  return (
    <Row align="stretch">
      <Button
        fill
        variant="tonal"
        icon="download-outline"
        label={t('slip.download')}
        loading={activeDelivery === 'save'}
        disabled={activeDelivery !== null}
        onPress={() => deliverFile('save', downloadPdf)}
      />
      <Button
        fill
        icon="share-social-outline"
        label={t('slip.share')}
        loading={activeDelivery === 'share'}
        disabled={activeDelivery !== null}
        onPress={() => deliverFile('share', printPdf)}
      />
    </Row>
  );
}
