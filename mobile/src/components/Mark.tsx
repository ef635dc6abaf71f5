import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import mark from '../theme/mark.json';

/** The app's mark: a cup on wheels. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={mark.viewBox}
      fill="none"
      stroke={colors.onPrimary}
      strokeWidth={mark.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {mark.paths.map((d) => (
        <Path key={d} d={d} />
      ))}
    </Svg>
  );
}
