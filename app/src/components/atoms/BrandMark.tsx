import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme';

interface BrandMarkProps {
  size: number;
  /** `tile` is lime on a navy square. `onLime` is navy, for a lime background. */
  variant?: 'tile' | 'onLime';
}

/** The Droplight mark: a caged work lamp on its hook. */
export function BrandMark({ size, variant = 'tile' }: BrandMarkProps): ReactElement {
  const isTile = variant === 'tile';
  const frameColor = isTile ? BRAND_COLORS.lime : BRAND_COLORS.navy;
  const bulbColor = isTile ? BRAND_COLORS.paleLime : BRAND_COLORS.white;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {isTile && <Rect width={48} height={48} rx={12} fill={BRAND_COLORS.navy} />}
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M18.5 31C16 28 15 25 15 21.5a9 9 0 0 1 18 0c0 3.5-1 6.5-3.5 9.5z"
            fill={bulbColor}
          />
          <Path
            d="M24 12.5c-4.6 4-4.6 12-2 18.5M24 12.5c4.6 4 4.6 12 2 18.5M15.3 19.5h17.4M15.7 25.5h16.6"
            stroke={BRAND_COLORS.navy}
            strokeWidth={1.3}
          />
          <Path
            d="M18.5 31C16 28 15 25 15 21.5a9 9 0 0 1 18 0c0 3.5-1 6.5-3.5 9.5M24 12.5V10a2.6 2.6 0 1 0-2.6-2.6"
            stroke={frameColor}
          />
          <Path d="M18 31h12v1.5h-3.5L26 42h-4l-.5-9.5H18z" fill={frameColor} stroke={frameColor} />
        </G>
      </Svg>
    </View>
  );
}
