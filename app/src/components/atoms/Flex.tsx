import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layout = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...flexProps
}: FlexProps & { isWrapping?: boolean }): ReactElement {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column {...flexProps} align={align} style={[layout, style]} />;
}
