import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { ReadOnlyNotice } from '@/shared/components/ReadOnlyNotice';
import { contentStyles, ScreenFrame, type ScreenFrameProps } from '@/shared/components/ScreenFrame';
import { Row } from '@/shared/components/Stack';
import { spacing } from '@/shared/theme/tokens';
import { useIsReadOnly } from '@/store/useIsReadOnly';

import { confirmDiscard } from './confirmDiscard';
import { KeyboardLayout } from './keyboard';
import type { FormStatus } from './useAppForm';

interface FormScreenProps extends Omit<ScreenFrameProps, 'footer' | 'floatingAction'> {
  form: FormStatus;
  /** "Save" by default. */
  submitLabel?: string;
  submitTone?: ButtonProps['tone'];
  submitDisabled?: boolean;
  /** For a form that the server also accepts after the plan has expired. */
  allowExpiredPlan?: boolean;
  /** Replaces `form.submit`, for a button that advances to the next step. */
  onSubmitPress?: () => unknown;
  /** A button before the submit button, such as "Back". */
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Changing it scrolls back to the top, as a new step should. */
  stepKey?: string | number;
  /** Set on every step but the first. The header's Back and the system's then call it and do not leave the form. */
  onStepBack?: () => void;
  children: ReactNode;
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** A page of fields above a pinned submit button. It stays clear of the keyboard and asks before discarding input. */
export function FormScreen({
  form,
  submitLabel,
  submitTone,
  submitDisabled,
  allowExpiredPlan = false,
  onSubmitPress = form.submit,
  secondaryAction,
  stepKey,
  onStepBack,
  children,
  ...frame
}: FormScreenProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly() && !allowExpiredPlan;

  usePreventRemove((form.isDirty || onStepBack !== undefined) && !form.isSubmitting, ({ data }) => {
    if (onStepBack && BACK_ACTION_TYPES.includes(data.action.type)) return onStepBack();
    void confirmDiscard(t).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const footer = (
    <>
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Row align="stretch">
        {secondaryAction && <Button fill variant="tonal" disabled={form.isSubmitting} {...secondaryAction} />}
        <Button
          fill
          label={submitLabel ?? t('actions.save')}
          tone={submitTone}
          disabled={submitDisabled || isReadOnly}
          loading={form.isSubmitting}
          onPress={onSubmitPress}
        />
      </Row>
    </>
  );

  return (
    <ScreenFrame onBack={onStepBack} {...frame}>
      <KeyboardLayout key={stepKey} footer={footer}>
        {frame.header}
        <View
          style={[
            contentStyles.column,
            contentStyles.narrow,
            contentStyles.stack,
            { paddingBottom: spacing.xxl },
          ]}
        >
          <OfflineBanner />
          {isReadOnly && <ReadOnlyNotice />}
          {children}
        </View>
      </KeyboardLayout>
    </ScreenFrame>
  );
}
