import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

/** For a list that is filtered on the device. `DebouncedSearchField` is for one that the server searches. */
export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();

  return (
    <View style={styles.box}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.card,
  },
}));
