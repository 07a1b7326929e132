import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Stack';
import { formatDate } from '@/shared/format/date';

import type { AuditFilters } from './filters';

interface ActiveFiltersProps {
  filters: AuditFilters;
  onChange: (filters: AuditFilters) => void;
  onAdd: () => void;
}

/** A chip that opens the filters, and one that removes each filter in use. */
export function ActiveFilters({ filters, onChange, onAdd }: ActiveFiltersProps) {
  const { t } = useTranslation('privacy');

  return (
    <Row wrap gap="sm">
      <Chip icon="options-outline" label={t('audit.filters.title')} onPress={onAdd} />
      {(['actor', 'member', 'from', 'to'] as const).map((name) => {
        const value = filters[name];
        if (value === undefined) return null;
        const label = `${t(`audit.filters.${name}`)}: ${typeof value === 'string' ? formatDate(value) : value.name}`;
        return (
          <Chip
            key={name}
            selected
            icon="close"
            label={label}
            aria-label={t('audit.filters.remove', { label })}
            onPress={() => onChange({ ...filters, [name]: undefined })}
          />
        );
      })}
    </Row>
  );
}
