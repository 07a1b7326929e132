import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, sizes, spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { registerToastHost, type Toast, type ToastTone } from './toast';

const durationsMs: Record<ToastTone, number> = { success: 3500, neutral: 5000, danger: 7000 };
const icons: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  neutral: 'information-circle',
  danger: 'alert-circle',
};

/** Clears the tab bar together with a pinned footer or floating button. */
const BOTTOM_OFFSET = 148;

/** `isCopy` marks a host that repeats the root's toast in another window, unseen by screen readers. */
export function ToastHost({ isCopy = false }: { isCopy?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => registerToastHost(setToast), []);

  useEffect(() => {
    if (!toast) return;
    if (!isCopy) AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), durationsMs[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, isCopy]);

  if (!toast) return null;
  const content = (
    <View aria-hidden={isCopy} style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" style={[styles.toast, toast.tone === 'danger' && styles.danger]}>
        <Icon name={icons[toast.tone]} size={22} color={toast.tone === 'danger' ? 'onPrimary' : 'onHeader'} />
        <Text color={toast.tone === 'danger' ? 'onPrimary' : 'onHeader'}>{toast.message}</Text>
      </View>
    </View>
  );
  // An iOS modal sheet covers the root view, so the toast needs its own window.
  if (Platform.OS !== 'ios') return content;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{content}</FullWindowOverlay>;
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    ...shadows.floating,
  },
  danger: { backgroundColor: colors.danger },
}));
