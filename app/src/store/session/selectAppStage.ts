import { accountApi } from '../api/accountApi';
import { testsApi } from '../api/testsApi';
import type { RootState } from '../types';

export type AppStage = 'startup' | 'entry' | 'setup' | 'main';

const selectProfileResult = accountApi.endpoints.getProfile.select();
const selectAreasResult = testsApi.endpoints.getAreas.select();

export function selectAppStage(state: RootState): AppStage {
  if (state.session.status === 'signedOut') return 'entry';
  const profile = selectProfileResult(state).data;
  if (state.session.status !== 'signedIn' || !profile || !selectAreasResult(state).data)
    return 'startup';
  return profile.targetAreas.length === 0 ? 'setup' : 'main';
}
