import { HOUR_MS, SECOND_MS } from '@droplight/core/rules/time';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HttpFailure } from '../../../test/fakeServer';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { DailyDiagnosisCard } from './DailyDiagnosisCard';

const DAILY_ROUTE = 'GET /scenarios/daily';

const getTimeAfter = (durationMs) => new Date(Date.now() + durationMs).toISOString();

function createReadyReply(title) {
  const scenario = { id: 'scenario-1', areaCode: 'A5', title, vehicle: 'Sedan', openRunId: null };
  return { status: 'ready', expiresAt: getTimeAfter(HOUR_MS), scenario };
}

function createStartedReply(run) {
  const nextAvailableAt = getTimeAfter(2.5 * HOUR_MS);
  return { status: 'started', expiresAt: nextAvailableAt, nextAvailableAt, run };
}

async function renderCard(routes) {
  const app = await launchTestApp({ routes });
  render(
    <NavigationContainer>
      <DailyDiagnosisCard />
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await act(flushAsyncWork);
  return app;
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushAsyncWork);
}

test('a failed load is retried on tap', async () => {
  const app = await renderCard({ [DAILY_ROUTE]: () => Promise.reject(new HttpFailure(503)) });
  app.server.setRoute(DAILY_ROUTE, () => createReadyReply('Soft pedal'));

  fireEvent.press(screen.getByText("Today's case didn't load"));
  await act(flushAsyncWork);

  expect(screen.getByText('Soft pedal')).toBeOnTheScreen();
});

test('the card reloads when its reply expires', async () => {
  const app = await renderCard({ [DAILY_ROUTE]: () => createReadyReply('Soft pedal') });
  app.server.setRoute(DAILY_ROUTE, () => createReadyReply('Slow crank'));

  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Slow crank')).toBeOnTheScreen();
});

test('a finished run shows when the next case is free', async () => {
  const run = { id: 'run-1', title: 'Soft pedal', status: 'graded', grade: 88 };
  await renderCard({ [DAILY_ROUTE]: () => createStartedReply(run) });
  expect(screen.getByText(/Next free case in 2 h 30 min/)).toBeOnTheScreen();
});

describe('a run that is being graded', () => {
  let app;

  beforeEach(async () => {
    const run = { id: 'run-1', title: 'Soft pedal', status: 'grading', grade: null };
    app = await renderCard({
      [DAILY_ROUTE]: () => createStartedReply(run),
      'GET /scenario-runs/run-1': () => run,
    });
    await advanceTime(2 * SECOND_MS);
    Object.assign(run, { status: 'graded', grade: 88 });
    await advanceTime(2 * SECOND_MS);
  });

  test('shows its grade once it arrives', () => {
    expect(screen.getByText('Grade 88')).toBeOnTheScreen();
  });

  test('is not polled after its grade arrives', async () => {
    await advanceTime(SECOND_MS);
    const requestCount = app.server.requests.length;

    await advanceTime(10 * SECOND_MS);

    expect(app.server.requests).toHaveLength(requestCount);
  });
});
