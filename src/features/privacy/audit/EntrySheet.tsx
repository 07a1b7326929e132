import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDateTime } from '@/shared/format/date';
import type { AuditEntry } from '@/store/api';

import { ChangeRow } from './ChangeRow';
import { sortChanges } from './fields';
import type { Person } from './filters';

interface EntrySheetProps {
  entry: AuditEntry;
  onFilterByMember: (member: Person) => void;
  onClose: () => void;
}

/** Every recorded value of one entry. */
export function EntrySheet({ entry, onFilterByMember, onClose }: EntrySheetProps) {
  const { t } = useTranslation('privacy');
  const { memberId: id, memberName: name } = entry;

  return (
    <BottomSheet
      visible
      title={t(`audit.actions.${entry.action}`)}
      subtitle={name ?? entry.targetName}
      footer={
        id !== undefined &&
        name !== undefined && (
          <Button
            variant="tonal"
            label={t('audit.showMember', { name })}
            onPress={() => onFilterByMember({ id, name })}
          />
        )
      }
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">
        {t('audit.byline', { name: entry.actorName ?? t('audit.system'), time: formatDateTime(entry.at) })}
      </Text>
      {entry.changes.length > 0 && (
        <Stack gap="sm">
          {sortChanges(entry.changes).map((change) => (
            <ChangeRow key={change.field} change={change} />
          ))}
        </Stack>
      )}
    </BottomSheet>
  );
}
