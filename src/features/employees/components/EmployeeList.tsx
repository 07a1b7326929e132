import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { DebouncedSearchField, type SearchFieldHandle } from '@/shared/components/DebouncedSearchField';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { Row, Stack } from '@/shared/components/Stack';
import type { TableColumn } from '@/shared/components/Table';
import { Text } from '@/shared/components/Text';
import { formatMobile } from '@/shared/format/contact';
import { formatDate } from '@/shared/format/date';
import { api, useGetMemberCountsQuery, type Member } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { describeJob } from '../describeJob';
import { useContactActions } from '../hooks/useContactActions';
import { EmployeeFilters, type EmployeeFilter } from './EmployeeFilters';
import { EmployeeListMenu } from './EmployeeListMenu';
import { MemberPill } from './MemberPill';

interface EmployeeListProps {
  /** Returns a `HeaderBlock` with `overlap`, given the controls for the end of its title row. */
  renderHeader: (actions: ReactNode) => ReactNode;
}

/** A whole screen: the company's members, with search and filters. */
export function EmployeeList({ renderHeader }: EmployeeListProps) {
  const { t } = useTranslation(['employees', 'common']);
  const navigation = useNavigation();
  const columns = useEmployeeColumns();
  const [search, setSearch] = useState('');
  const searchField = useRef<SearchFieldHandle>(null);
  const [filter, setFilter] = useState<EmployeeFilter>({});
  const [menuMember, setMenuMember] = useState<Member>();
  const args = { ...filter, search: search || undefined };
  const query = usePagedList(api.endpoints.listMembers, args);
  const counts = useGetMemberCountsQuery(args, { selectFromResult: ({ data }) => ({ data }) });

  const isFiltered = Object.values(args).some((value) => value !== undefined);
  const hasOnlyOwner = !isFiltered && query.currentData?.items.length === 1;
  const openMember = useCallback(
    ({ id }: Member) => navigation.navigate('EmployeeDetail', { memberId: id }),
    [navigation],
  );
  const renderMember = useCallback(
    (member: Member) => <MemberRow member={member} onPress={openMember} onLongPress={setMenuMember} />,
    [openMember],
  );
  const header = useMemo(() => renderHeader(<EmployeeListMenu />), [renderHeader]);

  function clearFilters() {
    searchField.current?.clear();
    setFilter({});
  }

  return (
    <ListScreen
      header={header}
      query={query}
      onRefresh={() => Promise.all([query.refetch(), counts.refetch()])}
      getKey={(member) => member.id}
      renderItem={renderMember}
      table={{ columns, onPressRow: openMember }}
      empty={
        <EmptyState
          illustration="search"
          title={t('common:states.noMatches')}
          action={{ label: t('list.clearFilters'), variant: 'tonal', onPress: clearFilters }}
        />
      }
      listFooter={
        hasOnlyOwner && (
          <EmptyState
            compact
            illustration="people"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.import'),
              icon: 'cloud-upload-outline',
              variant: 'tonal',
              onPress: () => navigation.navigate('EmployeeImport'),
            }}
          />
        )
      }
      floatingAction={{ label: t('list.add'), onPress: () => navigation.navigate('EmployeeForm') }}
    >
      <DebouncedSearchField ref={searchField} onSearch={setSearch} placeholder={t('list.search')} />
      {/* `data` keeps the previous counts while another filter loads, so the chips do not move. */}
      {!hasOnlyOwner && <EmployeeFilters filter={filter} counts={counts.data} onChange={setFilter} />}
      {menuMember && (
        <MemberMenu
          member={menuMember}
          onOpen={() => openMember(menuMember)}
          onClose={() => setMenuMember(undefined)}
        />
      )}
    </ListScreen>
  );
}

interface MemberRowProps {
  member: Member;
  onPress: (member: Member) => void;
  onLongPress: (member: Member) => void;
}

const MemberRow = memo(function MemberRow({ member, onPress, onLongPress }: MemberRowProps) {
  return (
    <Card variant="flush">
      <ListRow
        title={member.name}
        subtitle={describeJob(member) || formatMobile(member.mobile)}
        leading={<Avatar name={member.name} />}
        trailing={<MemberPill member={member} />}
        onPress={() => onPress(member)}
        onLongPress={() => onLongPress(member)}
      />
    </Card>
  );
});

function MemberMenu({
  member,
  onOpen,
  onClose,
}: {
  member: Member;
  onOpen: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('employees');
  const contactActions = useContactActions(member);

  return (
    <ActionSheet
      visible
      title={member.name}
      onClose={onClose}
      actions={[...contactActions, { icon: 'person-outline', title: t('contact.open'), onPress: onOpen }]}
    />
  );
}

function useEmployeeColumns(): TableColumn<Member>[] {
  const { t } = useTranslation('employees');

  return [
    {
      title: t('fields.name'),
      flex: 2.2,
      renderCell: ({ name, designation }) => (
        <Row>
          <Avatar name={name} size="small" />
          <Stack gap="none" fill>
            <Text variant="bodyStrong">{name}</Text>
            {designation !== '' && (
              <Text variant="small" color="textSecondary">
                {designation}
              </Text>
            )}
          </Stack>
        </Row>
      ),
    },
    { title: t('fields.department'), flex: 1.2, renderCell: ({ department }) => department || '—' },
    { title: t('fields.mobile'), flex: 1.2, renderCell: ({ mobile }) => formatMobile(mobile) || '—' },
    { title: t('fields.doj'), flex: 1.2, renderCell: ({ doj }) => formatDate(doj) },
    {
      title: t('fields.status'),
      align: 'right',
      renderCell: (member) => (
        <Row>
          <MemberPill member={member} />
        </Row>
      ),
    },
  ];
}
