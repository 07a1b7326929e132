import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

const PARTS = [
  { name: 'erased', icon: 'trash-outline', tone: 'warning' },
  { name: 'kept', icon: 'document-text-outline', tone: 'primary' },
  { name: 'backups', icon: 'cloud-outline', tone: 'neutral' },
] as const;

/** What completing a deletion request erases and what it keeps. */
export function ErasureSummary() {
  const { t } = useTranslation('privacy');
  return (
    <ListGroup>
      {PARTS.map(({ name, ...appearance }) => (
        <ListRow
          key={name}
          title={t(`erasure.${name}.title`)}
          subtitle={t(`erasure.${name}.text`)}
          {...appearance}
        />
      ))}
    </ListGroup>
  );
}
