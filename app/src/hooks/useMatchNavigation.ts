import type { Match } from '@droplight/core/contract/matches';
import { isMatchActive } from '@droplight/core/rules/matchState';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { StackRoutes } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectMatch } from '../store/match/matchSlice';

/** These routes render the match in the store. */
const SNAPSHOT_ROUTES = ['MatchLobby', 'LiveMatch'];
/** A match screen replaces these routes, so that going back from it returns to the hub. */
const REPLACED_ROUTES = [...SNAPSHOT_ROUTES, 'CreateCode', 'EnterCode', 'MatchResult'];

function getRouteName({ status, questionIds }: Match): keyof StackRoutes {
  if (status === 'live') return 'LiveMatch';
  return status === 'finished' || questionIds.length > 0 ? 'MatchResult' : 'MatchLobby';
}

/** Shows the screen for the state of the learner's match, from anywhere in the app. */
export function useMatchNavigation(): void {
  const container = useContext(NavigationContainerRefContext);
  const match = useAppSelector(selectMatch);
  const matchId = match?.id;
  const routeName = match && getRouteName(match);
  const isActive = match !== null && isMatchActive(match);

  useEffect(() => {
    const currentName: string | undefined = container?.getCurrentRoute()?.name;
    if (!container || !currentName || currentName === routeName) return;
    if (!isActive && !SNAPSHOT_ROUTES.includes(currentName)) return;

    const openRoute = REPLACED_ROUTES.includes(currentName)
      ? StackActions.replace
      : StackActions.push;
    const params = routeName === 'MatchResult' ? { matchId } : undefined;
    container.dispatch(routeName ? openRoute(routeName, params) : StackActions.pop());
  }, [container, isActive, matchId, routeName]);
}
