import type { ReactNode } from 'react';

import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

interface FormSectionProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

/** A card of related fields. */
export function FormSection({ title, description, children }: FormSectionProps) {
  return (
    <Card gap="lg">
      {Boolean(title) && (
        <Stack gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          )}
        </Stack>
      )}
      {children}
    </Card>
  );
}
