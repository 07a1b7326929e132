import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/shared/format/parse';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { Tone } from '@/shared/theme/themes';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Input } from './Input';

interface ReasonSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** The label of the text field. */
  label: string;
  placeholder?: string;
  submitLabel: string;
  tone?: Tone;
  maxLength?: number;
  /** The sheet closes when the promise resolves. When it rejects, the sheet shows the error and keeps the text. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a required comment before an action, such as rejecting a request. */
export function ReasonSheet({
  visible,
  title,
  subtitle,
  label,
  placeholder,
  submitLabel,
  tone,
  maxLength = 500,
  onSubmit,
  onClose,
}: ReasonSheetProps) {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText();
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isTooLong = countCharacters(reason) > maxLength;

  async function submitReason() {
    setIsSubmitting(true);
    setError(undefined);
    try {
      await onSubmit(reason.trim());
      setReason('');
      onClose();
    } catch (caught) {
      setError(getErrorText(caught));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          tone={tone}
          disabled={reason.trim() === '' || isTooLong}
          loading={isSubmitting}
          onPress={submitReason}
        />
      }
    >
      <Input
        multiline
        autoFocus
        label={label}
        placeholder={placeholder}
        value={reason}
        onChangeText={setReason}
        maxLength={maxLength}
        error={isTooLong ? t('validation.tooLong', { maximum: maxLength }) : error}
      />
    </BottomSheet>
  );
}
