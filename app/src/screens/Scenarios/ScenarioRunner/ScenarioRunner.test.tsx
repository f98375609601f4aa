import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HttpFailure } from '../../../../test/fakeServer';
import { flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { ScenarioRunnerScreen } from '.';

const LOAD_TEST = {
  testId: 'load-test',
  label: 'Load-test the battery',
  tool: 'meter',
  minutes: 8,
};
const TAKEN_STEP = { ...LOAD_TEST, justification: '', finding: 'It holds 10.5 V.' };
const STEP_ROUTE = 'POST /scenario-runs/run-1/steps';

let app;
let run;
let navigation;

async function tapText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await act(flushAsyncWork);
}

async function selectLoadTest(justification = '') {
  await tapText('Pick a test');
  await tapText(LOAD_TEST.label);
  if (justification) fireEvent.changeText(screen.getByLabelText('Why this test?'), justification);
}

beforeEach(async () => {
  run = {
    id: 'run-1',
    status: 'in_progress',
    scenario: {
      areaCode: 'A6',
      title: 'Slow crank',
      vehicle: 'Pickup',
      complaint: 'Slow',
      symptoms: [],
      recentWork: 'None',
    },
    tests: [LOAD_TEST],
    causeOptions: ['Weak battery', 'Corroded cable'],
    stepsTaken: [],
  };
  app = await launchTestApp({
    routes: {
      'GET /scenario-runs/run-1': () => run,
      [STEP_ROUTE]: () => Object.assign(run, { stepsTaken: [TAKEN_STEP] }),
      'POST /scenario-runs/run-1/grade': ({ body }) =>
        Object.assign(run, body, { status: 'grading' }),
    },
  });
  navigation = { replace: jest.fn(), goBack: jest.fn() };
  render(
    <NavigationContainer>
      <ScenarioRunnerScreen navigation={navigation} route={{ params: { runId: run.id } }} />
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await act(flushAsyncWork);
});

test('the counter trims the reason and counts code points', async () => {
  await selectLoadTest(` ${'🔧'.repeat(500)} `);
  expect(screen.getByText('500 of 500 characters')).toBeOnTheScreen();
});

test('a reason of 501 characters cannot be sent', async () => {
  await selectLoadTest('a'.repeat(501));
  expect(screen.getByRole('button', { name: /^Run it/ })).toBeDisabled();
});

test('a canceled test keeps its reason', async () => {
  await selectLoadTest('New does not mean charged');
  await tapText('Cancel');

  await selectLoadTest();

  expect(screen.getByLabelText('Why this test?')).toHaveDisplayValue('New does not mean charged');
});

test('a double tap sends one step', async () => {
  await selectLoadTest();

  fireEvent.press(screen.getByText(/^Run it/));
  await tapText(/^Run it/);

  expect(app.server.listRequests(STEP_ROUTE)).toHaveLength(1);
});

test('a step whose reply was lost still shows its finding', async () => {
  app.server.setRoute(STEP_ROUTE, () => {
    run.stepsTaken = [TAKEN_STEP];
    throw new HttpFailure(504);
  });
  await selectLoadTest();

  await tapText(/^Run it/);

  expect(screen.getByText(TAKEN_STEP.finding)).toBeOnTheScreen();
});

test('no further test is offered after the last one', async () => {
  await selectLoadTest();
  await tapText(/^Run it/);
  expect(screen.queryByText('Pick a test')).not.toBeOnTheScreen();
});

describe('submitting a cause', () => {
  beforeEach(async () => {
    await tapText('Weak battery');
    await tapText('Name the cause');
    await tapText('Corroded cable');
    await tapText('Submit diagnosis');
  });

  test('opens the feedback', () => {
    expect(navigation.replace).toHaveBeenCalledWith('ScenarioFeedback', { runId: run.id });
  });

  test('discards the draft', () => {
    expect(app.getState().scenarioDrafts).toEqual({});
  });
});
