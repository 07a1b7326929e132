import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { FilterChips } from '@/shared/components/FilterChips';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { useListOfficesQuery, type AttendanceCategory, type AttendanceCounts } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

export interface TeamFilter {
  status?: AttendanceCategory;
  /** False and undefined both show every member. */
  flagged?: boolean;
  officeId?: string;
}

interface TeamFiltersProps {
  filter: TeamFilter;
  counts: AttendanceCounts | undefined;
  onChange: (filter: TeamFilter) => void;
}

const CATEGORY_ORDER: AttendanceCategory[] = [
  'present',
  'late',
  'absent',
  'notYetIn',
  'notMarked',
  'halfDay',
  'onLeave',
  'weekOff',
  'holiday',
];

/** Chips for the statuses that occur, for flagged days, and for the office when there are several. */
export const TeamFilters = memo(function TeamFilters({ filter, counts, onChange }: TeamFiltersProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const offices = useListOfficesQuery(ALL_RECORDS).data?.items ?? [];
  const [isChoosingOffice, setIsChoosingOffice] = useState(false);
  const statusOptions = CATEGORY_ORDER.filter((status) => counts?.[status] || status === filter.status).map(
    (status) => ({ value: status, label: t(`categories.${status}`), count: counts?.[status] }),
  );
  const showsFlagged = Boolean(counts?.flagged || filter.flagged);

  return (
    <>
      <FilterChips<AttendanceCategory | undefined>
        label={t('status')}
        options={[{ value: undefined, label: t('common:all'), count: counts?.total }, ...statusOptions]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
        leading={
          <>
            {offices.length > 1 && (
              <Chip
                icon="business-outline"
                label={offices.find(({ id }) => id === filter.officeId)?.name ?? t('team.allOffices')}
                selected={filter.officeId !== undefined}
                onPress={() => setIsChoosingOffice(true)}
              />
            )}
            {showsFlagged && (
              <Chip
                role="checkbox"
                icon="flag-outline"
                label={t('flagged')}
                count={counts?.flagged}
                selected={filter.flagged}
                onPress={() => onChange({ ...filter, flagged: !filter.flagged })}
              />
            )}
          </>
        }
      />
      {isChoosingOffice && (
        <OptionSheet
          title={t('team.office')}
          options={[
            { value: '', label: t('team.allOffices') },
            ...offices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.officeId ?? ''}
          onSelect={(officeId) => onChange({ ...filter, officeId: officeId || undefined })}
          onClose={() => setIsChoosingOffice(false)}
        />
      )}
    </>
  );
});
