import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

import type { ImportStatus } from './useMemberImport';

/** A step's main button, below the progress or the failure of its request. */
export function ImportFooter({ status, ...button }: { status: ImportStatus } & ButtonProps) {
  const { t } = useTranslation('employees');
  const { activity, progress, errorText } = status;
  const activityText = activity && t(progress < 1 ? 'import.uploading' : `import.${activity}`);

  return (
    <>
      {errorText !== undefined && <Notice tone="danger" message={errorText} />}
      {activityText && (
        <Stack gap="xs" aria-live="polite">
          <Text variant="small" color="textSecondary">
            {activityText}
          </Text>
          <ProgressBar label={activityText} progress={progress} />
        </Stack>
      )}
      <Button loading={activity !== undefined} {...button} />
    </>
  );
}
