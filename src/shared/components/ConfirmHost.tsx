import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, sizes, spacing } from '@/shared/theme/tokens';

import { Button } from './Button';
import { registerConfirmHost, type ConfirmRequest } from './confirm';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmHost() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const [request, setRequest] = useState<ConfirmRequest>();

  useEffect(() => registerConfirmHost(setRequest), []);

  useEffect(() => {
    if (!request) return;
    Keyboard.dismiss();
    // A request that is replaced or unmounted before an answer counts as cancelled.
    return () => request.resolve(false);
  }, [request]);

  if (!request) return null;
  const tone = request.destructive ? 'danger' : 'primary';

  const resolveRequest = (isConfirmed: boolean) => {
    request.resolve(isConfirmed);
    setRequest(undefined);
  };

  const dialog = (
    <View style={styles.scrim}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <IconTile
          icon={request.destructive ? 'warning-outline' : 'help-circle-outline'}
          tone={tone}
          size={48}
        />
        <Stack gap="xs">
          <Text variant="title" role="heading" aria-level={2}>
            {request.title}
          </Text>
          <Text color="textSecondary">{request.message}</Text>
        </Stack>
        <Stack gap="sm">
          <Button label={request.confirmLabel} tone={tone} onPress={() => resolveRequest(true)} />
          <Button
            label={request.cancelLabel ?? t('actions.cancel')}
            variant="tonal"
            tone="neutral"
            onPress={() => resolveRequest(false)}
          />
        </Stack>
      </ScrollView>
    </View>
  );

  // iOS cannot present a Modal from the root while a modal sheet is open, so the dialog gets its own window.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <ModalLayer aria-label={request.title} onRequestClose={() => resolveRequest(false)}>
      {dialog}
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { padding: spacing.xxl, gap: spacing.lg },
}));
