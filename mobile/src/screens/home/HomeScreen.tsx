import type { ReactElement } from 'react';
import { HomeFrame } from './HomeFrame';
import { Shortcuts } from './Shortcuts';

export default function HomeScreen(): ReactElement {
  return (
    <HomeFrame>
      <Shortcuts counts={{}} />
    </HomeFrame>
  );
}
