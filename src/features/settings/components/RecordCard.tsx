import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { confirmAction } from '@/shared/components/confirm';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow, type ListRowProps } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { showToast } from '@/shared/components/toast';
import { useErrorText } from '@/shared/i18n/useErrorText';
import { spacing } from '@/shared/theme/tokens';
import { toApiError } from '@/store/apiError';

interface RecordCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'children'
> {
  /** Omitted for a member who may only read the record. */
  actions?: {
    onEdit: () => void;
    onDelete: () => Promise<unknown>;
    /** Tells the user what deleting does. */
    deletionMessage: string;
  };
}

/** An office, shift or holiday in its list. A refused deletion is explained inside the card. */
export function RecordCard({ actions, ...row }: RecordCardProps) {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorText = useErrorText();
  const [isDeleting, setIsDeleting] = useState(false);
  const [deletionError, setDeletionError] = useState<unknown>();
  const name = row.title;

  async function deleteRecord({ onDelete, deletionMessage }: NonNullable<RecordCardProps['actions']>) {
    const isConfirmed = await confirmAction({
      title: t('record.deleteTitle', { name }),
      message: deletionMessage,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setDeletionError(undefined);
    try {
      await onDelete();
      showToast(t('record.deleted', { name }));
    } catch (error) {
      // The store shows its own toast for a write without a connection.
      if (toApiError(error).code !== 'NETWORK_ERROR') setDeletionError(error);
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <Card variant="flush">
      <Row gap="none">
        <Stack fill>
          <ListRow {...row} showChevron={false} onPress={actions?.onEdit} />
        </Stack>
        {actions && (
          <View style={styles.deleteButton}>
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={t('record.delete', { name })}
              disabled={isDeleting}
              onPress={() => deleteRecord(actions)}
            />
          </View>
        )}
      </Row>
      {deletionError !== undefined && (
        <View style={styles.error}>
          <Notice tone="danger" message={getErrorText(deletionError)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
  error: { padding: spacing.md, paddingTop: 0 },
});
