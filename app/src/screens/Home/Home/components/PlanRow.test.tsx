import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/harness';
import { PlanRow } from './PlanRow';

const AREA_SUMMARIES = [
  { areaCode: 'A1', freeTestsUsed: 0 },
  { areaCode: 'A5', freeTestsUsed: 1 },
  { areaCode: 'A6', freeTestsUsed: 2 },
];

test.each([
  [['A6'], /^0 full tests left in A6/],
  [['A5', 'A6'], /^1 full test left in your areas/],
])('the free plan counts the full tests left in %j', async (targetAreas, expected) => {
  const app = await launchTestApp({
    routes: { 'GET /attempts/summary': () => ({ areas: AREA_SUMMARIES }) },
  });
  render(
    <NavigationContainer>
      <PlanRow targetAreas={targetAreas} />
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
