import type { Feature } from '../../http/feature.ts';

// PLACEHOLDER
export const matchesFeature: Feature = {};
