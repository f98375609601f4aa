import type { AreaAccuracy } from '@droplight/core/contract/analysis';
import type { AreaCode } from '@droplight/core/rules/areas';
import { ACCURACY_WINDOW_DAYS, MIN_ATTEMPTS_FOR_WEAK } from '@droplight/core/rules/focusAccuracy';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms';
import { EmptyState, QueryView, SectionHeading, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useRefresh } from '../../../hooks/useRefresh';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetAnalysisQuery } from '../../../store/api/testsApi';
import { RecommendationRow } from '../../shared/RecommendationRow';
import { AreaAccuracyCard } from './components/AreaAccuracyCard';

const METHOD_NOTE = `Your last ${ACCURACY_WINDOW_DAYS} days, not counting blanks. Weak means under ${PASS_THRESHOLD_PCT}% after at least ${MIN_ATTEMPTS_FOR_WEAK} answers.`;

/** Puts the requested area first, then areas with answers, each group in A1 to A8 order. */
function sortAreas(areas: AreaAccuracy[], requestedCode: AreaCode | undefined): AreaAccuracy[] {
  return [...areas].sort(
    (left, right) =>
      Number(right.areaCode === requestedCode) - Number(left.areaCode === requestedCode) ||
      Math.sign(right.attemptCount) - Math.sign(left.attemptCount) ||
      left.areaCode.localeCompare(right.areaCode),
  );
}

export function FocusAnalysisScreen({
  navigation,
  route,
}: ScreenProps<'FocusAnalysis'>): ReactElement {
  const analysisQuery = useGetAnalysisQuery();
  const refreshData = useRefresh();

  return (
    <ScreenLayout header={<TitleBar title="Focus analysis" onBack={navigation.goBack} />}>
      <ScreenScroll onRefresh={refreshData}>
        <QueryView query={analysisQuery}>
          {({ areas, recommendations }) =>
            areas.every(({ attemptCount }) => attemptCount === 0) ? (
              <EmptyState
                icon="chart"
                title="Take a warm-up to see your breakdown."
                action={{
                  label: 'Pick a test',
                  onPress: () => navigation.popTo('Tabs', { screen: 'Tests' }),
                }}
              />
            ) : (
              <>
                {recommendations.length > 0 && <SectionHeading title="Work on these next" />}
                {recommendations.map((recommendation) => (
                  <RecommendationRow
                    key={recommendation.focusAreaId}
                    recommendation={recommendation}
                  />
                ))}
                <SectionHeading title="Accuracy by area" />
                <AppText variant="caption">{METHOD_NOTE}</AppText>
                {sortAreas(areas, route.params?.areaCode).map((accuracy, index) => (
                  <AreaAccuracyCard
                    key={accuracy.areaCode}
                    accuracy={accuracy}
                    isInitiallyExpanded={index === 0}
                  />
                ))}
              </>
            )
          }
        </QueryView>
      </ScreenScroll>
    </ScreenLayout>
  );
}
