import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from '@/shared/components/BottomSheet';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { ReadOnlyNotice } from '@/shared/components/ReadOnlyNotice';
import { useIsReadOnly } from '@/store/useIsReadOnly';

import { confirmDiscard } from './confirmDiscard';
import type { FormStatus } from './useAppForm';

interface FormSheetProps extends Omit<BottomSheetProps, 'visible' | 'footer'> {
  form: FormStatus;
  /** "Save" by default. */
  submitLabel?: string;
  submitTone?: ButtonProps['tone'];
  /** For a form that the server also accepts after the plan has expired. */
  allowExpiredPlan?: boolean;
}

/** A form of a few fields in a bottom sheet. It is open while mounted, and asks before discarding input. */
export function FormSheet({
  form,
  submitLabel,
  submitTone,
  allowExpiredPlan = false,
  onClose,
  ...sheet
}: FormSheetProps) {
  const { t } = useTranslation('common');
  const isReadOnly = useIsReadOnly() && !allowExpiredPlan;

  async function closeSheet() {
    if (!form.isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <BottomSheet
      visible
      onClose={() => void closeSheet()}
      footer={
        <>
          {isReadOnly && <ReadOnlyNotice />}
          {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
          <Button
            label={submitLabel ?? t('actions.save')}
            tone={submitTone}
            disabled={isReadOnly}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
      {...sheet}
    />
  );
}
