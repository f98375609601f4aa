import type { ReactElement } from 'react';
import {
  MenuRow,
  MessageStrip,
  PageHeading,
  QueryView,
  SectionHeading,
} from '../../../components/molecules';
import { TabLayout } from '../../../components/templates';
import { formatRank } from '../../../formatting/matches';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useGetChallengeSummaryQuery } from '../../../store/api/matchesApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';
import { TabHeader } from '../../shared/TabHeader';
import { NewMatchButton } from '../components/NewMatchButton';
import { RatingFigures } from '../components/RatingFigures';
import { TierCard } from '../components/TierCard';
import { RecentMatches } from './components/RecentMatches';

export function ChallengeHubScreen(): ReactElement {
  const navigation = useStackNavigation();
  const refreshData = useRefresh();
  const isOnline = useAppSelector(selectIsOnline);
  const summaryQuery = useGetChallengeSummaryQuery();
  const summary = summaryQuery.data;

  return (
    <TabLayout header={<TabHeader />} onRefresh={refreshData}>
      <PageHeading title="Challenge" subtitle="Ten questions, 20 seconds each, live." />
      {!isOnline && (
        <MessageStrip tone="warning" icon="offline" message="Challenges need a connection." />
      )}
      {(isOnline || summary) && (
        <QueryView query={summaryQuery} loadingCardCount={1}>
          {({ rating }) => (
            <TierCard elo={rating.elo}>
              <RatingFigures
                figures={[
                  { label: 'Rating', value: String(rating.elo) },
                  { label: 'Position', value: formatRank(rating.rank) },
                  { label: 'Wins', value: String(rating.wins) },
                ]}
              />
            </TierCard>
          )}
        </QueryView>
      )}
      <NewMatchButton mode="ranked" label="Find Match" icon="bolt" shape="capsule" />
      <MenuRow
        icon="users"
        tone="A1"
        title="Create Code"
        detail="Invite a friend, unranked"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('CreateCode')}
      />
      <MenuRow
        icon="hash"
        tone="A2"
        title="Enter Code"
        detail="Join a friend's match"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('EnterCode')}
      />
      <MenuRow
        icon="crown"
        tone="A6"
        title="Leaderboard"
        detail="Top 100, global and by tier"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      {summary && (
        <>
          <SectionHeading title="Recent matches" />
          <RecentMatches matches={summary.recentMatches} />
        </>
      )}
    </TabLayout>
  );
}
