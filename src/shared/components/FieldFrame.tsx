import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint while it is set. */
  error?: string;
  /** Marks the label as optional. It does not affect validation. */
  optional?: boolean;
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and the hint, error and counter below it. */
export function FieldFrame({ label, hint, error, optional = false, counter, children }: FieldFrameProps) {
  const { t } = useTranslation('common');
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">
        {label}
        {optional && <Text variant="small" color="textSecondary">{` (${t('form.optional')})`}</Text>}
      </Text>
      {children}
      {Boolean(error || hint || counter) && (
        <Row align="flex-start">
          <Stack fill>
            {error ? (
              <Text key="error" role="alert" aria-live="polite" variant="small" color="danger">
                {error}
              </Text>
            ) : (
              <Text variant="small" color="textSecondary">
                {hint}
              </Text>
            )}
          </Stack>
          {Boolean(counter) && (
            <Text variant="caption" color="textSecondary">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}
