import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChanged, selectLanguage } from '@/store/settingsSlice';

/** Each language is named in its own script, whichever is selected. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export function LanguageToggle() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);

  return (
    <View style={styles.toggle}>
      <SegmentedControl
        onHeader
        label={t('welcome.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => dispatch(languageChanged(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { width: 190, alignSelf: 'flex-end' } });
