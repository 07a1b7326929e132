import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import type { IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatTime } from '@/shared/format/date';
import type { Tone } from '@/shared/theme/themes';
import type { AuditCategory, AuditEntry } from '@/store/api';

import { ChangeRow } from './ChangeRow';
import { isNotable, sortChanges } from './fields';

export const CATEGORY_APPEARANCE: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  employees: { icon: 'people-outline', tone: 'primary' },
  attendance: { icon: 'time-outline', tone: 'success' },
  leave: { icon: 'sunny-outline', tone: 'halfDay' },
  payroll: { icon: 'wallet-outline', tone: 'warning' },
  company: { icon: 'business-outline', tone: 'neutral' },
  data: { icon: 'shield-outline', tone: 'holiday' },
};

const MAX_SUMMARY_ROW_COUNT = 3;

export function EntryCard({ entry, onPress }: { entry: AuditEntry; onPress: () => void }) {
  const { t } = useTranslation('privacy');
  const subject = entry.memberName ?? entry.targetName;
  const notableChanges = sortChanges(entry.changes).filter(
    (change) =>
      isNotable(change) && !(change.field === 'name' && (change.before ?? change.after) === subject),
  );
  const hiddenCount = notableChanges.length - MAX_SUMMARY_ROW_COUNT;

  return (
    <Card gap="sm" onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...CATEGORY_APPEARANCE[entry.category]} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`audit.actions.${entry.action}`)}</Text>
          {subject !== undefined && <Text variant="small">{subject}</Text>}
          <Text variant="caption" color="textSecondary">
            {t('audit.byline', { name: entry.actorName ?? t('audit.system'), time: formatTime(entry.at) })}
          </Text>
        </Stack>
      </Row>
      {notableChanges.length > 0 && (
        <>
          <Divider />
          <Stack gap="xs">
            {notableChanges.slice(0, MAX_SUMMARY_ROW_COUNT).map((change) => (
              <ChangeRow key={change.field} change={change} />
            ))}
            {hiddenCount > 0 && (
              <Text variant="smallStrong" color="primary">
                {t('audit.more', { count: hiddenCount })}
              </Text>
            )}
          </Stack>
        </>
      )}
    </Card>
  );
}
