import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, sizes, spacing } from '@/shared/theme/tokens';
import { useIsReadOnly } from '@/store/useIsReadOnly';

import { Button, type ButtonProps } from './Button';
import { HeaderBar } from './HeaderBar';
import { PinnedFooter } from './PinnedFooter';
import { useBottomInset } from './useBottomInset';

export interface ScreenFrameProps {
  /** Shows the slim `HeaderBar`. */
  title?: string;
  headerRight?: ReactNode;
  onBack?: () => void;
  /** A `HeaderBlock` that scrolls with the content, in place of `title`. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** The labelled floating button, which starts a write and is hidden once the plan has expired. */
  floatingAction?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

const FLOATING_BUTTON_CLEARANCE = 88;

/** Returns the padding that the end of a screen's scrolling content needs. */
export function useContentBottomPadding({ footer, floatingAction }: ScreenFrameProps): number {
  const bottomInset = useBottomInset();
  return (footer ? 0 : bottomInset) + (floatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.xxl);
}

/** The parts of `Screen` and `ListScreen` that do not scroll. */
export function ScreenFrame({
  title,
  headerRight,
  onBack,
  header,
  footer,
  floatingAction,
  narrow = false,
  children,
}: ScreenFrameProps & { narrow?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.screen}>
      {title !== undefined && <HeaderBar title={title} right={headerRight} onBack={onBack} />}
      <View style={styles.body}>
        {children}
        {Boolean(header) && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
        {floatingAction && !isReadOnly && (
          <View
            style={[
              contentStyles.column,
              narrow && contentStyles.narrow,
              styles.floatingArea,
              { bottom: spacing.lg + (footer ? 0 : bottomInset) },
            ]}
          >
            <Button icon="add" style={styles.floatingButton} {...floatingAction} />
          </View>
        )}
      </View>
      {Boolean(footer) && <PinnedFooter bottomInset={bottomInset}>{footer}</PinnedFooter>}
    </View>
  );
}

export const contentStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  narrow: { maxWidth: sizes.formMaxWidth },
  stack: { paddingTop: spacing.lg, gap: spacing.md },
});

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.header },
  floatingArea: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  floatingButton: {
    minHeight: 54,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
    ...shadows.floating,
  },
}));
