import type { LeaderboardQuery } from '@droplight/core/contract/matches';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Column } from '../../../components/atoms';
import {
  EmptyState,
  QueryFallback,
  SegmentedSwitch,
  TitleBar,
} from '../../../components/molecules';
import { ScreenLayout } from '../../../components/templates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetLeaderboardQuery } from '../../../store/api/matchesApi';
import { CONTENT_COLUMN, GUTTER } from '../../../theme';
import { MASTER_TECH_NOTE } from '../components/TierCard';
import { LeaderboardHeading } from './components/LeaderboardHeading';
import { LeaderboardRow } from './components/LeaderboardRow';
import { TierPicker } from './components/TierPicker';

const VIEWS = [
  { value: 'global', label: 'Global' },
  { value: 'tier', label: 'By tier' },
] as const;

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>): ReactElement {
  const [filter, setFilter] = useState<LeaderboardQuery>({ view: 'global' });
  const query = useGetLeaderboardQuery(filter, { refetchOnMountOrArgChange: true });
  const refresh = useAsyncAction(query.refetch);
  const leaderboard = query.currentData;
  const entries = leaderboard?.entries ?? [];

  return (
    <ScreenLayout
      header={<TitleBar title="Leaderboard" onBack={navigation.goBack} />}
      footer={
        leaderboard?.ownEntry && <LeaderboardRow entry={leaderboard.ownEntry} isFirst isLast />
      }
    >
      <FlatList
        tabIndex={0}
        data={entries}
        renderItem={({ item, index }) => (
          <LeaderboardRow
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        )}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap={12} style={styles.header}>
            <SegmentedSwitch
              label="View"
              segments={VIEWS}
              value={filter.view}
              onChange={(view) => setFilter({ view })}
            />
            {filter.view === 'tier' && (
              <TierPicker
                value={filter.tier ?? leaderboard?.tier ?? undefined}
                onChange={(tier) => setFilter({ view: 'tier', tier })}
              />
            )}
            {leaderboard && <LeaderboardHeading leaderboard={leaderboard} />}
            {entries[0]?.tier === 'master_tech' && (
              <AppText variant="caption">{MASTER_TECH_NOTE}</AppText>
            )}
          </Column>
        }
        ListEmptyComponent={
          leaderboard ? (
            <EmptyState
              icon="trophy"
              title="Nobody here yet"
              message="Play ranked matches to take the top spot."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: GUTTER },
  header: { marginBottom: 12 },
});
