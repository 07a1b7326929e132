import { useFileDelivery } from '@/shared/components/useFileDelivery';
import type { SpreadsheetFormat } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useFileTransfer } from '@/store/useFileTransfer';

/** Saves the spreadsheet at `url`, with headers in the current language. */
export function useSpreadsheetDownload(url: string) {
  const language = useAppSelector(selectLanguage);
  const { downloadFile } = useFileTransfer();
  const { deliverFile, activeDelivery } = useFileDelivery();

  return {
    downloadSpreadsheet: (format: SpreadsheetFormat) =>
      deliverFile('save', () => downloadFile(url, { format, language })),
    isDownloading: activeDelivery !== null,
  };
}
