import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from '@/shared/components/BottomSheet';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import { confirmDiscard } from './confirmDiscard';
import type { FormStatus } from './useAppForm';

interface FormSheetProps extends Omit<BottomSheetProps, 'visible' | 'footer'> {
  form: FormStatus;
  /** "Save" by default. */
  submitLabel?: string;
  submitTone?: ButtonProps['tone'];
}

/** A form of a few fields in a bottom sheet. It is open while mounted, and asks before discarding input. */
export function FormSheet({ form, submitLabel, submitTone, onClose, ...sheet }: FormSheetProps) {
  const { t } = useTranslation('common');

  async function closeSheet() {
    if (!form.isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <BottomSheet
      visible
      onClose={() => void closeSheet()}
      footer={
        <>
          {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
          <Button
            label={submitLabel ?? t('actions.save')}
            tone={submitTone}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
      {...sheet}
    />
  );
}
