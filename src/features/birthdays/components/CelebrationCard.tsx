import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/theme/useTheme';
import type { Birthday } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { CakeDrawing } from './CakeDrawing';

const MAX_NAME_COUNT = 3;

/** What a member sees on their own birthday. */
export function CelebrationCard({ birthday: { name, wisherNames } }: { birthday: Birthday }) {
  const { t } = useTranslation('birthdays');
  const { tints } = useTheme();
  const { companyName } = useCurrentMember();
  const names = wisherNames.slice(0, MAX_NAME_COUNT).join(', ');
  const otherCount = wisherNames.length - MAX_NAME_COUNT;

  return (
    <Card variant="lead" style={{ backgroundColor: tints.holiday, alignItems: 'center' }}>
      <CakeDrawing />
      <Stack gap="xs">
        <Text variant="title" align="center">
          {t('celebration.title', { name })}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {t('celebration.message', { company: companyName })}
        </Text>
        {wisherNames.length > 0 && (
          <Text variant="smallStrong" color="holiday" align="center">
            {otherCount > 0
              ? t('celebration.wishersAndMore', { names, count: otherCount })
              : t('celebration.wishers', { names })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
