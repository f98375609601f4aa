import type { Feature } from '../http/feature.ts';
import { accountFeature } from './account/routes.ts';
import { adminFeature } from './admin/routes.ts';
import { analysisFeature } from './analysis/routes.ts';
import { attemptsFeature } from './attempts/routes.ts';
import { authFeature } from './auth/routes.ts';
import { billingFeature } from './billing/routes.ts';
import { contentFeature } from './content/routes.ts';
import { entitlementsFeature } from './entitlements/routes.ts';
import { flashcardsFeature } from './flashcards/routes.ts';
import { identityFeature } from './identity/routes.ts';
import { legalFeature } from './legal/routes.ts';
import { matchesFeature } from './matches/routes.ts';
import { profilesFeature } from './profiles/routes.ts';
import { progressFeature } from './progress/routes.ts';
import { questionsFeature } from './questions/routes.ts';
import { scenariosFeature } from './scenarios/routes.ts';
import { systemFeature } from './system/routes.ts';

export const FEATURES: Feature[] = [
  systemFeature,
  authFeature,
  profilesFeature,
  entitlementsFeature,
  contentFeature,
  questionsFeature,
  attemptsFeature,
  analysisFeature,
  flashcardsFeature,
  progressFeature,
  scenariosFeature,
  matchesFeature,
  identityFeature,
  billingFeature,
  accountFeature,
  legalFeature,
  adminFeature,
];
