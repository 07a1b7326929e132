import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { toApiError } from '@/store/apiError';

import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { SignInLayout } from '../components/SignInLayout';
import { useCountdown } from '../hooks/useCountdown';
import { useSignIn } from '../hooks/useSignIn';
import { maskSignInAddress } from '../signInAddress';

const RESEND_DELAY_SECONDS = 30;
const REFUSAL_REASONS = ['wrong', 'expired', 'tooManyAttempts'] as const;

export default function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { address, createCompany } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const getErrorText = useErrorText();
  const { requestCode, verifyCode, isRequesting, isVerifying } = useSignIn();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isCodeVoid, setIsCodeVoid] = useState(false);

  async function submitCode(digits: string) {
    if (digits.length < CODE_LENGTH) return setErrorText(t('code.incomplete'));
    setErrorText(undefined);
    try {
      await verifyCode(address, digits, createCompany);
    } catch (error) {
      const reason = REFUSAL_REASONS.find((candidate) => candidate === toApiError(error).params.reason);
      setErrorText(reason ? t(`code.refusals.${reason}`) : getErrorText(error));
      // After a connection failure the digits stay, so that Verify can send them again.
      if (reason) setCode('');
      if (reason && reason !== 'wrong') setIsCodeVoid(true);
    }
  }

  function changeCode(digits: string) {
    if (isVerifying || digits === code) return;
    setCode(digits);
    setErrorText(undefined);
    if (digits.length === CODE_LENGTH) void submitCode(digits);
  }

  async function resendCode() {
    setErrorText(undefined);
    try {
      await requestCode(address);
      setCode('');
      setIsCodeVoid(false);
      countdown.restart();
      showToast(t('code.resent'));
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  const backButton = (
    <Row>
      <IconButton
        icon="chevron-back"
        variant="onHeader"
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
    </Row>
  );

  return (
    <SignInLayout topBar={backButton}>
      <Stack gap="none" align="center">
        <Text variant="headline" align="center" role="heading" aria-level={1}>
          {t('code.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('code.sentTo')}
        </Text>
        <Text variant="bodyStrong" align="center">
          {maskSignInAddress(address)}
        </Text>
      </Stack>
      <CodeInput label={t('code.label')} value={code} isInvalid={Boolean(errorText)} onChange={changeCode} />
      {errorText !== undefined && <Notice tone="danger" message={errorText} />}
      <Button label={t('code.verify')} loading={isVerifying} onPress={() => submitCode(code)} />
      <Stack gap="xs">
        {countdown.remainingSeconds > 0 && !isCodeVoid ? (
          <Text variant="small" color="textSecondary" align="center">
            {t('code.resendIn', { count: countdown.remainingSeconds })}
          </Text>
        ) : (
          <Button variant="tonal" label={t('code.resend')} loading={isRequesting} onPress={resendCode} />
        )}
        <Button variant="text" size="small" label={t('code.changeAddress')} onPress={navigation.goBack} />
      </Stack>
    </SignInLayout>
  );
}
