import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/shared/components/Avatar';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { Member } from '@/store/api';

import { describeJob } from '../describeJob';

interface MemberHeaderProps {
  member: Member;
  right?: ReactNode;
  /** Centred below the name. */
  children?: ReactNode;
}

export function MemberHeader({ member, right, children }: MemberHeaderProps) {
  const { t } = useTranslation('common');

  return (
    <HeaderBlock right={right}>
      <Stack align="center" style={styles.identity}>
        <Avatar name={member.name} size="large" onHeader />
        <Stack gap="none">
          <Text variant="headline" color="onHeader" align="center" role="heading" aria-level={1}>
            {member.name}
          </Text>
          <Text color="onHeaderSecondary" align="center">
            {describeJob(member) || t(`roles.${member.appRole}`)}
          </Text>
        </Stack>
        {children}
      </Stack>
    </HeaderBlock>
  );
}

const styles = StyleSheet.create({
  // The avatar sits between the buttons of the title row, which must still receive presses.
  identity: { marginTop: -(sizes.touchTarget + spacing.sm), pointerEvents: 'box-none' },
});
