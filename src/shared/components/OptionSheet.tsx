import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import type { Option } from './option';
import { OptionList } from './OptionList';
import { SearchField } from './SearchField';
import { Text } from './Text';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTIONS = 10;

/** A sheet for choosing one option, with search when the list is long. It is open while mounted. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: OptionSheetProps<Value>) {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('actions.search')} />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" align="center">
          {t('states.noMatches')}
        </Text>
      ) : (
        <OptionList
          label={title}
          options={matches}
          value={value}
          onChange={(selected) => {
            onSelect(selected);
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}
