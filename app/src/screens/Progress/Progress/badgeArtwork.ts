import type { AchievementId } from '@droplight/core/rules/achievements';
import { createCirclePath, ICON_PATHS } from '../../../components/atoms/iconPaths';
import type { ToneName } from '../../../theme';

interface BadgeArtwork {
  tone: ToneName;
  /** A closed path on a 64-point grid. */
  outline: string;
  /** A stroked path on a 24-point grid. */
  glyph: string;
}

const CENTER = 32;

/** Creates a polygon whose evenly spaced vertices repeat `radii`, clockwise from the top. */
function createRadialPath(radii: number[], repeatCount: number): string {
  const allRadii = Array.from({ length: repeatCount }, () => radii).flat();
  const vertices = allRadii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / allRadii.length;
    const x = CENTER + radius * Math.sin(angle);
    const y = CENTER - radius * Math.cos(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join('L')}z`;
}

const NUT = { tone: 'A1', outline: createRadialPath([30], 6) } as const;
const SHIELD = {
  tone: 'A8',
  outline: 'M32 3l24 8v20c0 15-10 25-24 31C18 56 8 46 8 31V11z',
} as const;
const GEAR = { tone: 'A6', outline: createRadialPath([30, 30, 25, 25], 10) } as const;
const CARD = {
  tone: 'A4',
  outline: 'M17 5h30a8 8 0 0 1 8 8v38a8 8 0 0 1-8 8H17a8 8 0 0 1-8-8V13a8 8 0 0 1 8-8z',
} as const;
const OCTAGON = { tone: 'A2', outline: 'M21 5h22l16 16v22L43 59H21L5 43V21z' } as const;
const ROSETTE = { tone: 'A5', outline: createRadialPath([30, 25], 14) } as const;

const ARTWORK_BY_ID: Record<string, BadgeArtwork> = {
  first_test: {
    ...NUT,
    glyph: `${createCirclePath(8, 15.5, 4.5)}M11.2 12.3L20 3.5M17 6.5l3 3M14.3 9.2l2 2`,
  },
  perfect_warmup: { ...NUT, glyph: ICON_PATHS.sparkle },
  tests_25: { ...NUT, glyph: 'M3 8.5h18V19H3zM8.5 8.5V5h7v3.5M3 13h18M8 11.5v3M16 11.5v3' },
  all_areas: { ...NUT, glyph: 'M3 20V8.5L12 3l9 5.5V20M7 20v-9h10v9M7 14.2h10M7 17.4h10' },
  answers_100: { ...NUT, glyph: ICON_PATHS.gauge },
  answers_1000: { ...NUT, glyph: 'M8 3.5l-4.5 17M16 3.5l4.5 17M12 4v2.5M12 10.5v3M12 17.5v3' },
  first_full_test: {
    ...SHIELD,
    glyph: `${createCirclePath(12, 13.5, 7.5)}M9.5 2.5h5M12 2.5V6M12 13.5l3-3`,
  },
  first_pass: { ...SHIELD, glyph: ICON_PATHS.clipboard },
  score_90: {
    ...SHIELD,
    glyph: 'M2.5 16L16 2.5 21.5 8 8 21.5zM6 12.5l2 2M9.3 9.3l2.7 2.7M12.5 6l2 2',
  },
  all_passed: { ...SHIELD, glyph: ICON_PATHS.crown },
  streak_3: {
    ...GEAR,
    glyph: 'M9 13.5V5a2.5 2.5 0 0 1 5 0v8.5a4.5 4.5 0 1 1-5 0zM11.5 17.2h.01M17.5 6h2M17.5 10h2',
  },
  streak_7: { ...GEAR, glyph: ICON_PATHS.flame },
  streak_30: { ...GEAR, glyph: ICON_PATHS.car },
  reviews_10: { ...CARD, glyph: ICON_PATHS.cards },
  reviews_250: {
    ...CARD,
    glyph: 'M12 6.5C10 5 7 4.5 3 4.5v14c4 0 7 .5 9 2 2-1.5 5-2 9-2v-14c-4 0-7 .5-9 2zM12 6.5v14',
  },
  first_case: { ...OCTAGON, glyph: 'M4 4h8l9 9-8 8-9-9zM8.5 8.5h.01' },
  cases_10: { ...OCTAGON, glyph: ICON_PATHS.search },
  grade_90: { ...OCTAGON, glyph: ICON_PATHS.wrench },
  first_match: { ...ROSETTE, glyph: ICON_PATHS.flag },
  wins_5: { ...ROSETTE, glyph: ICON_PATHS.trophy },
} satisfies Record<AchievementId, BadgeArtwork>;

/** A newer server may list an achievement that this version of the app has no artwork for. */
export function getBadgeArtwork(achievementId: string): BadgeArtwork {
  return ARTWORK_BY_ID[achievementId] ?? { ...ROSETTE, glyph: ICON_PATHS.star };
}
