import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/shared/components/toast';
import { FormSheet } from '@/shared/forms/FormSheet';
import { optionalText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateDeletionRequestMutation } from '@/store/api';

const MAX_REASON_LENGTH = 500;
const schema = z.object({ reason: optionalText(MAX_REASON_LENGTH) });

export function DeletionRequestSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('privacy');
  const [createRequest] = useCreateDeletionRequestMutation();
  const form = useAppForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async (deletionRequestInput) => {
      await createRequest({ deletionRequestInput }).unwrap();
      showToast(t('request.sent'));
      onClose();
    },
  });

  return (
    <FormSheet
      allowExpiredPlan
      form={form}
      title={t('request.sheetTitle')}
      subtitle={t('request.sheetSubtitle')}
      submitLabel={t('request.send')}
      submitTone="danger"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('request.reason')}
        optional
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
