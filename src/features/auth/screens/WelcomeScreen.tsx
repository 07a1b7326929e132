import { use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { Input } from '@/shared/components/Input';
import { Notice } from '@/shared/components/Notice';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useSession } from '@/store/useSession';

import { LanguageToggle } from '../components/LanguageToggle';
import { SignInLayout } from '../components/SignInLayout';
import { WelcomeFooterContext } from '../components/WelcomeFooterContext';
import { useSignIn } from '../hooks/useSignIn';
import { parseSignInAddress } from '../signInAddress';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const getErrorText = useErrorText();
  const { endReason } = useSession();
  const { requestCode, isRequesting } = useSignIn();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [requestError, setRequestError] = useState<unknown>();
  const address = parseSignInAddress(text);

  async function sendCode(createCompany: boolean) {
    setHasSubmitted(true);
    setRequestError(undefined);
    if (!address || isRequesting) return;
    try {
      await requestCode(address);
      navigation.navigate('Code', { address, createCompany });
    } catch (error) {
      setRequestError(error);
    }
  }

  async function startCreating() {
    setIsCreating(true);
    if (address) await sendCode(true);
    else inputRef.current?.focus();
  }

  return (
    <SignInLayout topBar={<LanguageToggle />} footer={use(WelcomeFooterContext)}>
      <Stack gap="none">
        <Text variant="headline" align="center" role="heading" aria-level={1}>
          {isCreating ? t('welcome.createTitle') : t('common:appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(isCreating ? 'welcome.createMessage' : 'welcome.tagline')}
        </Text>
      </Stack>
      {endReason && !hasSubmitted && <Notice tone="warning" message={t(`errors:codes.${endReason}`)} />}
      <Input
        ref={inputRef}
        label={t('welcome.address')}
        hint={t('welcome.addressHint')}
        error={hasSubmitted && !address ? t('welcome.addressInvalid') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void sendCode(isCreating)}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={254}
      />
      {requestError !== undefined && <Notice tone="danger" message={getErrorText(requestError)} />}
      <Button label={t('welcome.sendCode')} loading={isRequesting} onPress={() => sendCode(isCreating)} />
      <Divider />
      <Stack gap="sm">
        <Text variant="small" color="textSecondary" align="center">
          {t(isCreating ? 'welcome.haveAccount' : 'welcome.newBusiness')}
        </Text>
        <Button
          variant="tonal"
          label={t(isCreating ? 'welcome.signIn' : 'createCompany')}
          disabled={isRequesting}
          onPress={isCreating ? () => setIsCreating(false) : startCreating}
        />
      </Stack>
    </SignInLayout>
  );
}
