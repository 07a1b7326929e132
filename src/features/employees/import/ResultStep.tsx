import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { Text } from '@/shared/components/Text';
import type { MemberImport } from '@/store/api';

import { ImportRowList } from './ImportRowList';

interface ResultStepProps {
  report: MemberImport;
  hasSentInvites: boolean;
  onDone: () => void;
}

export function ResultStep({ report, hasSentInvites, onDone }: ResultStepProps) {
  const { t } = useTranslation(['employees', 'common']);
  const { validCount, invalidCount } = report;
  const invitesText = t(hasSentInvites ? 'import.invitesQueued' : 'import.invitesSkipped');

  return (
    <ImportRowList
      report={report}
      filter="invalid"
      title={t('import.title')}
      footer={<Button label={t('common:actions.done')} onPress={onDone} />}
    >
      <EmptyState
        compact={invalidCount > 0}
        illustration={validCount > 0 ? 'done' : 'people'}
        title={t('import.added', { count: validCount })}
        message={validCount > 0 ? invitesText : undefined}
      />
      {invalidCount > 0 && (
        <>
          <SectionHeading title={t('import.skipped', { count: invalidCount })} />
          <Text variant="small" color="textSecondary">
            {t('import.invalidHint')}
          </Text>
        </>
      )}
    </ImportRowList>
  );
}
