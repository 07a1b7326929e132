import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import type { Plan } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

/** Explains how to get a plan from the operator, where there is no store to buy it in. */
export function PlanRequestCard({ plan: { companyId, supportEmail } }: { plan: Plan }) {
  const { t } = useTranslation('billing');
  const { textSharing } = useAdapters();
  const { companyName } = useCurrentMember();
  const showError = useErrorToast();
  const message = t('request.message', { companyName, companyId });

  function writeEmail() {
    const query = `subject=${encodeURIComponent(t('request.subject'))}&body=${encodeURIComponent(message)}`;
    return Linking.openURL(`mailto:${supportEmail}?${query}`).catch(() =>
      showToast(t('request.noMailApp'), 'danger'),
    );
  }

  async function shareMessage() {
    if ((await textSharing.shareText(message).catch(showError)) === 'copied') showToast(t('request.copied'));
  }

  return (
    <Card gap="md">
      <Text selectable>
        {supportEmail ? t('request.byEmail', { email: supportEmail }) : t('request.byProvider')}
      </Text>
      <Stack gap="none">
        <Text variant="small" color="textSecondary">
          {t('request.companyId')}
        </Text>
        <Text variant="smallStrong" selectable>
          {companyId}
        </Text>
      </Stack>
      {supportEmail && <Button icon="mail-outline" label={t('request.writeEmail')} onPress={writeEmail} />}
      <Button
        variant={supportEmail ? 'tonal' : 'filled'}
        icon="share-social-outline"
        label={t('request.share')}
        onPress={shareMessage}
      />
    </Card>
  );
}
