import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { formatMobile } from '@/shared/format/contact';
import { useGetMemberInviteQuery, useSendMemberInviteMutation, type Member } from '@/store/api';

/** The state of the invite of a member who has an address and has not signed in. */
export function InviteCard({ member }: { member: Member }) {
  const { t } = useTranslation('employees');
  const { textSharing } = useAdapters();
  const showError = useErrorToast();
  // Loaded ahead, because a browser shares or copies text only directly after a press.
  const invite = useGetMemberInviteQuery({ id: member.id });
  const [sendMemberInvite, { isLoading: isSending }] = useSendMemberInviteMutation();

  async function sendInvite() {
    const { status } = await sendMemberInvite({ id: member.id }).unwrap();
    if (status === 'failed') showToast(t('invite.failed'), 'danger');
    else showToast(t(status === 'sent' ? 'invite.sent' : 'invite.titles.queued'));
  }

  async function shareInvite() {
    const { text } = invite.currentData ?? (await invite.refetch().unwrap());
    if ((await textSharing.shareText(text)) === 'copied') showToast(t('invite.copied'));
  }

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon="paper-plane-outline" tone={member.inviteStatus === 'failed' ? 'danger' : 'warning'} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`invite.titles.${member.inviteStatus}`)}</Text>
          <Text variant="small" color="textSecondary">
            {t('invite.message', { address: formatMobile(member.mobile) || member.email })}
          </Text>
        </Stack>
      </Row>
      <Row align="stretch" gap="sm">
        <Button
          fill
          variant="tonal"
          size="small"
          label={t(member.inviteStatus === 'notSent' ? 'invite.send' : 'invite.resend')}
          loading={isSending}
          onPress={() => sendInvite().catch(showError)}
        />
        <Button
          fill
          variant="tonal"
          size="small"
          label={t('invite.share')}
          onPress={() => shareInvite().catch(showError)}
        />
      </Row>
    </Card>
  );
}
