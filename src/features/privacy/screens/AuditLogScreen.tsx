import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { FilterChips } from '@/shared/components/FilterChips';
import { ListScreen } from '@/shared/components/ListScreen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { Stack } from '@/shared/components/Stack';
import { toDate } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { api, type AuditCategory, type AuditEntry } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { ActiveFilters } from '../audit/ActiveFilters';
import { CATEGORY_APPEARANCE, EntryCard } from '../audit/EntryCard';
import { EntrySheet } from '../audit/EntrySheet';
import type { AuditFilters } from '../audit/filters';
import { FilterSheet } from '../audit/FilterSheet';

const CATEGORIES = Object.keys(CATEGORY_APPEARANCE) as AuditCategory[];
const PAGE_SIZE = 50;

export default function AuditLogScreen() {
  const { t } = useTranslation(['privacy', 'common']);
  const { formatRelativeDate } = useFormat();
  const [category, setCategory] = useState<AuditCategory>();
  const [filters, setFilters] = useState<AuditFilters>({});
  const [openSheet, setOpenSheet] = useState<'filters' | AuditEntry>();
  const { actor, member, from, to } = filters;
  const conditions = { category, actorId: actor?.id, memberId: member?.id, from, to };
  const query = usePagedList(api.endpoints.listAuditEntries, { ...conditions, limit: PAGE_SIZE });
  const isFiltered = Object.values(conditions).some(Boolean);
  const closeSheet = () => setOpenSheet(undefined);

  function applyFilters(nextFilters: AuditFilters) {
    setFilters(nextFilters);
    closeSheet();
  }

  function replaceAllFilters(nextFilters: AuditFilters) {
    setCategory(undefined);
    applyFilters(nextFilters);
  }

  function renderEntry(entry: AuditEntry, index: number) {
    const previous = query.currentData?.items[index - 1];
    const date = toDate(entry.at);
    return (
      <Stack>
        {(!previous || toDate(previous.at) !== date) && <SectionHeading title={formatRelativeDate(date)} />}
        <EntryCard entry={entry} onPress={() => setOpenSheet(entry)} />
      </Stack>
    );
  }

  return (
    <>
      <ListScreen
        narrow
        title={t('audit.title')}
        query={query}
        getKey={(entry) => entry.id}
        renderItem={renderEntry}
        empty={
          <EmptyState
            illustration="search"
            title={t('audit.empty')}
            message={t('audit.emptyHint')}
            action={
              isFiltered
                ? { label: t('audit.filters.clear'), variant: 'tonal', onPress: () => replaceAllFilters({}) }
                : undefined
            }
          />
        }
      >
        <FilterChips
          label={t('audit.category')}
          options={[undefined, ...CATEGORIES].map((value) => ({
            value,
            label: value ? t(`audit.categories.${value}`) : t('common:all'),
          }))}
          value={category}
          onChange={setCategory}
        />
        <ActiveFilters filters={filters} onChange={setFilters} onAdd={() => setOpenSheet('filters')} />
      </ListScreen>
      {openSheet === 'filters' && (
        <FilterSheet filters={filters} onApply={applyFilters} onClose={closeSheet} />
      )}
      {typeof openSheet === 'object' && (
        <EntrySheet
          entry={openSheet}
          onFilterByMember={(person) => replaceAllFilters({ member: person })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
