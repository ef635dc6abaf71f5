import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '../theme';
import { layout } from './layout';
import { sharedStyle } from './shared-style';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one under another, evenly spaced. */
export function Stack({
  gap = 'md',
  align,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        sharedStyle({
          gap: gap === 'none' ? 0 : space[gap],
          alignItems: align,
        }),
        grow && layout.fill,
        style,
      ]}
    />
  );
}
