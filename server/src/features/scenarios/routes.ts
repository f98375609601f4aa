import type { Feature } from '../../http/feature.ts';

// PLACEHOLDER
export const scenariosFeature: Feature = {};
