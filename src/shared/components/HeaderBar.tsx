import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/shared/theme/makeStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { Text } from './Text';
import { useBackAction } from './useBackAction';

interface HeaderBarProps {
  title: string;
  /** Replaces the default, which goes back when the screen is not the first of its stack. */
  onBack?: () => void;
  right?: ReactNode;
}

/** The slim bar with a centred title that screens render from their `title` prop. */
export function HeaderBar({ title, onBack, right }: HeaderBarProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = useContext(SheetContext);
  const goBack = useBackAction(onBack);

  return (
    <View style={[styles.bar, { paddingTop: isSheet ? 0 : insets.top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {goBack && (
            <IconButton
              icon={isSheet ? 'close' : 'chevron-back'}
              variant="filled"
              label={t(isSheet ? 'actions.close' : 'actions.back')}
              onPress={goBack}
            />
          )}
        </View>
        <Text
          variant="heading"
          role="heading"
          aria-level={1}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.right]}>{right}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  right: { justifyContent: 'flex-end' },
}));
