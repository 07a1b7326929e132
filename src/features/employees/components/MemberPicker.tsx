import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { DebouncedSearchField } from '@/shared/components/DebouncedSearchField';
import { Icon } from '@/shared/components/Icon';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { QueryState } from '@/shared/components/QueryState';
import { SelectButton } from '@/shared/components/SelectButton';
import { Text } from '@/shared/components/Text';
import { useGetMemberQuery, useListMembersQuery, type Member } from '@/store/api';

import { describeJob } from '../describeJob';

interface MemberPickerProps {
  label: string;
  /** The id of the selected member; empty when there is none. */
  value: string;
  onChange: (member: Member) => void;
  error?: string;
  hint?: string;
  /** A member who cannot be chosen, usually the caller. */
  excludedId?: string;
}

/** The sheet does not virtualise its rows, so a larger team is narrowed by search. */
const MAX_ROW_COUNT = 40;

/** A field for the owner and HR that chooses one current member of the company. */
export function MemberPicker({ value, onChange, excludedId, ...field }: MemberPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [chosenMember, setChosenMember] = useState<Member>();
  const isChosenHere = chosenMember?.id === value;
  const { currentData: storedMember } = useGetMemberQuery(value && !isChosenHere ? { id: value } : skipToken);

  return (
    <>
      <SelectButton
        text={(isChosenHere ? chosenMember : storedMember)?.name}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      <BottomSheet visible={isOpen} title={field.label} onClose={() => setIsOpen(false)}>
        <MemberSearch
          value={value}
          excludedId={excludedId}
          onChange={(member) => {
            setChosenMember(member);
            setIsOpen(false);
            onChange(member);
          }}
        />
      </BottomSheet>
    </>
  );
}

function MemberSearch({
  value,
  onChange,
  excludedId,
}: Pick<MemberPickerProps, 'value' | 'onChange' | 'excludedId'>) {
  const { t } = useTranslation(['employees', 'common']);
  const [search, setSearch] = useState('');
  const query = useListMembersQuery({ search: search || undefined, limit: MAX_ROW_COUNT });

  function renderMembers(members: Member[]) {
    if (members.length === 0) return <Hint text={t('common:states.noMatches')} />;
    return (
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={describeJob(member)}
            leading={<Avatar name={member.name} />}
            trailing={member.id === value && <Icon name="checkmark-circle" color="primary" />}
            showChevron={false}
            onPress={() => onChange(member)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <DebouncedSearchField onSearch={setSearch} placeholder={t('memberPicker.search')} />
      <QueryState query={query}>
        {({ items, nextCursor }) => (
          <>
            {renderMembers(items.filter(({ id, status }) => id !== excludedId && status !== 'inactive'))}
            {nextCursor !== null && <Hint text={t('memberPicker.more')} />}
          </>
        )}
      </QueryState>
    </>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text color="textSecondary" align="center">
      {text}
    </Text>
  );
}
