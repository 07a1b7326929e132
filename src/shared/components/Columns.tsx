import { Children, type ReactNode } from 'react';

import { useIsWide } from '@/shared/theme/useIsWide';

import { Row, Stack } from './Stack';

/** Gives each child an equal column on wide windows, and stacks them otherwise. A fragment is one child. */
export function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  if (!isWide) return children;

  return (
    <Row align="stretch">
      {Children.map(children, (child) => Boolean(child) && <Stack fill>{child}</Stack>)}
    </Row>
  );
}
