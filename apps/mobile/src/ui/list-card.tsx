import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './card';
import { Divider } from './divider';

/** A card of list rows, with a line between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
