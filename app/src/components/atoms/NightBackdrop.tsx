import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme';

/** Fills its parent with the dark gradient of the welcome and sign-in screens. */
export function NightBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.backdropTop} />
            <Stop offset="0.45" stopColor={BRAND_COLORS.backdropMiddle} />
            <Stop offset="1" stopColor={BRAND_COLORS.backdropBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
