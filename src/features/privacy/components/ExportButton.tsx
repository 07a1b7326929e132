import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/shared/components/Button';
import { useFileDelivery } from '@/shared/components/useFileDelivery';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

/** Saves the ZIP of all company data, with headers in the current language. */
export function ExportButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('privacy');
  const language = useAppSelector(selectLanguage);
  const { downloadFile } = useFileTransfer();
  const { deliverFile, activeDelivery } = useFileDelivery();
  const isDownloading = activeDelivery !== null;

  return (
    <Button
      variant={variant}
      icon="download-outline"
      label={t(isDownloading ? 'export.preparing' : 'export.download')}
      loading={isDownloading}
      onPress={() => deliverFile('save', () => downloadFile('/company/export', { language }))}
    />
  );
}
