import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { FilterChips } from '@/shared/components/FilterChips';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';

import { ImportFooter } from './ImportFooter';
import { ImportRowList, type RowFilter } from './ImportRowList';
import type { ImportStatus, Preview } from './useMemberImport';

interface ReviewStepProps {
  preview: Preview;
  status: ImportStatus;
  onOpenColumns: () => void;
  onAcceptWithoutMobile: () => unknown;
  onSubmit: (sendInvites: boolean) => unknown;
  onBack: () => void;
}

export function ReviewStep({
  preview: { file, report, manualWithoutMobile },
  status,
  onOpenColumns,
  onAcceptWithoutMobile,
  onSubmit,
  onBack,
}: ReviewStepProps) {
  const { t } = useTranslation('employees');
  const { columns, validCount, invalidCount } = report;
  const [chosenFilter, setFilter] = useState<RowFilter>('invalid');
  const filter = invalidCount > 0 ? chosenFilter : 'valid';
  const noMobileCount = report.items.filter(({ errors }) =>
    errors.some(({ field, code }) => field === 'mobile' && code === 'REQUIRED'),
  ).length;
  const [isAskingInvites, setIsAskingInvites] = useState(false);
  const matchedCount = columns.filter(({ field }) => field !== '').length;
  const filterOptions = [
    { value: 'invalid', label: t('import.invalid'), count: invalidCount },
    { value: 'valid', label: t('import.ready'), count: validCount },
  ] as const;
  const mainAction =
    validCount > 0
      ? { label: t('import.submit', { count: validCount }), onPress: () => setIsAskingInvites(true) }
      : { label: t('import.chooseAnother'), onPress: onBack };

  return (
    <ImportRowList
      report={report}
      filter={filter}
      title={t('import.review')}
      onBack={onBack}
      footer={<ImportFooter status={status} {...mainAction} />}
    >
      <ListGroup>
        <ListRow
          icon="document-outline"
          tone="success"
          title={file.name}
          subtitle={t('import.chooseAnother')}
          onPress={onBack}
        />
        <ListRow
          icon="git-compare-outline"
          tone={matchedCount < columns.length ? 'warning' : 'success'}
          title={t('import.columns')}
          subtitle={t('import.columnsMatched', { matchedCount, columnCount: columns.length })}
          onPress={onOpenColumns}
        />
      </ListGroup>
      {noMobileCount > 0 && !manualWithoutMobile && (
        <Notice
          title={t('import.noMobile', { count: noMobileCount })}
          message={t('import.noMobileHint')}
          action={{ label: t('import.acceptWithoutMobile'), onPress: onAcceptWithoutMobile }}
        />
      )}
      <FilterChips
        label={t('import.rowFilter')}
        options={filterOptions.filter(({ count }) => count > 0)}
        value={filter}
        onChange={setFilter}
      />
      {filter === 'invalid' && (
        <Text variant="small" color="textSecondary">
          {t('import.invalidHint')}
        </Text>
      )}
      <ActionSheet
        visible={isAskingInvites}
        title={t('import.invitesTitle')}
        onClose={() => setIsAskingInvites(false)}
        actions={[
          {
            icon: 'paper-plane-outline',
            title: t('import.withInvites'),
            subtitle: t('import.withInvitesHint'),
            onPress: () => onSubmit(true),
          },
          {
            icon: 'person-add-outline',
            tone: 'neutral',
            title: t('import.withoutInvites'),
            subtitle: t('import.withoutInvitesHint'),
            onPress: () => onSubmit(false),
          },
        ]}
      />
    </ImportRowList>
  );
}
