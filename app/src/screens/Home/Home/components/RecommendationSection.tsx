import type { ReactElement } from 'react';
import { AppText, Card, IconTile, Row } from '../../../../components/atoms';
import { QueryView, SectionHeading } from '../../../../components/molecules';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useGetAnalysisQuery } from '../../../../store/api/testsApi';
import { RecommendationRow } from '../../../shared/RecommendationRow';

function NoRecommendations({ hasAttempts }: { hasAttempts: boolean }): ReactElement {
  return (
    <Card padding={14}>
      <Row gap={12}>
        <IconTile icon={hasAttempts ? 'check' : 'target'} tone="soft" size={40} isRound />
        <AppText isFlexible>
          {hasAttempts
            ? 'No weak spots so far. Try a full test or a new area.'
            : 'Take a warm-up to see your breakdown.'}
        </AppText>
      </Row>
    </Card>
  );
}

export function RecommendationSection(): ReactElement {
  const navigation = useStackNavigation();
  const analysisQuery = useGetAnalysisQuery();
  const hasAttempts =
    analysisQuery.data?.areas.some(({ attemptCount }) => attemptCount > 0) ?? false;
  const link = { label: 'See analysis', onPress: () => navigation.navigate('FocusAnalysis') };

  return (
    <>
      <SectionHeading title="Work on these next" link={hasAttempts ? link : undefined} />
      <QueryView query={analysisQuery} loadingCardCount={1}>
        {({ recommendations }) =>
          recommendations.length === 0 ? (
            <NoRecommendations hasAttempts={hasAttempts} />
          ) : (
            recommendations.map((recommendation) => (
              <RecommendationRow key={recommendation.focusAreaId} recommendation={recommendation} />
            ))
          )
        }
      </QueryView>
    </>
  );
}
