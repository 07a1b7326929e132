import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '@/features/auth/hooks/useSignIn';
import { Button } from '@/shared/components/Button';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorText } from '@/shared/i18n/useErrorText';

import { readLatestCode } from './readLatestCode';

/** The mobile numbers that server/dev seeds for the demo company. */
const DEMO_LOGINS = [
  { role: 'owner', mobile: '9000000101' },
  { role: 'hr', mobile: '9000000102' },
  { role: 'employee', mobile: '9000000103' },
] as const;

/** One button per role of the demo company. Each goes through the real sign-in calls. */
export function TestLogins({ serverUrl }: { serverUrl: string }) {
  const { t, i18n } = useTranslation('common');
  const getErrorText = useErrorText();
  const { requestCode, verifyCode } = useSignIn();
  const [pendingMobile, setPendingMobile] = useState<string | null>(null);

  async function signIn(mobile: string) {
    setPendingMobile(mobile);
    try {
      await requestCode({ mobile });
      await verifyCode({ mobile }, await readLatestCode(serverUrl, mobile), false);
    } catch (error) {
      showToast(getErrorText(error), 'danger');
      setPendingMobile(null);
    }
  }

  return (
    <Stack gap="sm">
      <Text variant="small" color="onHeaderSecondary" align="center">
        {i18n.language === 'hi' ? 'डेमो कंपनी में साइन इन करें' : 'Sign in to the demo company as'}
      </Text>
      <Row gap="sm" justify="center" wrap>
        {DEMO_LOGINS.map(({ role, mobile }) => (
          <Button
            key={role}
            variant="tonal"
            size="small"
            label={t(`roles.${role}`)}
            loading={pendingMobile === mobile}
            disabled={pendingMobile !== null}
            onPress={() => signIn(mobile)}
          />
        ))}
      </Row>
    </Stack>
  );
}
