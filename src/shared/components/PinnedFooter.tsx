import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

interface PinnedFooterProps {
  bottomInset: number;
  children: ReactNode;
}

/** The bar below a screen's scrolling content. Screens fill it through their `footer` prop. */
export function PinnedFooter({ bottomInset, children }: PinnedFooterProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  content: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
