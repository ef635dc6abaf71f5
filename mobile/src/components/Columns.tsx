import { Children, type ReactElement, type ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';

/** Equal columns, for fields or buttons side by side. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <Stack grow>{child}</Stack>)}
    </Row>
  );
}
