import type { Tier } from '@droplight/core/rules/rating';
import { BRAND_COLORS } from './colors';

interface TierColors {
  highlight: string;
  metal: string;
  /** The center of the emblem, behind its `highlight` glyph. */
  core: string;
  /** Card backgrounds for heading and body text. */
  lightTint: string;
  darkTint: string;
}

export const TIER_COLORS: Record<Tier, TierColors> = {
  bronze: {
    highlight: '#F6C9A0',
    metal: '#B9692F',
    core: '#5E2E10',
    lightTint: '#FBF0E6',
    darkTint: '#2C243A',
  },
  silver: {
    highlight: '#E6EBF4',
    metal: '#8492AB',
    core: '#39445C',
    lightTint: '#EDF1F7',
    darkTint: '#262D4D',
  },
  gold: {
    highlight: '#FFE58A',
    metal: '#D99A0B',
    core: '#6B4500',
    lightTint: '#FFF6D9',
    darkTint: '#352E33',
  },
  platinum: {
    highlight: '#C4F3F8',
    metal: '#35A3BD',
    core: '#0E4A5E',
    lightTint: '#E5F8FF',
    darkTint: '#1A3258',
  },
  master_tech: {
    highlight: BRAND_COLORS.paleLime,
    metal: BRAND_COLORS.lime,
    core: BRAND_COLORS.navy,
    lightTint: '#F4FBD6',
    darkTint: '#2A363D',
  },
};
