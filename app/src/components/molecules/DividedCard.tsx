import { Fragment, type ReactElement } from 'react';
import { Card, Divider } from '../atoms';

/** One card with a divider between its keyed rows. */
export function DividedCard({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <Card padding={0} gap={0}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
