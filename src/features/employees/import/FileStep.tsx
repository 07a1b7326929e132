import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Spinner } from '@/shared/components/Spinner';

import { useSpreadsheetDownload } from '../hooks/useSpreadsheetDownload';
import { ImportFooter } from './ImportFooter';
import type { ImportStatus } from './useMemberImport';

export function FileStep({ status, onChooseFile }: { status: ImportStatus; onChooseFile: () => unknown }) {
  const { t } = useTranslation('employees');
  const { downloadSpreadsheet, isDownloading } = useSpreadsheetDownload('/member-imports/template');

  return (
    <Screen
      narrow
      title={t('import.title')}
      footer={
        <ImportFooter
          status={status}
          icon="folder-open-outline"
          label={t('import.choose')}
          onPress={onChooseFile}
        />
      }
    >
      <EmptyState
        compact
        illustration="people"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <ListGroup>
        <ListRow
          icon="grid-outline"
          tone="success"
          title={t('import.needs')}
          subtitle={t('import.needsMessage')}
        />
        <ListRow
          icon="document-outline"
          tone="success"
          title={t('import.limits')}
          subtitle={t('import.limitsMessage')}
        />
        <ListRow
          icon="download-outline"
          title={t('import.template')}
          subtitle={t('import.templateHint')}
          trailing={isDownloading && <Spinner />}
          disabled={isDownloading}
          onPress={() => downloadSpreadsheet('xlsx')}
        />
      </ListGroup>
    </Screen>
  );
}
