import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useBackAction } from './useBackAction';

interface HeaderBlockProps {
  title?: string;
  /** A small line above the title, such as a greeting. */
  overline?: string;
  subtitle?: string;
  /** Replaces the default, which goes back when the screen is not the first of its stack. */
  onBack?: () => void;
  /** Controls at the end of the title row; use `IconButton` with `variant="onHeader"`. */
  right?: ReactNode;
  /** Lets the first item of the content overlap the block's bottom edge. */
  overlap?: boolean;
  children?: ReactNode;
}

const OVERLAP_HEIGHT = 28;

/** The navy block that opens a screen. Pass it as the `header` of `Screen` or `ListScreen`. */
export function HeaderBlock({
  title,
  overline,
  subtitle,
  onBack,
  right,
  overlap = false,
  children,
}: HeaderBlockProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useBackAction(onBack);

  return (
    <View style={[styles.block, { paddingTop: insets.top + spacing.lg }, overlap && styles.overlap]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <View style={styles.content}>
        <Row>
          {goBack && (
            <IconButton icon="chevron-back" variant="onHeader" label={t('actions.back')} onPress={goBack} />
          )}
          <Stack gap="none" fill>
            {Boolean(overline) && (
              <Text variant="small" color="onHeaderSecondary">
                {overline}
              </Text>
            )}
            {Boolean(title) && (
              <Text
                variant="headline"
                color="onHeader"
                role="heading"
                aria-level={1}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text variant="small" color="onHeaderSecondary">
                {subtitle}
              </Text>
            )}
          </Stack>
          {Boolean(right) && <Row gap="sm">{right}</Row>}
        </Row>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    overflow: 'hidden',
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  // The content below starts with `spacing.lg` of padding, which the negative margin also cancels.
  overlap: { paddingBottom: spacing.lg + OVERLAP_HEIGHT, marginBottom: -(spacing.lg + OVERLAP_HEIGHT) },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.headerDecoration },
  largeCircle: { width: 220, height: 220, top: -90, right: -60 },
  smallCircle: { width: 140, height: 140, bottom: -70, left: -40 },
}));
