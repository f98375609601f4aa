import { useId, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { useLoopAnimation } from '../../hooks/useLoopAnimation';
import { BRAND_COLORS } from '../../theme';
import { BrandMark, Column, Icon, type IconName } from '../atoms';

const ORBIT_DURATION_MS = 60_000;

const SATELLITES: { icon: IconName; angleDeg: number; distance: number }[] = [
  { icon: 'A5', angleDeg: -140, distance: 0.39 },
  { icon: 'A6', angleDeg: -48, distance: 0.41 },
  { icon: 'A8', angleDeg: 38, distance: 0.38 },
  { icon: 'A1', angleDeg: 132, distance: 0.41 },
];

/** The lamp on a lime disc, with parts circling it. */
export function OrbitArtwork({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  const progress = useLoopAnimation(ORBIT_DURATION_MS);
  const rotation = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  const counterRotation = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '-360deg'],
  });
  const satelliteSize = size * 0.15;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.artwork, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.layer}>
        <Defs>
          <RadialGradient id={`${gradientId}-glow`}>
            <Stop offset="0.4" stopColor={BRAND_COLORS.limeGlow} stopOpacity={0.32} />
            <Stop offset="1" stopColor={BRAND_COLORS.limeGlow} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${gradientId}-disc`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.paleLime} />
            <Stop offset="1" stopColor={BRAND_COLORS.lime} />
          </LinearGradient>
        </Defs>
        {[50, 42, 33].map((radius) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={BRAND_COLORS.orbitInner}
            fillOpacity={0.16}
          />
        ))}
        <Circle cx={50} cy={50} r={42} fill={`url(#${gradientId}-glow)`} />
        <Circle cx={50} cy={50} r={25} fill={`url(#${gradientId}-disc)`} />
      </Svg>
      <BrandMark size={size * 0.44} variant="onLime" />
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate: rotation }] }]}>
        {SATELLITES.map(({ icon, angleDeg, distance }) => {
          const angle = (angleDeg * Math.PI) / 180;
          const placement = {
            width: satelliteSize,
            height: satelliteSize,
            borderRadius: satelliteSize * 0.3,
            left: size * (0.5 + distance * Math.cos(angle)) - satelliteSize / 2,
            top: size * (0.5 + distance * Math.sin(angle)) - satelliteSize / 2,
          };
          return (
            <Animated.View
              key={icon}
              style={[styles.satellite, placement, { transform: [{ rotate: counterRotation }] }]}
            >
              <Icon name={icon} size={satelliteSize * 0.58} color="paleLime" />
            </Animated.View>
          );
        })}
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { overflow: 'hidden' },
  layer: { position: 'absolute' },
  satellite: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: BRAND_COLORS.orbitInner,
    backgroundColor: BRAND_COLORS.orbitOuter,
  },
});
