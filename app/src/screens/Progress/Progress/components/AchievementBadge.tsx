import type { Achievement } from '@droplight/core/contract/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useAppTheme } from '../../../../theme';
import { getBadgeArtwork } from '../badgeArtwork';

/** Decorative. Solid in its hue once earned, and a gray outline until then. */
export function AchievementBadge({
  achievement,
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactElement {
  const { colors, tones } = useAppTheme();
  const { tone, outline, glyph } = getBadgeArtwork(achievement.id);
  const { ink, tint } = tones[tone];
  const palette = achievement.earnedAt
    ? { face: ink, rim: tint, glyph: tint }
    : { face: colors.inset, rim: colors.hairline, glyph: colors.controlOutline };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={outline} fill={palette.face} stroke={palette.face} strokeWidth={3} />
          <Path
            d={outline}
            stroke={palette.rim}
            strokeWidth={1.5}
            transform="translate(4 4) scale(0.875)"
          />
          <Path
            d={glyph}
            stroke={palette.glyph}
            strokeWidth={2}
            transform="translate(18.5 18.5) scale(1.125)"
          />
        </G>
      </Svg>
    </View>
  );
}
