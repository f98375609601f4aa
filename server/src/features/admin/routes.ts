import type { Feature } from '../../http/feature.ts';

// PLACEHOLDER
export const adminFeature: Feature = {};
