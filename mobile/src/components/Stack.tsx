import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '../theme';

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
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
