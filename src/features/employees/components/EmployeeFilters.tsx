import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { FilterChips } from '@/shared/components/FilterChips';
import type { Option } from '@/shared/components/option';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { Row } from '@/shared/components/Stack';
import { useIsWide } from '@/shared/theme/useIsWide';
import type { FilterCount, GetMemberCountsApiArg, MemberCounts } from '@/store/api';

export type EmployeeFilter = Omit<GetMemberCountsApiArg, 'search'>;

const STATUSES = ['active', 'invited', 'inactive'] as const;
const ROLES = ['employee', 'hr', 'owner'] as const;

interface EmployeeFiltersProps {
  filter: EmployeeFilter;
  /** Undefined while loading. */
  counts: MemberCounts | undefined;
  onChange: (filter: EmployeeFilter) => void;
}

export const EmployeeFilters = memo(function EmployeeFilters({
  filter,
  counts,
  onChange,
}: EmployeeFiltersProps) {
  const { t } = useTranslation(['employees', 'common']);
  const isWide = useIsWide();
  const departments = (counts?.departments ?? []).map(({ value }) => value).filter(Boolean);

  /** Lists "All" and then `values`, each with its member count. */
  function listOptions<Value extends string>(
    values: readonly Value[],
    getLabel: (value: Value) => string,
    valueCounts: FilterCount[] | undefined,
  ): Option<Value | undefined>[] {
    return [
      {
        value: undefined,
        label: t('common:all'),
        count: valueCounts?.reduce((sum, { count }) => sum + count, 0),
      },
      ...values.map((value) => ({
        value,
        label: getLabel(value),
        count: valueCounts && (valueCounts.find((entry) => entry.value === value)?.count ?? 0),
      })),
    ];
  }

  const sheetFilters = (
    <Row wrap gap="sm">
      {(departments.length > 0 || filter.department !== undefined) && (
        <SheetFilter
          label={t('fields.department')}
          options={listOptions(departments, (department) => department, counts?.departments)}
          value={filter.department}
          onChange={(department) => onChange({ ...filter, department })}
        />
      )}
      <SheetFilter
        label={t('fields.appRole')}
        options={listOptions(ROLES, (role) => t(`common:roles.${role}`), counts?.appRoles)}
        value={filter.appRole}
        onChange={(appRole) => onChange({ ...filter, appRole })}
      />
    </Row>
  );

  return (
    <>
      <FilterChips
        label={t('fields.status')}
        options={listOptions(STATUSES, (status) => t(`statuses.${status}`), counts?.statuses)}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      >
        {isWide && sheetFilters}
      </FilterChips>
      {!isWide && sheetFilters}
    </>
  );
});

interface SheetFilterProps<Value extends string> {
  label: string;
  options: Option<Value | undefined>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function SheetFilter<Value extends string>({ label, options, value, onChange }: SheetFilterProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = value && (options.find((option) => option.value === value)?.label ?? value);

  return (
    <>
      <Chip
        icon="chevron-down"
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options.map((option) => ({
            value: option.value,
            label: option.count === undefined ? option.label : `${option.label} (${option.count})`,
          }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
