import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useInk, type InkName } from '../../theme';
import { ICON_PATHS, type IconName } from './iconPaths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: InkName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'heading',
  isFilled,
}: IconProps): ReactElement {
  const ink = useInk(color);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill={isFilled ? ink : 'none'}
          stroke={ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
