import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { confirmAction } from '@/shared/components/confirm';
import { IconButton } from '@/shared/components/IconButton';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useDeleteAnnouncementMutation, useUpdateAnnouncementMutation, type Announcement } from '@/store/api';

/** The header button with which the owner and HR edit, pin or delete an announcement. */
export function AnnouncementMenu({ announcement: { id, title, pinned } }: { announcement: Announcement }) {
  const { t } = useTranslation(['announcements', 'common']);
  const navigation = useNavigation();
  const reportWrite = useReportedWrite();
  const [isOpen, setIsOpen] = useState(false);
  const [updateAnnouncement] = useUpdateAnnouncementMutation();
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();

  const togglePin = () =>
    reportWrite(
      updateAnnouncement({ id, announcementPatch: { pinned: !pinned } }),
      t(pinned ? 'detail.unpinDone' : 'detail.pinDone'),
    );

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage', { title }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed && (await reportWrite(deleteAnnouncement({ id }), t('detail.deleted'))))
      navigation.goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('detail.actions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={t('detail.title')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            title: t('common:actions.edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('AnnouncementForm', { announcementId: id }),
          },
          { title: t(pinned ? 'detail.unpin' : 'detail.pin'), icon: 'bookmark-outline', onPress: togglePin },
          {
            title: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'danger',
            onPress: confirmAndDelete,
          },
        ]}
      />
    </>
  );
}
