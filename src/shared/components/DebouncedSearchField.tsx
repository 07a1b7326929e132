import { memo, useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';

import { SearchField } from './SearchField';
import { useDebouncedValue } from './useDebouncedValue';

export interface SearchFieldHandle {
  clear: () => void;
}

interface DebouncedSearchFieldProps {
  ref?: Ref<SearchFieldHandle>;
  /** Receives the trimmed text once typing has paused. */
  onSearch: (search: string) => void;
  placeholder: string;
}

/** Searches on the server. It holds the text itself, so that a key renders this field and not the whole list. */
export const DebouncedSearchField = memo(function DebouncedSearchField({
  ref,
  onSearch,
  placeholder,
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const notifySearch = useEffectEvent(onSearch);

  useEffect(() => {
    notifySearch(search);
  }, [search]);
  useImperativeHandle(ref, () => ({ clear: () => setText('') }), []);

  return <SearchField value={text} onChangeText={setText} placeholder={placeholder} />;
});
