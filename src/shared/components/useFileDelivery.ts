import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileContent } from '@/adapters/files';
import { useAdapters } from '@/adapters/useAdapters';

import { showToast } from './toast';
import { useErrorToast } from './useErrorToast';

export type Delivery = 'save' | 'share';

/** Saves or shares a file that takes time to produce, and reports the result in a toast. */
export function useFileDelivery() {
  const { t } = useTranslation('common');
  const { files } = useAdapters();
  const showError = useErrorToast();
  const [activeDelivery, setActiveDelivery] = useState<Delivery | null>(null);

  async function deliverFile(delivery: Delivery, createFile: () => Promise<FileContent>) {
    setActiveDelivery(delivery);
    try {
      const file = await createFile();
      const outcome = await (delivery === 'save' ? files.saveFile(file) : files.shareFile(file));
      if (outcome === 'saved') showToast(t('states.fileSaved', { name: file.name }));
    } catch (error) {
      showError(error);
    } finally {
      setActiveDelivery(null);
    }
  }

  return { deliverFile, activeDelivery };
}
