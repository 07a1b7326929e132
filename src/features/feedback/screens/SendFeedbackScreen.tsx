import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { showToast } from '@/shared/components/toast';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { optionalText } from '@/shared/forms/schemas';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCreateFeedbackMutation } from '@/store/api';

import { RatingPicker } from '../components/RatingPicker';

const MAX_TEXT_LENGTH = 2000;

export default function SendFeedbackScreen({ navigation }: ScreenProps<'SendFeedback'>) {
  const { t } = useTranslation('feedback');
  const [createFeedback] = useCreateFeedbackMutation();

  const form = useAppForm({
    schema: z.object({
      rating: z.number().min(1, t('send.ratingRequired')),
      text: optionalText(MAX_TEXT_LENGTH),
      anonymous: z.boolean(),
    }),
    defaultValues: { rating: 0, text: '', anonymous: false },
    async onSubmit(feedbackInput) {
      await createFeedback({ feedbackInput }).unwrap();
      showToast(t('send.sent'));
      navigation.goBack();
    },
  });
  const isAnonymous = useWatch({ control: form.control, name: 'anonymous' });

  return (
    <FormScreen
      form={form}
      title={t('send.title')}
      submitLabel={t(isAnonymous ? 'send.submitAnonymously' : 'send.submit')}
    >
      <Card variant="lead">
        <Controller
          control={form.control}
          name="rating"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <RatingPicker
              label={t('send.question')}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      </Card>
      <FormSection>
        <TextField
          control={form.control}
          name="text"
          label={t('send.textLabel')}
          placeholder={t('send.textPlaceholder')}
          optional
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
        <SwitchField
          control={form.control}
          name="anonymous"
          label={t('send.anonymousLabel')}
          hint={t('send.anonymousHint')}
        />
      </FormSection>
      <Notice
        tone={isAnonymous ? 'success' : 'primary'}
        icon={isAnonymous ? 'eye-off-outline' : 'person-outline'}
        message={t(isAnonymous ? 'send.anonymousNotice' : 'send.namedNotice')}
      />
    </FormScreen>
  );
}
