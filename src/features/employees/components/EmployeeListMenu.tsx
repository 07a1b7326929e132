import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { IconButton } from '@/shared/components/IconButton';
import { showToast } from '@/shared/components/toast';
import type { SpreadsheetFormat } from '@/store/api';

import { useSpreadsheetDownload } from '../hooks/useSpreadsheetDownload';

/** The header button that offers the import and the export. */
export function EmployeeListMenu() {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { downloadSpreadsheet, isDownloading } = useSpreadsheetDownload('/member-export');

  function exportList(format: SpreadsheetFormat) {
    showToast(t('list.exporting'), 'neutral');
    return downloadSpreadsheet(format);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="onHeader"
        label={t('list.menu')}
        disabled={isDownloading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('list.menu')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'cloud-upload-outline',
            title: t('list.import'),
            subtitle: t('list.importHint'),
            onPress: () => navigation.navigate('EmployeeImport'),
          },
          {
            icon: 'download-outline',
            tone: 'success',
            title: t('list.exportXlsx'),
            subtitle: t('list.exportHint'),
            onPress: () => exportList('xlsx'),
          },
          {
            icon: 'document-text-outline',
            tone: 'neutral',
            title: t('list.exportCsv'),
            onPress: () => exportList('csv'),
          },
        ]}
      />
    </>
  );
}
