import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of `ListRow` or `InfoRow` children with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card variant="flush">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
