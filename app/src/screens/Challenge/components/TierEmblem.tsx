import type { Tier } from '@droplight/core/rules/rating';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { ICON_PATHS, type IconName } from '../../../components/atoms/iconPaths';
import { TIER_COLORS } from '../../../theme/tiers';

/** Builds a polygon around the origin whose vertex distances cycle through `radii`. */
function buildRadialPath(radii: number[], cycleCount: number): string {
  const vertexRadii = Array.from({ length: cycleCount }, () => radii).flat();
  const vertices = vertexRadii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / vertexRadii.length;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}

// A hex nut, a shield, a gear, a star and a sunburst: each tier differs in outline, not only color.
const EMBLEMS: Record<Tier, { outline: string; glyph: IconName }> = {
  bronze: { outline: buildRadialPath([29], 6), glyph: 'wrench' },
  silver: { outline: 'M0-29L25-22V2C25 16 14 25 0 30C-14 25-25 16-25 2V-22Z', glyph: 'A1' },
  gold: { outline: buildRadialPath([29, 29, 23, 23, 29], 8), glyph: 'bolt' },
  platinum: { outline: buildRadialPath([30, 22.5], 8), glyph: 'gauge' },
  master_tech: { outline: buildRadialPath([30, 21, 26, 21], 8), glyph: 'crown' },
};

/** Decorative: always name the tier in text beside it. */
export const TierEmblem = memo(function TierEmblem({
  tier,
  size,
}: {
  tier: Tier;
  size: number;
}): ReactElement {
  const gradientId = useId();
  const { highlight, metal, core } = TIER_COLORS[tier];
  const { outline, glyph } = EMBLEMS[tier];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-32 -32 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="1" stopColor={metal} />
          </LinearGradient>
        </Defs>
        <Path
          d={outline}
          fill={`url(#${gradientId})`}
          stroke={metal}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle r={17} fill={core} stroke={highlight} strokeWidth={1.5} />
        <Path
          d={ICON_PATHS[glyph]}
          transform="scale(0.85) translate(-12 -12)"
          fill="none"
          stroke={highlight}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
