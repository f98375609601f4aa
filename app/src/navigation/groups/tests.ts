import type { AreaCode } from '@droplight/core/rules/areas';
import { FocusAnalysisScreen } from '../../screens/Tests/FocusAnalysis';
import { ResultsScreen } from '../../screens/Tests/Results';
import { TestRunnerScreen } from '../../screens/Tests/TestRunner';
import type { ScreenGroup } from '../routes';

export type TestRoutes = {
  TestRunner: { attemptId: string };
  Results: { attemptId: string };
  FocusAnalysis: { areaCode?: AreaCode } | undefined;
};

export const TEST_SCREENS: ScreenGroup<TestRoutes> = {
  TestRunner: TestRunnerScreen,
  Results: ResultsScreen,
  FocusAnalysis: FocusAnalysisScreen,
};
