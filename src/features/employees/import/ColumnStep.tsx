import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { Pill } from '@/shared/components/Pill';
import { Screen } from '@/shared/components/Screen';
import type { ImportColumn, MemberImport } from '@/store/api';

import { ImportFooter } from './ImportFooter';
import { getFieldLabel, listMissingFields } from './mapping';
import type { ImportStatus } from './useMemberImport';

interface ColumnStepProps {
  report: MemberImport;
  status: ImportStatus;
  onMatch: (index: number, field: string) => unknown;
  onContinue: () => void;
  onBack: () => void;
}

export function ColumnStep({ report, status, onMatch, onContinue, onBack }: ColumnStepProps) {
  const { t } = useTranslation(['employees', 'common']);
  const [openColumn, setOpenColumn] = useState<ImportColumn>();
  const missingLabels = listMissingFields(report).map(({ label }) => label);
  const getTitle = ({ header, letter }: ImportColumn) => header || t('import.column', { letter });

  return (
    <Screen
      narrow
      title={t('import.columns')}
      onBack={onBack}
      footer={
        <ImportFooter
          status={status}
          label={t('common:actions.continue')}
          disabled={missingLabels.length > 0}
          onPress={onContinue}
        />
      }
    >
      {missingLabels.length > 0 ? (
        <Notice
          tone="warning"
          title={t('import.missingColumns', { labels: missingLabels.join(', ') })}
          message={t('import.missingColumnsHint')}
        />
      ) : (
        <Notice message={t('import.columnsHint')} />
      )}
      <ListGroup>
        {report.columns.map((column) => (
          <ListRow
            key={column.index}
            title={getTitle(column)}
            subtitle={column.sample}
            trailing={
              <Pill
                label={getFieldLabel(report.fields, column.field) ?? t('import.leftOut')}
                tone={column.field ? 'primary' : 'neutral'}
              />
            }
            showChevron
            disabled={status.activity !== undefined}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </ListGroup>
      {openColumn && (
        <OptionSheet
          title={getTitle(openColumn)}
          options={[
            { value: '', label: t('import.leftOut') },
            ...report.fields.map(({ field, label }) => ({ value: field, label })),
          ]}
          value={openColumn.field}
          onSelect={(field) => onMatch(openColumn.index, field)}
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </Screen>
  );
}
