import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../../components/atoms';
import { QueryFallback, SectionHeading, TitleBar } from '../../../components/molecules';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetMatchReviewQuery } from '../../../store/api/matchesApi';
import { useAppSelector } from '../../../store/hooks';
import { selectMatch } from '../../../store/match/matchSlice';
import { ReviewCard } from '../../shared/ReviewCard';
import { NewMatchButton } from '../components/NewMatchButton';
import { ResultSummary } from './components/ResultSummary';

export function MatchResultScreen({ navigation, route }: ScreenProps<'MatchResult'>): ReactElement {
  const { matchId } = route.params;
  const reviewQuery = useGetMatchReviewQuery(matchId);
  const review = reviewQuery.currentData;
  // The final snapshot shows the outcome while the explanations load.
  const snapshot = useAppSelector(selectMatch);
  const match = snapshot?.id === matchId ? snapshot : review;
  const closedRounds = review?.closedRounds ?? [];

  return (
    <ScreenLayout
      header={<TitleBar title="Match result" closeLabel="Close" onBack={navigation.goBack} />}
      footer={
        match && (
          <NewMatchButton
            mode={match.mode}
            areaCode={match.areaCode}
            label={match.mode === 'ranked' ? 'Find another match' : 'Get a rematch code'}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={closedRounds}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item, index }) => <ReviewCard questionNumber={index + 1} {...item} />}
        initialNumToRender={2}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Column gap={12}>
            {match && <ResultSummary match={match} />}
            {closedRounds.length > 0 && <SectionHeading title="Review" />}
            {!review && <QueryFallback query={reviewQuery} />}
          </Column>
        }
      />
    </ScreenLayout>
  );
}
