import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import { useIsWide } from '@/shared/theme/useIsWide';

import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './KeyboardAvoidingView';
import { ModalLayer } from './ModalLayer';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet on phones and a centred dialog on wide windows. Its content unmounts when it closes. */
export function BottomSheet({ visible, title, subtitle, onClose, footer, children }: BottomSheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!visible) return null;

  return (
    <ModalLayer animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }, isWide && styles.centred]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }, isWide && styles.dialog]}>
          <Row style={styles.header}>
            <Stack gap="none" fill>
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </Stack>
            <IconButton icon="close" variant="filled" label={t('actions.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: { maxHeight: '85%', borderRadius: radii.sheet },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
