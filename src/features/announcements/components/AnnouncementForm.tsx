import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/shared/components/Notice';
import { showToast } from '@/shared/components/toast';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { requiredText } from '@/shared/forms/schemas';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateAnnouncementMutation, useUpdateAnnouncementMutation, type Announcement } from '@/store/api';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 2000;

// zod and the server both count Unicode code points.
const schema = z.object({
  title: requiredText(MAX_TITLE_LENGTH),
  body: requiredText(MAX_BODY_LENGTH),
  pinned: z.boolean(),
});

/** Edits `announcement`, or posts a new one. */
export function AnnouncementForm({ announcement }: { announcement?: Announcement }) {
  const { t } = useTranslation(['announcements', 'common']);
  const navigation = useNavigation();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [updateAnnouncement] = useUpdateAnnouncementMutation();
  const { title = '', body = '', pinned = false } = announcement ?? {};

  const form = useAppForm({
    schema,
    defaultValues: { title, body, pinned },
    async onSubmit(values) {
      if (announcement) await updateAnnouncement({ id: announcement.id, announcementPatch: values }).unwrap();
      else await createAnnouncement({ announcementInput: values }).unwrap();
      showToast(t(announcement ? 'common:states.saved' : 'form.posted'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(announcement ? 'form.editTitle' : 'create')}
      submitLabel={t(announcement ? 'common:actions.save' : 'form.post')}
    >
      <FormSection>
        <TextField
          control={form.control}
          name="title"
          label={t('form.titleLabel')}
          placeholder={t('form.titlePlaceholder')}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('form.bodyLabel')}
          multiline
          numberOfLines={8}
          maxLength={MAX_BODY_LENGTH}
        />
        <SwitchField control={form.control} name="pinned" label={t('detail.pin')} hint={t('form.pinHint')} />
      </FormSection>
      <Notice
        icon="notifications-outline"
        message={t(announcement ? 'form.editNotice' : 'form.notifyNotice')}
      />
    </FormScreen>
  );
}
